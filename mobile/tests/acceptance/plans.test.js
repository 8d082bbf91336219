import { screen, waitFor } from '@testing-library/react-native';

import { addDays, getBusinessDate } from '../../src/utils/dates';
import { chooseDate, fillField, pressControl } from '../support/interactions';
import { renderApp, restartApp, server } from '../support/renderApp';

const ACCESS_NOTES = 'Gate 4821#, stopcock by the garage';

async function createOwnerWithProperty() {
  const owner = await server.createOwner();
  return { owner, property: await server.createProperty(owner) };
}

async function createHeldKeys(owner, property) {
  const { id } = await owner.post('/key-holdings', { propertyId: property.id, keys: 2 });
  return (await server.signIn('ines')).post(`/key-holdings/${id}/confirm-receipt`);
}

async function openAccountRow(actor, name) {
  const fakes = await renderApp(actor);
  await pressControl('Account', 'tab');
  await pressControl(name);
  return fakes;
}

function listStoredValues(storage) {
  return [...storage.entries.values()].join();
}

/** `persistedText` shows that the read cache has been written since the notes were loaded. */
async function expectNoNotesInPlainStorage({ storage }, persistedText) {
  await waitFor(() => expect(listStoredValues(storage)).toContain(persistedText));
  expect(listStoredValues(storage)).not.toContain(ACCESS_NOTES);
}

it('starts a plan, then pauses it and cancels its booked visit', async () => {
  const { owner } = await createOwnerWithProperty();
  await openAccountRow(owner, /Maintenance plans/);
  await pressControl('New plan');
  await pressControl(/Garden care/, 'radio');
  await chooseDate('First visit', addDays(getBusinessDate(await server.advanceClock()), 2));
  await pressControl('Start plan, €85.00 per visit');

  await pressControl('Pause plan');
  await pressControl('Pause and cancel the visit');

  expect(await screen.findByText('This plan is paused')).toBeOnTheScreen();
  expect((await owner.get('/visits')).items).toMatchObject([
    { category: 'garden', status: 'cancelled' },
  ]);
});

it('signs up for key-holding at the fee shown', async () => {
  const { owner } = await createOwnerWithProperty();
  await openAccountRow(owner, /Key-holding/);
  await pressControl('Sign up for key-holding');
  await pressControl('More: Number of keys');

  await pressControl('Sign up, €120.00 a year');

  expect(await screen.findByText('We are waiting for your keys')).toBeOnTheScreen();
  expect((await owner.get('/key-holdings')).items).toMatchObject([{ keys: 3, feeCents: 12000 }]);
});

it('lets support receive keys, hand them to a crew member, take them back and return them', async () => {
  const owner = await server.createOwner();
  const property = await server.createProperty(owner, { name: 'Casa Llave' });
  await owner.post('/key-holdings', { propertyId: property.id, keys: 2 });
  await renderApp(await server.signIn('ines'));
  await pressControl('Manage', 'tab');
  await pressControl(/Who has which keys/);
  await pressControl(/Casa Llave/);

  await pressControl('Confirm receipt');
  await pressControl('Activate and invoice €120.00');
  await pressControl('Hand to a crew member');
  await pressControl(/Carmen Ortega/, 'radio');
  await pressControl(/^Sign out K-/);
  await pressControl(/^Sign in K-/);
  await pressControl('Yes, they are back');
  await pressControl('Confirm return to owner');
  await pressControl('Yes, they were returned');

  await screen.findByText('Key-holding has ended');
  expect((await owner.get(`/properties/${property.id}/access-events`)).items).toMatchObject([
    { type: 'keys_returned' },
    { type: 'keys_signed_in', userName: 'Carmen Ortega' },
    { type: 'keys_signed_out', userName: 'Carmen Ortega' },
    { type: 'keys_received' },
  ]);
});

it("saves the owner's access notes and keeps them out of plain storage", async () => {
  const { owner, property } = await createOwnerWithProperty();
  await createHeldKeys(owner, property);
  const fakes = await openAccountRow(owner, /Key-holding/);
  await pressControl(/In our office/);
  await pressControl(/Codes and keys/);
  await pressControl('Add codes');
  await fillField('How to get in', ACCESS_NOTES);

  await pressControl('Save');

  await screen.findByText(ACCESS_NOTES);
  await (await server.createJob('scheduled', { owner, property })).crew.get('/visit-access');
  await restartApp(fakes);
  await pressControl('Account', 'tab');
  await pressControl(/Key-holding/);
  await pressControl(/In our office/);
  await pressControl(/Codes and keys/);
  await screen.findByText(ACCESS_NOTES);
  await screen.findByText('Mateo Ruiz received the codes');
  await expectNoNotesInPlainStorage(fakes, 'notes_received');
});

describe('the assigned crew', () => {
  async function launchCrewApp() {
    const job = await server.createJob('scheduled', {
      crew: await server.createCrew('Lucas Vega'),
    });
    await job.owner.put(`/properties/${job.property.id}/access-notes`, { text: ACCESS_NOTES });
    const holding = await createHeldKeys(job.owner, job.property);
    const fakes = await renderApp(job.crew);
    await waitFor(() => expect(listStoredValues(fakes.secureStore)).toContain(holding.tag));
    return { ...job, holding, fakes };
  }

  it('reads the codes offline from secure storage, with no copy in plain storage', async () => {
    const { description, fakes } = await launchCrewApp();
    await expectNoNotesInPlainStorage(fakes, description);
    fakes.network.setConnected(false);
    await restartApp(fakes);

    await pressControl(new RegExp(description));
    await pressControl('Show');

    expect(screen.getByText(ACCESS_NOTES)).toBeOnTheScreen();
    expect(listStoredValues(fakes.storage)).not.toContain(ACCESS_NOTES);
  });

  it('signs the keys out, which the owner sees', async () => {
    const { description, holding, owner } = await launchCrewApp();
    await pressControl(new RegExp(description));
    await pressControl('Show');

    await pressControl(`Sign out ${holding.tag}`);

    await screen.findByRole('button', { name: `Sign in ${holding.tag}` });
    expect((await owner.get(`/key-holdings/${holding.id}`)).holderName).toBe('Lucas Vega');
  });

  it('keeps no codes after signing out of the app', async () => {
    const { fakes } = await launchCrewApp();
    await pressControl('Account', 'tab');

    await pressControl('Sign out');

    await waitFor(() => expect([...fakes.secureStore.entries.keys()]).toEqual([]));
  });
});
