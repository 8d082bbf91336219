import { screen, waitFor } from '@testing-library/react-native';

import { failWith, NETWORK_FAILURE, TIMEOUT_FAILURE } from '../../dev/fakes/api';
import { JobRunScreen } from '../../src/screens/crew/JobRunScreen';
import { HomeScreen } from '../../src/screens/owner/HomeScreen';
import { RequestDetailScreen } from '../../src/screens/owner/RequestDetailScreen';
import { OutboxScreen } from '../../src/screens/shared/OutboxScreen';
import { fillField, pressControl, takePhoto } from '../support/interactions';
import { buildRecord } from '../support/records';
import { renderScreen } from '../support/renderScreen';

const FINISHED_VISIT = {
  status: 'finished',
  priceCents: 11500,
  approvalDueAt: '2027-01-18T09:00:00Z',
  professional: { name: 'Mateo Ruiz' },
  allowedActions: ['approve', 'request_revision'],
};

function renderRequest(overrides, responses) {
  const request = buildRecord('RequestDetail', overrides);
  return renderScreen(RequestDetailScreen, {
    params: { requestId: request.id },
    responses: { get_request: request, ...responses },
  });
}

function renderJob(overrides, responses) {
  const visit = buildRecord('VisitDetail', {
    property: { lat: 36.5957, lng: -4.6373 },
    ...overrides,
  });
  return renderScreen(JobRunScreen, {
    user: { role: 'crew' },
    params: { visitId: visit.id },
    responses: { get_visit: visit, ...responses },
  });
}

describe('Home', () => {
  it('marks an overdue visit', async () => {
    const home = buildRecord('HomeResponse', {
      properties: [{}],
      upcomingVisits: [{ isOverdue: true }],
    });

    await renderScreen(HomeScreen, { responses: { get_home: home } });

    expect(await screen.findByText('Overdue')).toBeOnTheScreen();
  });

  it('offers Retry when the call takes too long', async () => {
    await renderScreen(HomeScreen, {
      responses: {
        get_home: TIMEOUT_FAILURE,
        check_health: TIMEOUT_FAILURE,
        list_notifications: TIMEOUT_FAILURE,
      },
    });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('Request Detail', () => {
  const quotedRequest = {
    status: 'quoted',
    quote: { totalCents: 11500 },
    allowedActions: ['accept_quote', 'decline_quote'],
  };

  it('says that accepting needs a connection', async () => {
    await renderRequest(quotedRequest, { accept_quote: NETWORK_FAILURE });

    await pressControl('Accept, €115.00 to pay');

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  });

  it('repeats an approval whose response was lost under the same key', async () => {
    const { api } = await renderRequest(
      { status: 'awaiting_approval', visits: [FINISHED_VISIT] },
      { approve_visit: TIMEOUT_FAILURE },
    );
    await pressControl('Approve and pay €115.00');
    await screen.findByText(/no answer in 15 seconds/);

    await pressControl('Approve and pay €115.00');

    await waitFor(() => expect(api.listCalls('approve_visit')).toHaveLength(2));
    const [firstKey, secondKey] = api
      .listCalls('approve_visit')
      .map(({ headers }) => headers['Idempotency-Key']);
    expect(secondKey).toBe(firstKey);
  });

  it('asks before it declines a quote', async () => {
    await renderRequest(quotedRequest);

    await pressControl('Decline');

    expect(await screen.findByText('Decline this quote?')).toBeOnTheScreen();
  });

  it('offers a new quote once the quote has expired', async () => {
    await renderRequest({
      status: 'quoted',
      quote: { status: 'expired' },
      allowedActions: ['request_new_quote'],
    });

    expect(await screen.findByRole('button', { name: 'Ask for a new quote' })).toBeOnTheScreen();
  });

  it('sends the reason for a revision', async () => {
    const { api } = await renderRequest(
      { status: 'awaiting_approval', visits: [FINISHED_VISIT] },
      { request_revision: buildRecord('VisitDetail') },
    );
    await pressControl('Ask for a revision');
    await fillField('What should be put right?', 'It still hums');

    await pressControl('Send to support');

    await waitFor(() =>
      expect(api.listCalls('request_revision')).toMatchObject([
        { body: { reason: 'It still hums' } },
      ]),
    );
  });

  it('tells the owner that a flagged location is not verified', async () => {
    await renderRequest({
      status: 'awaiting_approval',
      visits: [{ ...FINISHED_VISIT, checkIn: { verified: false } }],
    });

    expect(await screen.findByText('Location not verified')).toBeOnTheScreen();
  });
});

describe('Job Run', () => {
  const uncertainCheckIn = {
    status: 'on_site',
    checkIn: { flag: 'position_uncertain', verified: false },
  };

  it('offers another check-in after an uncertain position', async () => {
    await renderJob(uncertainCheckIn);

    expect(await screen.findByRole('button', { name: 'Check in again' })).toBeOnTheScreen();
  });

  it('explains a denied location instead of checking in', async () => {
    const { fakes } = await renderJob({ status: 'en_route' });
    fakes.location.isPermitted = false;

    await pressControl('Check in');

    expect(await screen.findByText('Allow your location')).toBeOnTheScreen();
  });

  it('replaces a refused note with its edited text', async () => {
    const phone = await renderJob(uncertainCheckIn, { set_visit_note: failWith(409, 'conflict') });
    await pressControl(/^Note for the owner/);
    await fillField('Note', 'Valve chnaged');
    await pressControl('Save');
    await waitFor(() => expect(phone.api.listCalls('set_visit_note')).toHaveLength(1));
    screen.unmount();
    const { navigations } = await renderScreen(OutboxScreen, { phone });
    await pressControl('Edit');
    screen.unmount();
    phone.api.responses.set_visit_note = phone.api.responses.get_visit;
    await renderScreen(JobRunScreen, { phone, params: navigations[0].params });
    await screen.findByDisplayValue('Valve chnaged');

    await fillField('Note', 'Valve changed');
    await pressControl('Save');

    const body = { note: 'Valve changed' };
    await waitFor(() => expect(phone.api.listCalls('set_visit_note').at(-1).body).toEqual(body));
  });

  it('sends the reason and a photo when the job cannot be done', async () => {
    const upload = buildRecord('FileResponse');
    const { api } = await renderJob(uncertainCheckIn, { upload_file: upload, abandon_visit: '' });
    await pressControl('I cannot do this job');
    await fillField('What is in the way?', 'The gate is locked');

    await pressControl('Add a photo and cancel the visit');
    await takePhoto();

    const body = { reason: 'The gate is locked', photoKey: upload.fileKey };
    await waitFor(() => expect(api.listCalls('abandon_visit')).toMatchObject([{ body }]));
  });
});
