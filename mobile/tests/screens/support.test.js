import { screen, waitFor } from '@testing-library/react-native';

import { failWith } from '../../dev/fakes/api';
import { CheckInReviewScreen } from '../../src/screens/support/CheckInReviewScreen';
import { CloseRequestScreen } from '../../src/screens/support/CloseRequestScreen';
import { OwnerOverviewScreen } from '../../src/screens/support/OwnerOverviewScreen';
import { QUEUE_ITEM_KINDS } from '../../src/screens/support/queue/queueItemKinds';
import { QueueScreen } from '../../src/screens/support/QueueScreen';
import { QuoteEditorScreen } from '../../src/screens/support/QuoteEditorScreen';
import { SearchScreen } from '../../src/screens/support/SearchScreen';
import { StaffRequestScreen } from '../../src/screens/support/StaffRequestScreen';
import { StaffVisitScreen } from '../../src/screens/support/StaffVisitScreen';
import { getEnumValues } from '../../src/services/apiRules';
import { fillField, pressControl } from '../support/interactions';
import { buildPage, buildRecord } from '../support/records';
import { renderAsSupport, waitForCall } from '../support/staff';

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

  it.each([
    ['cancel', 'cancel_plan_visit', 'Cancel this visit', 'Yes, cancel it'],
    ['release', 'release_visit', 'End this visit and rebook', 'Back to the queue'],
  ])(
    'performs action=%s after a confirmation',
    async (action, operationId, label, confirmLabel) => {
      const visit = buildRecord('VisitDetail', { allowedActions: [action] });
      const responses = { get_visit: visit, [operationId]: visit };
      const { api } = await renderAsSupport(StaffVisitScreen, responses, { visitId: visit.id });

      await pressControl(label);
      await pressControl(confirmLabel);

      expect((await waitForCall(api, operationId)).url).toContain(visit.id);
    },
  );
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
