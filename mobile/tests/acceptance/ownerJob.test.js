import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressControl, takePhoto } from '../support/interactions';
import { renderApp, restartApp, server } from '../support/renderApp';

const DESCRIPTION = 'The pump hums and the water is green';
const DAY_SECONDS = 24 * 60 * 60;

async function launchWithProperty() {
  const owner = await server.createOwner();
  await server.createProperty(owner);
  return { owner, fakes: await renderApp(owner) };
}

async function describeProblem() {
  await pressControl('Report a problem');
  await pressControl('Camera');
  await takePhoto();
  await screen.findByRole('button', { name: 'Photo 1' });
  await fillField('Description', DESCRIPTION);
}

async function sendRequest() {
  await pressControl('Continue');
  await pressControl('Send request');
}

async function listRequests(owner) {
  return (await owner.get('/requests')).items;
}

it('acceptance check 1: a new account sees the add-property prompt and no tasks', async () => {
  await renderApp();
  await pressControl('Create account');
  await fillField('Full name', 'Astrid Berg');
  await fillField('Email', ` Astrid.${Date.now()}@Example.com `);
  await fillField('Password', 'å'.repeat(40));

  await pressControl('Create account');

  expect(await screen.findByText('Add your first property')).toBeOnTheScreen();
  expect(screen.queryByText('Coming up')).toBeNull();
});

it('acceptance check 3: the scan preselects pool and high, and both can be changed', async () => {
  const result = { category: 'pool', urgency: 'high', confidence: 0.9 };
  await server.anonymous.put('/dev/classifier', { mode: 'fixed', result });
  const { owner } = await launchWithProperty();
  await describeProblem();
  await pressControl('Continue');
  await screen.findByRole('radio', { name: 'Pool', checked: true });
  await screen.findByRole('radio', { name: 'High', checked: true });

  await pressControl('Plumbing', 'radio');
  await pressControl('Low', 'radio');
  await sendRequest();

  await screen.findByText('We have your request');
  expect(await listRequests(owner)).toMatchObject([{ category: 'plumbing', urgency: 'low' }]);
});

it('acceptance check 4: a scan that times out leaves other and normal', async () => {
  await server.anonymous.put('/dev/classifier', { mode: 'timeout' });
  const { owner } = await launchWithProperty();
  await describeProblem();
  await pressControl('Continue');
  await screen.findByText(/We have no suggestion this time/);

  await sendRequest();

  await screen.findByText('We have your request');
  expect(await listRequests(owner)).toMatchObject([{ category: 'other', urgency: 'normal' }]);
});

it('acceptance check 6: accepting a quote after its expiry is rejected', async () => {
  const { owner } = await server.createJob('quoted');
  const fakes = await renderApp(owner);
  await pressControl(/Quote ready/);
  const acceptButton = await screen.findByRole('button', { name: /^Accept/ });
  // Offline, the phone misses the expiry event and still shows the button.
  fakes.network.setConnected(false);
  await server.advanceClock(15 * DAY_SECONDS);

  fakes.network.setConnected(true);
  fireEvent.press(acceptButton);

  expect(
    await screen.findByText('This quote has expired. Ask us for a new one.'),
  ).toBeOnTheScreen();
});

it('acceptance check 9: approval adds the entry to the vault', async () => {
  const { owner, description } = await server.createJob('finished');
  await renderApp(owner);
  await pressControl(/Work to approve/);

  await pressControl('Approve and pay €115.00');

  await screen.findByText('All done');
  await pressControl('Back');
  await pressControl(/Last visit on/);
  expect(await screen.findByText(description)).toBeOnTheScreen();
});

it('acceptance check 12: a request made offline waits, and is sent on reconnection', async () => {
  const { owner, fakes } = await launchWithProperty();
  await describeProblem();
  fakes.network.setConnected(false);
  await pressControl('Continue');
  await sendRequest();
  await screen.findByText('Waiting to send');

  fakes.network.setConnected(true);

  await screen.findByText('We have your request');
  expect(await listRequests(owner)).toMatchObject([{ description: DESCRIPTION }]);
});

it('shows the cached Home with its age after a cold start with no network', async () => {
  const { owner, fakes } = await launchWithProperty();
  await waitFor(async () =>
    expect(await fakes.storage.getItem(`readCache:${owner.user.id}`)).toContain('"home"'),
  );
  fakes.network.setConnected(false);

  await restartApp(fakes);

  expect(await screen.findByText('No connection. Last updated just now.')).toBeOnTheScreen();
  expect(screen.getByText('Calle Larga 3, Mijas')).toBeOnTheScreen();
});

it('leads to sign-in when the token has been revoked', async () => {
  const owner = await server.createOwner();
  await owner.post('/auth/logout');

  await renderApp(owner);

  expect(
    await screen.findByText('You have been signed out. Please sign in again.'),
  ).toBeOnTheScreen();
});
