import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { failWith } from '../../dev/fakes/api';
import { DaysLeftBadge } from '../../src/components/care/CareStatus';
import { ReadingFormScreen } from '../../src/screens/crew/report/ReadingFormScreen';
import { CareSettingScreen } from '../../src/screens/owner/homeCare/CareSettingScreen';
import { StayFormScreen } from '../../src/screens/owner/homeCare/StayScreens';
import { VisitRecordScreen } from '../../src/screens/owner/homeCare/VisitRecordScreen';
import { HomeCheckScreen } from '../../src/screens/owner/HomeCheckScreen';
import { LeakAlertScreen } from '../../src/screens/shared/LeakAlertScreen';
import { ReadingsScreen } from '../../src/screens/shared/ReadingsScreen';
import { parseReadingValue } from '../../src/utils/readings';
import { chooseDate, fillField, pressControl } from '../support/interactions';
import { buildPage, buildRecord } from '../support/records';
import { renderScreen } from '../support/renderScreen';

const propertyId = '0194f3a0-0000-7000-8000-000000000001';

it.each([
  ['7,4', 7.4],
  [' 7.4 ', 7.4],
  ['1 271,450', 1271.45],
  [',5', 0.5],
  ['1.271,450', null],
  ['-1', null],
  ['', null],
])('parses the reading %j as %j', (text, expected) => {
  expect(parseReadingValue(text)).toBe(expected);
});

it.each([
  [12, '12 days left'],
  [0, 'Due today'],
  [-1, '1 day overdue'],
])('describes daysLeft=%i as %j', async (daysLeft, expected) => {
  await renderScreen(() => <DaysLeftBadge care={{ daysLeft, needsBooking: false }} />);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

describe('Check my home', () => {
  it('shows the new price after the server refuses the confirmed one', async () => {
    const { api } = await renderScreen(HomeCheckScreen, {
      responses: {
        get_home_check_offer: buildRecord('HomeCheckOffer', { totalCents: 6500 }),
        list_properties: buildPage('PropertyResponse', [{ name: 'Villa Azahar' }]),
        get_care_status: buildRecord('CareStatus'),
        order_home_check: failWith(409, 'price_changed'),
      },
    });
    await screen.findByText('We check Villa Azahar for you');
    api.responses.get_home_check_offer = buildRecord('HomeCheckOffer', { totalCents: 7000 });

    await pressControl('Order, €65.00 to pay');

    expect(await screen.findByRole('button', { name: 'Order, €70.00 to pay' })).toBeOnTheScreen();
    expect(screen.getByText(/The price has just changed/)).toBeOnTheScreen();
  });
});

describe('Meter reading', () => {
  async function saveLowerReading() {
    const meter = { kind: 'water_meter', maxValue: 999_999, previous: { value: 412.5 } };
    const report = buildRecord('VisitReport', { readings: [meter] });
    await renderScreen(ReadingFormScreen, {
      user: { role: 'crew' },
      params: { visitId: report.visitId, kind: 'water_meter' },
      responses: { get_visit_report: report },
    });
    await fillField('Reading in m³', '3,2');
    await pressControl('Save');
  }

  it('asks for a photo and for a second look at a lower value', async () => {
    await saveLowerReading();

    expect(await screen.findByText(/lower than the last reading/)).toBeOnTheScreen();
    expect(screen.getByText('Take a photo first.')).toBeOnTheScreen();
  });

  it('accepts a lower value for a new meter', async () => {
    await saveLowerReading();
    await screen.findByText(/lower than the last reading/);

    fireEvent(screen.getByLabelText('New meter'), 'valueChange', true);

    await waitFor(() =>
      expect(screen.queryAllByText(/lower than the last reading/).length).toBe(0),
    );
  });
});

it('names a reading outside the healthy range', async () => {
  const series = buildRecord('ReadingSeries', {
    items: [{ kind: 'ph', value: 8.1 }],
    healthyRange: { minimum: 7.2, maximum: 7.8 },
  });

  await renderScreen(ReadingsScreen, {
    params: { propertyId, kind: 'ph' },
    responses: { list_readings: series },
  });

  expect(await screen.findByText('Too high')).toBeOnTheScreen();
  expect(screen.getByText('The band is the healthy range, 7.2 to 7.8.')).toBeOnTheScreen();
});

it('refuses an allowance with a thousands separator instead of misreading it', async () => {
  await renderScreen(CareSettingScreen, {
    params: { propertyId, name: 'dailyAllowanceLitres' },
    responses: { get_care_status: buildRecord('CareStatus') },
  });

  await fillField('Litres a day', '1.000');
  await pressControl('Save');

  expect(await screen.findByText('Enter a whole number, in digits only.')).toBeOnTheScreen();
});

describe('Stay', () => {
  async function saveStay(startDate, endDate) {
    const rendering = await renderScreen(StayFormScreen, {
      params: { propertyId },
      responses: { create_occupancy_period: buildRecord('OccupancyResponse') },
    });
    await chooseDate('Last day', endDate);
    await chooseDate('First day', startDate);
    await pressControl('Save');
    return rendering;
  }

  it('saves the period and goes back', async () => {
    const { api, navigations } = await saveStay('2026-07-01', '2026-07-14');

    await waitFor(() => expect(navigations).toMatchObject([{ type: 'GO_BACK' }]));
    expect(api.listCalls('create_occupancy_period').map(({ body }) => body)).toEqual([
      { startDate: '2026-07-01', endDate: '2026-07-14' },
    ]);
  });

  it('refuses a last day before the first', async () => {
    const { api } = await saveStay('2026-07-14', '2026-07-01');

    expect(await screen.findByText('The last day cannot be before the first.')).toBeOnTheScreen();
    expect(api.listCalls('create_occupancy_period')).toEqual([]);
  });
});

it.each([
  ['45 days', 45],
  ['None', null],
])('saves the inspection interval %j as %j', async (presetLabel, expected) => {
  const status = buildRecord('CareStatus', { inspectionIntervalDays: 30 });
  const { api, navigations } = await renderScreen(CareSettingScreen, {
    params: { propertyId, name: 'inspectionIntervalDays' },
    responses: { get_care_status: status, update_care_settings: status },
  });

  await pressControl(presetLabel, 'radio');
  await pressControl('Save');

  await waitFor(() => expect(navigations).toMatchObject([{ type: 'GO_BACK' }]));
  expect(api.listCalls('update_care_settings')[0].body).toEqual({
    inspectionIntervalDays: expected,
  });
});

describe('Leak alert', () => {
  const alert = buildRecord('LeakAlertResponse');

  function renderAlert(role, responses) {
    return renderScreen(LeakAlertScreen, {
      user: { role },
      params: { alertId: alert.id },
      responses: { get_leak_alert: alert, ...responses },
    });
  }

  /** Renders the alert with a fake API that applies `changes` to it on dismissal. */
  async function renderDismissibleAlert(role, changes) {
    const { api } = await renderAlert(role, {
      list_occupancy_periods: buildPage('OccupancyResponse'),
      get_care_status: buildRecord('CareStatus'),
    });
    api.responses.dismiss_leak_alert = () => {
      api.responses.get_leak_alert = { ...alert, ...changes };
      return api.responses.get_leak_alert;
    };
  }

  it('opens the request that it creates for a plumber', async () => {
    const request = buildRecord('RequestDetail');
    const { navigations } = await renderAlert('owner', { create_leak_request: request });

    await pressControl('Ask for a plumber');

    const expected = { type: 'REPLACE', name: 'RequestDetail', params: { requestId: request.id } };
    await waitFor(() => expect(navigations).toMatchObject([expected]));
  });

  it('closes once the owner confirms that it is no leak', async () => {
    await renderDismissibleAlert('owner', { resolvedAt: '2026-07-01T09:00:00Z' });

    await pressControl('It is not a leak');
    await pressControl('Close the alert');

    expect(await screen.findByText('This alert is closed.')).toBeOnTheScreen();
    expect(screen.queryByText('Ask for a plumber')).not.toBeOnTheScreen();
  });

  it('shows that support has handled it', async () => {
    await renderDismissibleAlert('support', { acknowledgedAt: '2026-07-01T09:00:00Z' });

    await pressControl('Mark as handled');

    expect(await screen.findByText(/^Handled by support/)).toBeOnTheScreen();
  });
});

it('shares the proof of visits for the chosen period', async () => {
  const { fakes } = await renderScreen(VisitRecordScreen, { params: { propertyId } });
  await chooseDate('First day', '2026-03-01');
  await chooseDate('Last day', '2026-08-31');

  await pressControl('Share the PDF');

  const query = 'startDate=2026-03-01&endDate=2026-08-31';
  const expectedUri = `http://api.test/properties/${propertyId}/visit-record?${query}`;
  await waitFor(() => expect(fakes.documents.sharedUris).toEqual([expectedUri]));
});
