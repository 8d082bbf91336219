import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressControl, takePhoto } from '../support/interactions';
import { renderApp, restartApp, server } from '../support/renderApp';
import { PROPERTY_POSITION } from '../support/serverClient';

const DEGREES_PER_400_METERS = 0.0036;

async function openJob({ description }) {
  await pressControl(new RegExp(description));
}

async function checkIn() {
  await pressControl('Check in');
  await pressControl('Share during jobs');
}

async function recordStep(label) {
  await pressControl(label);
  await takePhoto();
}

it('acceptance check 7: a check-in 400 m away shows "Not at property" and is flagged', async () => {
  const job = await server.createJob('scheduled', { crew: await server.createCrew() });
  const fakes = await renderApp(job.crew);
  fakes.location.position = {
    ...PROPERTY_POSITION,
    lat: PROPERTY_POSITION.lat + DEGREES_PER_400_METERS,
    accuracyM: 8,
  };
  await openJob(job);

  await checkIn();

  expect(await screen.findByText('Not at property')).toBeOnTheScreen();
  await waitFor(async () =>
    expect((await job.agent.get(`/visits/${job.visit.id}`)).checkIn).toMatchObject({
      flagged: true,
      distanceM: 400,
    }),
  );
});

it('acceptance check 8: Finish with no after photo is blocked', async () => {
  const job = await server.createJob('started', { crew: await server.createCrew() });
  await renderApp(job.crew);
  await openJob(job);
  await pressControl('Finish with a photo');

  await pressControl('Close');

  expect(await screen.findByText('You need an after photo to finish.')).toBeOnTheScreen();
  expect(await job.owner.get(`/visits/${job.visit.id}`)).toMatchObject({ status: 'on_site' });
});

it('sends a whole visit that was made offline, after a restart', async () => {
  const job = await server.createJob('scheduled', { crew: await server.createCrew() });
  const fakes = await renderApp(job.crew);
  await screen.findByText(job.description);
  fakes.network.setConnected(false);
  await openJob(job);
  await checkIn();
  await screen.findByText(/18 m away/);
  for (const label of ['Start with a photo', 'Pause', 'Resume', 'Finish with a photo'])
    await recordStep(label);
  await pressControl(/Note for the owner/);
  await fillField('Note', 'Replaced the seal');
  await pressControl('Save');
  await screen.findByText(/6 items waiting to send/);
  await restartApp(fakes);

  fakes.network.setConnected(true);

  await waitFor(async () =>
    expect(await job.owner.get(`/visits/${job.visit.id}`)).toMatchObject({
      status: 'finished',
      note: 'Replaced the seal',
      checkIn: { distanceM: 18, flagged: false },
      events: [{ type: 'start' }, { type: 'pause' }, { type: 'resume' }, { type: 'finish' }],
      photos: [{ phase: 'before' }, { phase: 'during' }, { phase: 'during' }, { phase: 'after' }],
    }),
  );
});

it("prefetches the request's photos of a coming job", async () => {
  const job = await server.createJob('scheduled', { crew: await server.createCrew() });
  const [fileKey] = job.request.photoKeys;
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(job.visit.scheduledAt));

  const fakes = await renderApp(job.crew);

  await waitFor(() =>
    expect(fakes.imageCache.prefetchedUris).toContain(`${server.apiUrl}/files/${fileKey}`),
  );
});

afterEach(() => jest.restoreAllMocks());
