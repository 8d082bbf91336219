import { screen } from '@testing-library/react-native';

import { AssignmentScreen } from '../../src/screens/support/AssignmentScreen';
import { DaysOffScreen } from '../../src/screens/support/DaysOffScreen';
import { MoveDayScreen } from '../../src/screens/support/MoveDayScreen';
import { getDefaultVisitTime } from '../../src/screens/support/schedule/defaultVisitTime';
import { getWeekStart } from '../../src/screens/support/schedule/weeks';
import { ScheduleScreen } from '../../src/screens/support/ScheduleScreen';
import { addDays, getBusinessDate } from '../../src/utils/dates';
import { chooseDate, pressControl } from '../support/interactions';
import { buildPage, buildRecord } from '../support/records';
import { renderAsSupport, waitForCall } from '../support/staff';

const TODAY = getBusinessDate();
const MATEO = buildRecord('ProfessionalResponse', { name: 'Mateo Ruiz' });
const CARMEN = buildRecord('ProfessionalResponse', { name: 'Carmen Ortega' });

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
