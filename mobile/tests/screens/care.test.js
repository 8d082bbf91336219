import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { failWith } from '../../dev/fakes/api';
import { DaysLeftBadge } from '../../src/components/care/CareStatus';
import { ReadingFormScreen } from '../../src/screens/crew/report/ReadingFormScreen';
import { CareSettingScreen } from '../../src/screens/owner/homeCare/CareSettingScreen';
import { VisitRecordScreen } from '../../src/screens/owner/homeCare/VisitRecordScreen';
import { HomeCheckScreen } from '../../src/screens/owner/HomeCheckScreen';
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

it('shares the proof of visits for the chosen period', async () => {
  const { fakes } = await renderScreen(VisitRecordScreen, { params: { propertyId } });
  await chooseDate('First day', '2026-03-01');
  await chooseDate('Last day', '2026-08-31');

  await pressControl('Share the PDF');

  const query = 'startDate=2026-03-01&endDate=2026-08-31';
  const expectedUri = `http://api.test/properties/${propertyId}/visit-record?${query}`;
  await waitFor(() => expect(fakes.documents.sharedUris).toEqual([expectedUri]));
});
