import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { chooseDate, fillField, pressControl } from '../support/interactions';
import { renderApp, restartApp, server } from '../support/renderApp';
import { PASSWORD } from '../support/serverClient';

const PDF_FILE = {
  uri: `data:application/pdf;base64,${btoa('%PDF-1.4\n%%EOF\n')}`,
  name: 'Försäkring nº 2.v1.pdf',
  mime: 'application/pdf',
  size: 15,
};

async function openVault() {
  await pressControl('Properties', 'tab');
  await pressControl(/Casa Almendra/);
  await screen.findByRole('radio', { name: 'Timeline' });
}

/** Opens the vault of a new property. Each of `entries` is a title, a colour and a date. */
async function renderVault(entries = []) {
  const owner = await server.createOwner();
  const { id } = await server.createProperty(owner);
  for (const [title, colour, date] of entries) {
    await owner.post(`/properties/${id}/log-entries`, { kind: 'note', title, colour, date });
  }
  const fakes = await renderApp(owner);
  await openVault();
  return { owner, fakes, propertyId: id };
}

function expectTitles(pattern, expectedTitles) {
  return waitFor(() =>
    expect(screen.queryAllByText(pattern).map(({ props }) => props.children)).toEqual(
      expectedTitles,
    ),
  );
}

async function addAppliance(kind) {
  await pressControl('Add an appliance');
  await fillField('What is it?', kind);
  await pressControl('Done');
  await screen.findByRole('button', { name: new RegExp(kind) });
}

it('acceptance check 2: a new property with two appliances is listed, with an empty timeline', async () => {
  await renderApp(await server.createOwner());
  await pressControl('Properties', 'tab');
  await screen.findByText('Add your first property');
  fireEvent.press(screen.getAllByRole('button', { name: 'Add a property' })[0]);
  await fillField('Name', 'Casa Almendra');
  await fillField('Address', 'Calle Larga 3, Mijas');
  await addAppliance('Pool pump');
  await addAppliance('Water heater');

  await pressControl('Save property');

  expect(await screen.findByText('2 appliances')).toBeOnTheScreen();
  await pressControl(/Calle Larga 3, Mijas/);
  expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
  await pressControl('Details', 'radio');
  await expectTitles(/Pool pump|Water heater/, ['Pool pump', 'Water heater']);
});

it('acceptance check 10: green and a date range list only the matching entries', async () => {
  const { owner, propertyId } = await renderVault([
    ['Green after', 'green', '2026-04-01'],
    ['Green on the last day', 'green', '2026-03-31'],
    ['Blue within', 'blue', '2026-03-20'],
    ['Orange within', 'orange', '2026-03-10'],
    ['Green before', 'green', '2026-02-28'],
  ]);
  await pressControl('Logbook', 'radio');
  await screen.findByText('Orange within');
  // Added after the logbook has loaded, so that the match has to come from the server.
  const entry = { kind: 'installation', title: 'Green on the first day', date: '2026-03-01' };
  await owner.post(`/properties/${propertyId}/log-entries`, entry);

  await pressControl('Green', 'checkbox');
  await pressControl('All dates');
  await chooseDate('From', '2026-03-01');
  await chooseDate('To', '2026-03-31');
  await pressControl('Show entries');

  await expectTitles(/^(Green|Blue|Orange) /, ['Green on the last day', 'Green on the first day']);
});

it('searches the cached logbook without accents after a restart with no connection', async () => {
  const { fakes } = await renderVault([
    ['Válvula del baño', 'orange', '2026-03-10'],
    ['Pool pump', 'orange', '2026-03-01'],
  ]);
  await waitFor(() => expect([...fakes.storage.entries.values()].join()).toMatch(/"logbook"/));
  act(() => fakes.network.setConnected(false));
  await restartApp(fakes);
  await openVault();
  await pressControl('Logbook', 'radio');
  await screen.findByText('Pool pump');

  await fillField('Search the logbook', 'BANO valvula');

  await expectTitles(/Válvula|Pool pump/, ['Válvula del baño']);
});

it('sends a document that was added offline once the connection returns', async () => {
  const { owner, fakes, propertyId } = await renderVault();
  await screen.findByText('Nothing here yet');
  act(() => fakes.network.setConnected(false));
  fakes.documents.selection = PDF_FILE;
  await pressControl('Add to vault');
  await pressControl(/Upload a document/);
  await pressControl('Save');
  await screen.findByText('Waiting to send');

  act(() => fakes.network.setConnected(true));

  expect(await screen.findByText(/PDF · 1 KB/)).toBeOnTheScreen();
  expect((await owner.get(`/properties/${propertyId}/timeline`)).items).toMatchObject([
    { title: 'Försäkring nº 2.v1', document: { fileName: PDF_FILE.name } },
  ]);
});

it('signs out from Account', async () => {
  const fakes = await renderApp(await server.createOwner());
  await pressControl('Account', 'tab');

  await pressControl('Sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(fakes.secureStore.entries.size).toBe(0);
});

it('deletes the account and returns to Welcome', async () => {
  const owner = await server.createOwner();
  await renderApp(owner);
  await pressControl('Account', 'tab');
  await pressControl(/Delete account/);
  await pressControl('Continue');
  await fillField('Type DELETE to confirm', 'delete ');
  await fillField('Current password', PASSWORD);

  await pressControl('Delete my account');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  const credentials = { email: owner.user.email, password: PASSWORD };
  await expect(server.anonymous.post('/auth/login', credentials)).rejects.toThrow(/status=401/);
});
