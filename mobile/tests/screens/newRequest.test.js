import { act, screen, waitFor } from '@testing-library/react-native';

import { failWith, NETWORK_FAILURE } from '../../dev/fakes/api';
import { NewRequestScreen } from '../../src/screens/owner/NewRequestScreen';
import { OutboxScreen } from '../../src/screens/shared/OutboxScreen';
import { fillField, pressControl } from '../support/interactions';
import { buildPage, buildRecord } from '../support/records';
import { renderScreen } from '../support/renderScreen';

const DESCRIPTION = 'The pump hums and the water is green';
const SUGGESTION = { category: 'pool', urgency: 'high', confidence: 0.9 };
const UPLOAD = buildRecord('FileResponse');

function renderWizard(responses, params) {
  const catalogue = {
    items: [{ category: 'pool', fromCents: 6500 }, { category: 'other' }, { category: 'garden' }],
    operatorPhone: '+34 951 000 000',
  };
  return renderScreen(NewRequestScreen, {
    params,
    responses: {
      list_properties: buildPage('PropertyResponse', [{ name: 'Villa Azahar' }]),
      list_categories: buildRecord('CatalogueResponse', catalogue),
      list_professionals: buildPage('ProfessionalResponse', [{ name: 'Mateo Ruiz' }]),
      upload_file: UPLOAD,
      scan_request: buildRecord('ScanResponse', SUGGESTION),
      create_request: buildRecord('RequestDetail'),
      ...responses,
    },
  });
}

async function describeProblem(description = DESCRIPTION) {
  await pressControl('Library');
  await screen.findByRole('button', { name: 'Photo 1' });
  await fillField('Description', description);
}

async function openDetails() {
  await describeProblem();
  await pressControl('Continue');
}

async function sendRequest() {
  await pressControl('Continue');
  await pressControl('Send request');
}

afterEach(() => jest.useRealTimers());

describe('New Request', () => {
  it('asks for a photo before it continues', async () => {
    await renderWizard();
    await fillField('Description', DESCRIPTION);

    await pressControl('Continue');

    expect(await screen.findByText('Add at least one photo.')).toBeOnTheScreen();
  });

  it('asks for ten characters of description', async () => {
    await renderWizard();
    await describeProblem('  Leak     ');

    await pressControl('Continue');

    expect(await screen.findByText('Use at least 10 characters.')).toBeOnTheScreen();
  });

  it('explains a denied camera, with a link to the settings', async () => {
    const { fakes } = await renderWizard();
    fakes.camera.isPermitted = false;
    await pressControl('Camera');

    await pressControl('Open settings');

    expect(fakes.system.calls).toContainEqual(['openSettings']);
  });

  it('shows the from price of the suggested category', async () => {
    await renderWizard();

    await openDetails();

    expect(await screen.findByText('from €65')).toBeOnTheScreen();
  });

  it("keeps the owner's category when the scan answers late", async () => {
    let answerScan;
    const { api } = await renderWizard({
      scan_request: () => new Promise((resolve) => (answerScan = resolve)),
    });
    await openDetails();
    await pressControl('Garden', 'radio');
    await waitFor(() => expect(api.listCalls('scan_request')).toHaveLength(1));

    answerScan(buildRecord('ScanResponse', SUGGESTION));

    await screen.findByRole('radio', { name: 'High', checked: true });
    expect(screen.getByRole('radio', { name: 'Garden' })).toBeChecked();
  });

  it('gives up on the scan after 10 s', async () => {
    await renderWizard({ scan_request: () => new Promise(() => {}) });
    await describeProblem();
    jest.useFakeTimers();
    await pressControl('Continue');
    await screen.findByText('Reading your description…');

    await act(() => jest.advanceTimersByTimeAsync(10_100));

    expect(screen.getByText(/We have no suggestion this time/)).toBeOnTheScreen();
  });

  it('offers to retake a photo that the scan found too dark', async () => {
    const unusablePhotos = [{ fileKey: UPLOAD.fileKey, problem: 'dark' }];
    await renderWizard({
      scan_request: buildRecord('ScanResponse', { ...SUGGESTION, unusablePhotos }),
    });
    await openDetails();

    await pressControl('Retake');

    expect(await screen.findByText('Photos, 0 of 5')).toBeOnTheScreen();
  });

  it("shows the operator's number for an emergency", async () => {
    await renderWizard();
    await openDetails();

    await pressControl('Emergency', 'radio');

    expect(await screen.findByRole('button', { name: 'Call +34 951 000 000' })).toBeOnTheScreen();
  });

  it('sends the preferred professional', async () => {
    const { api } = await renderWizard();
    await openDetails();
    await pressControl('Continue');
    await pressControl(/Any professional/);
    await pressControl(/Mateo Ruiz/, 'radio');

    await pressControl('Send request');

    const preferredProId = api.responses.list_professionals.items[0].id;
    await waitFor(() =>
      expect(api.listCalls('create_request')).toMatchObject([{ body: { preferredProId } }]),
    );
  });

  it('keeps the text and the photo after a force-close', async () => {
    const description = 'x'.repeat(300);
    const phone = await renderWizard();
    await describeProblem(description);
    screen.unmount();

    await renderScreen(NewRequestScreen, { phone });

    expect(await screen.findByDisplayValue(description)).toBeOnTheScreen();
    expect(screen.getByText('Photos, 1 of 5')).toBeOnTheScreen();
  });

  it('names a full device storage, and keeps the draft', async () => {
    const { fakes } = await renderWizard({ upload_file: NETWORK_FAILURE });
    await openDetails();
    fakes.fileSystem.isFull = true;

    await sendRequest();

    expect(await screen.findByText(/Your phone has no room/)).toBeOnTheScreen();
    expect(screen.getByText(DESCRIPTION)).toBeOnTheScreen();
  });
});

describe('Waiting to send', () => {
  async function renderRefusedRequest() {
    const phone = await renderWizard({ create_request: failWith(404, 'not_found') });
    await openDetails();
    await sendRequest();
    await screen.findByText('1 item could not be sent.');
    screen.unmount();
    return renderScreen(OutboxScreen, { phone });
  }

  it("gives the reason for a refusal in the user's words", async () => {
    await renderRefusedRequest();

    expect(
      await screen.findByText('It has been removed, or you no longer have access to it.'),
    ).toBeOnTheScreen();
  });

  it('sends a refused request on Retry', async () => {
    const { api } = await renderRefusedRequest();
    api.responses.create_request = buildRecord('RequestDetail');

    await pressControl('Retry');

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  });

  it('sends an edited request under a new key', async () => {
    const phone = await renderRefusedRequest();
    await pressControl('Edit');
    screen.unmount();
    await renderScreen(NewRequestScreen, { phone, params: phone.navigations[0].params });
    await screen.findByDisplayValue(DESCRIPTION);
    await pressControl('Continue');

    await sendRequest();

    const listKeys = () =>
      phone.api.listCalls('create_request').map(({ headers }) => headers['Idempotency-Key']);
    await waitFor(() => expect(new Set(listKeys()).size).toBe(2));
  });
});
