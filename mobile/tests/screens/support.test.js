import { screen, waitFor } from '@testing-library/react-native';

import { failWith } from '../../dev/fakes/api';
import { AssignmentScreen } from '../../src/screens/support/AssignmentScreen';
import { CheckInReviewScreen } from '../../src/screens/support/CheckInReviewScreen';
import { CloseRequestScreen } from '../../src/screens/support/CloseRequestScreen';
import { DaysOffScreen } from '../../src/screens/support/DaysOffScreen';
import { MoveDayScreen } from '../../src/screens/support/MoveDayScreen';
import { OwnerOverviewScreen } from '../../src/screens/support/OwnerOverviewScreen';
import { QUEUE_ITEM_KINDS } from '../../src/screens/support/queue/queueItemKinds';
import { QueueScreen } from '../../src/screens/support/QueueScreen';
import { QuoteEditorScreen } from '../../src/screens/support/QuoteEditorScreen';
import { getDefaultVisitTime } from '../../src/screens/support/schedule/defaultVisitTime';
import { getWeekStart } from '../../src/screens/support/schedule/weeks';
import { ScheduleScreen } from '../../src/screens/support/ScheduleScreen';
import { SearchScreen } from '../../src/screens/support/SearchScreen';
import { StaffRequestScreen } from '../../src/screens/support/StaffRequestScreen';
import { StaffVisitScreen } from '../../src/screens/support/StaffVisitScreen';
import { getEnumValues } from '../../src/services/apiRules';
import { addDays, getBusinessDate } from '../../src/utils/dates';
import { chooseDate, fillField, pressControl } from '../support/interactions';
import { buildPage, buildRecord } from '../support/records';
import { renderScreen } from '../support/renderScreen';

const TODAY = getBusinessDate();
const MATEO = buildRecord('ProfessionalResponse', { name: 'Mateo Ruiz' });
const CARMEN = buildRecord('ProfessionalResponse', { name: 'Carmen Ortega' });

function renderAsSupport(ScreenComponent, responses, params) {
  return renderScreen(ScreenComponent, { user: { role: 'support' }, responses, params });
}

async function waitForCall(api, operationId) {
  await waitFor(() => expect(api.listCalls(operationId)).toHaveLength(1));
  return api.listCalls(operationId)[0];
}

function buildSchedule(crews) {
  const dates = [0, 1, 2, 3, 4, 5, 6].map((offset) => addDays(getWeekStart(TODAY), offset));
  return buildRecord('ScheduleResponse', {
    crews: crews.map(([professional, today]) => ({
      crewId: professional.userId,
      crewName: professional.name,
      days: dates.map((date) => ({ date, ...(date === TODAY && today) })),
    })),
  });
}

describe('Queue', () => {
  const renderQueue = (queue, responses) =>
    renderAsSupport(QueueScreen, {
      get_staff_queue: buildRecord('StaffQueueResponse', queue),
      ...responses,
    });

  it("presents every kind of item that the server's schema has", () => {
    expect(Object.keys(QUEUE_ITEM_KINDS).sort()).toEqual(
      [...getEnumValues('QueueItemKind')].sort(),
    );
  });

  it('fetches the group whose count is pressed', async () => {
    const { api } = await renderQueue({ counts: [{ group: 'keys', count: 2 }], totalCount: 2 });

    await pressControl('Keys 2', 'radio');

    await waitFor(() => expect(api.listCalls('get_staff_queue').at(-1).params.group).toBe('keys'));
  });

  it('retries a stopped delivery', async () => {
    const { api } = await renderQueue(
      { items: [{ kind: 'stopped_delivery', subject: 'email_notification' }] },
      { retry_delivery: null },
    );

    await pressControl(/Check the mail server/);

    await screen.findByText('Trying again');
    expect(api.listCalls('retry_delivery')).toHaveLength(1);
  });

  it('names the missing settings', async () => {
    await renderQueue({ missingSettings: ['phone', 'iban'] });

    expect(await screen.findByText(/Complete the settings: .*Phone.*IBAN/i)).toBeOnTheScreen();
  });
});

describe('Quote Editor', () => {
  const PUMP = { code: 'PUMP', label: 'Pump repair', category: 'pool', unitCents: 4000 };
  const VALVE = { code: 'VALVE', label: 'Válvula', category: 'plumbing', unitCents: 1999 };

  function renderEditor(requestFields, responses) {
    const request = buildRecord('RequestDetail', {
      category: 'pool',
      allowedActions: ['send_quote'],
      ...requestFields,
    });
    const allResponses = {
      get_request: request,
      list_categories: buildRecord('CatalogueResponse', { calloutCents: 3500 }),
      list_quotable_items: ({ params }) =>
        params.cursor
          ? buildPage('QuotableItemResponse', [VALVE])
          : buildPage('QuotableItemResponse', [PUMP], 'next'),
      send_quote: buildRecord('QuoteResponse'),
      ...responses,
    };
    return renderAsSupport(QuoteEditorScreen, allResponses, { requestId: request.id });
  }

  it('totals the lines and the call-out fee while editing', async () => {
    await renderEditor();

    await pressControl(/Pump repair/);
    await pressControl('More: Pump repair');

    expect(screen.getByText('€115.00')).toBeOnTheScreen();
  });

  it('finds an item of a later page without its accent', async () => {
    await renderEditor();

    await fillField('Search the price list', 'valvula');

    await screen.findByText('Matching items');
    expect(screen.getByText('Válvula')).toBeOnTheScreen();
    expect(screen.queryByText('Pump repair')).toBeNull();
  });

  it('starts a corrected quote from the lines that are still active', async () => {
    const lines = [
      { code: 'PUMP', qty: 2 },
      { code: 'RETIRED', qty: 1 },
    ];
    const { api } = await renderEditor({ status: 'quoted', quote: { lines } });

    await pressControl('Send quote');

    expect((await waitForCall(api, 'send_quote')).body).toEqual({ lines: [lines[0]] });
  });

  it('keeps the lines when sending fails', async () => {
    await renderEditor({}, { send_quote: failWith(409, 'settings_incomplete') });
    await pressControl(/Pump repair/);

    await pressControl('Send quote');

    await screen.findByText(/company details are not complete/);
    expect(screen.getByText('€75.00')).toBeOnTheScreen();
  });

  it('leads to the price list while there is no call-out fee', async () => {
    await renderEditor({}, { list_categories: buildRecord('CatalogueResponse') });

    expect(await screen.findByText('Set your prices first')).toBeOnTheScreen();
  });
});

describe('Assignment', () => {
  function renderAssignment(visitFields, suggestions) {
    const visit = buildRecord('VisitDetail', visitFields);
    const responses = {
      get_visit: visit,
      suggest_crews: buildRecord('CrewSuggestionsResponse', { items: suggestions }),
      reassign_visit: visit,
      book_follow_up: visit,
    };
    return renderAsSupport(AssignmentScreen, responses, { visitId: visit.id });
  }

  it('reassigns at the chosen Spanish time', async () => {
    const { api } = await renderAssignment({ scheduledAt: '2099-07-01T07:00:00Z' }, [
      { professional: MATEO },
      { professional: CARMEN },
    ]);

    await pressControl(/Carmen Ortega/, 'radio');
    await pressControl(/Change the time/);
    await pressControl('16:30', 'radio');
    await pressControl('Book Carmen Ortega');

    expect((await waitForCall(api, 'reassign_visit')).body).toEqual({
      crewId: CARMEN.userId,
      scheduledAt: '2099-07-01T14:30:00.000Z',
    });
  });

  it('asks before booking on a day off', async () => {
    const { api } = await renderAssignment({}, [{ professional: MATEO, isDayOff: true }]);

    await pressControl('Book Mateo Ruiz');

    expect(await screen.findByText('Mateo has that day off.')).toBeOnTheScreen();
    expect(api.listCalls('reassign_visit')).toEqual([]);
  });

  it('offers a follow-up to the crew of the revised visit', async () => {
    const { api } = await renderAssignment(
      { status: 'revision_requested', crewId: CARMEN.userId },
      [{ professional: MATEO }, { professional: CARMEN }],
    );

    await pressControl('Book Carmen Ortega');

    expect((await waitForCall(api, 'book_follow_up')).body.crewId).toBe(CARMEN.userId);
  });

  it.each([
    ['the next day', {}, '2027-01-11T23:10:00Z', '2027-01-13 09:00'],
    ['Monday on a Friday', {}, '2027-01-15T10:00:00Z', '2027-01-18 09:00'],
    ['today in an emergency', { urgency: 'emergency' }, '2027-01-16T10:10:00Z', '2027-01-16 12:00'],
  ])('proposes %s', (_, job, now, expected) => {
    const { date, time } = getDefaultVisitTime(job, Date.parse(now));

    expect(`${date} ${time}`).toBe(expected);
  });
});

describe('Check-in review', () => {
  it.each([
    ['property_not_located', true],
    ['position_mocked', false],
  ])('with flag=%s verifies with adoptPosition=%s', async (flag, adoptPosition) => {
    const visit = buildRecord('VisitDetail', {
      checkIn: { flag },
      allowedActions: ['review_check_in'],
    });
    const responses = { get_visit: visit, review_check_in: visit.checkIn };
    const { api } = await renderAsSupport(CheckInReviewScreen, responses, { visitId: visit.id });

    await pressControl('The crew was there');

    const { body } = await waitForCall(api, 'review_check_in');
    expect(body).toEqual({ verified: true, adoptPosition });
  });
});

describe("Support's request and visit", () => {
  function renderRequest(ScreenComponent, fields) {
    const request = buildRecord('RequestDetail', fields);
    const responses = { get_request: request, triage_request: request, close_request: request };
    return renderAsSupport(ScreenComponent, responses, { requestId: request.id });
  }

  it('corrects the urgency and keeps the category', async () => {
    const fields = { category: 'garden', allowedActions: ['triage'] };
    const { api } = await renderRequest(StaffRequestScreen, fields);

    await pressControl('Correct category or urgency');
    await pressControl('Emergency', 'radio');
    await pressControl('Save');

    const { body } = await waitForCall(api, 'triage_request');
    expect(body).toEqual({ category: 'garden', urgency: 'emergency' });
  });

  it('closes a request with an invoice and a reason', async () => {
    const { api } = await renderRequest(CloseRequestScreen, { quote: { totalCents: 11500 } });

    await pressControl(/With an invoice/, 'radio');
    await fillField('Reason', 'The pump works as quoted');
    await pressControl('Close and invoice €115.00');

    const { body } = await waitForCall(api, 'close_request');
    expect(body).toEqual({ reason: 'The pump works as quoted', issueInvoice: true });
  });

  it('cancels a plan visit after a confirmation', async () => {
    const visit = buildRecord('VisitDetail', { allowedActions: ['cancel'] });
    const responses = { get_visit: visit, cancel_plan_visit: visit };
    const { api } = await renderAsSupport(StaffVisitScreen, responses, { visitId: visit.id });

    await pressControl('Cancel this visit');
    await pressControl('Yes, cancel it');

    expect((await waitForCall(api, 'cancel_plan_visit')).url).toContain(visit.id);
  });
});

describe('Schedule', () => {
  const visits = [{ isMovable: true, hasOverlap: true }];
  const schedule = buildSchedule([[MATEO, { visits }], [CARMEN]]);
  const params = { crewId: MATEO.userId, crewName: MATEO.name, date: TODAY };

  it("opens the move of a crew member's day", async () => {
    const { navigations } = await renderAsSupport(ScheduleScreen, { get_schedule: schedule });

    await pressControl('Options for Mateo Ruiz');
    await pressControl(/Move the whole day/);

    expect(navigations).toMatchObject([{ name: 'MoveDay', params }]);
  });

  it('marks a day with an overlap in the week view', async () => {
    await renderAsSupport(ScheduleScreen, { get_schedule: schedule });

    await pressControl('Week', 'radio');

    expect(await screen.findByRole('button', { name: /1 visit · Overlap/ })).toBeOnTheScreen();
  });

  it('moves a day to a colleague and marks it off', async () => {
    const preview = buildRecord('DayMovePreview', { visits });
    const responses = { get_schedule: schedule, preview_day_move: preview, move_day: null };
    const { api } = await renderAsSupport(MoveDayScreen, responses, params);

    await pressControl('Carmen Ortega', 'radio');
    await pressControl('Move 1 visit');

    const { body } = await waitForCall(api, 'move_day');
    expect(body).toMatchObject({
      targetCrewId: CARMEN.userId,
      targetDate: TODAY,
      markDayOff: true,
    });
  });

  it('saves one day off when the last day is empty', async () => {
    const responses = {
      list_days_off: buildPage('DaysOffResponse'),
      create_days_off: buildRecord('DaysOffResponse'),
    };
    const { api } = await renderAsSupport(DaysOffScreen, responses, params);

    await pressControl('Add days off');
    await chooseDate('First day', '2099-03-01');
    await pressControl('Save');

    const { body } = await waitForCall(api, 'create_days_off');
    expect(body).toMatchObject({ startDate: '2099-03-01', endDate: '2099-03-01' });
  });
});

describe('Search and owner overview', () => {
  it("opens a matching property's owner", async () => {
    const results = buildRecord('SearchResponse', { properties: [{ name: 'Casa Ñandú' }] });
    const { navigations } = await renderAsSupport(SearchScreen, { search_records: results });

    await fillField('Name, address or invoice', 'nandu');
    await pressControl(/Casa Ñandú/);

    const { ownerId } = results.properties[0];
    expect(navigations).toMatchObject([{ name: 'OwnerOverview', params: { ownerId } }]);
  });

  it('pauses the plans of an owner with unpaid invoices', async () => {
    const owner = buildRecord('OwnerOverview', { unpaidCents: 11500 });
    const responses = {
      get_owner_overview: owner,
      list_plans: buildPage('PlanResponse', [{ status: 'active' }]),
      pause_owner_plans: null,
    };
    const { api } = await renderAsSupport(OwnerOverviewScreen, responses, { ownerId: owner.id });

    await pressControl('Pause plans until paid');
    await pressControl('Pause plans');

    expect((await waitForCall(api, 'pause_owner_plans')).url).toContain(owner.id);
  });
});
