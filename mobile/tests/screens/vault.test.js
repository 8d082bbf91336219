import { screen, waitFor } from '@testing-library/react-native';

import { failWith, NETWORK_FAILURE } from '../../dev/fakes/api';
import { LogEntryFormScreen } from '../../src/screens/owner/vault/LogEntryFormScreen';
import { VaultScreen } from '../../src/screens/owner/vault/VaultScreen';
import { MAX_DOCUMENT_BYTES } from '../../src/services/vault';
import { chooseDate, fillField, pressControl } from '../support/interactions';
import { buildPage, buildRecord } from '../support/records';
import { renderScreen } from '../support/renderScreen';

const PROPERTY = buildRecord('PropertyResponse', {
  name: 'Casa Ñandú Åäö Łódź',
  appliances: [{ kind: 'Boiler', installedOn: '2024-03-01', warrantyEndsOn: '2025-03-01' }],
});
const DOCUMENT = buildRecord('DocumentResponse', { title: 'Deeds', date: '2026-12-31' });
const VISIT_ENTRY = buildRecord('LogEntryResponse', {
  title: 'Pump repaired',
  date: '2027-01-01',
  visit: { crewName: 'Mateo Ruiz', totalCents: 11500, photos: [{ phase: 'after' }] },
  allowedActions: ['change_colour'],
});

function renderVault(responses) {
  return renderScreen(VaultScreen, {
    params: { propertyId: PROPERTY.id },
    responses: {
      get_property: PROPERTY,
      list_timeline_items: buildPage('TimelineItem', [
        { type: 'log_entry', date: VISIT_ENTRY.date, logEntry: VISIT_ENTRY },
        { type: 'document', date: DOCUMENT.date, document: DOCUMENT },
      ]),
      list_log_entries: buildPage('LogEntryResponse', [VISIT_ENTRY]),
      download_file: Uint8Array.from([0xff, 0xd8, 0xff]).buffer,
      ...responses,
    },
  });
}

async function exportLogbook({ documents }) {
  await pressControl('PDF export');
  await waitFor(() => expect(documents.sharedUris).toHaveLength(1));
  return documents.printedHtml[0];
}

describe('Timeline', () => {
  it('groups documents and entries by month', async () => {
    await renderVault();

    await screen.findByText('Deeds');

    const texts = screen.getAllByText(/^\w+ 202\d$|Pump repaired|Deeds/);
    expect(texts.map(({ props }) => props.children)).toEqual([
      'January 2027',
      'Pump repaired',
      'December 2026',
      'Deeds',
    ]);
  });

  it('opens the visit of an automatic entry, which has no Edit', async () => {
    const { navigations } = await renderVault();
    await pressControl(/Pump repaired/);
    await screen.findByText(/Mateo Ruiz/);
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();

    await pressControl('Open the visit');

    expect(navigations).toMatchObject([
      { name: 'VisitDetail', params: { visitId: VISIT_ENTRY.visit.id } },
    ]);
  });

  it('shares a document', async () => {
    const { fakes } = await renderVault();
    await pressControl(/Deeds/);

    await pressControl('Open or share');

    const expectedUri = `http://api.test/files/${DOCUMENT.fileKey}`;
    await waitFor(() => expect(fakes.documents.sharedUris).toEqual([expectedUri]));
  });

  it('deletes a document after a confirmation', async () => {
    const { api } = await renderVault({ delete_document: null });
    await pressControl(/Deeds/);
    await pressControl('Delete');
    api.responses.list_timeline_items = buildPage('TimelineItem');

    await pressControl('Delete for good');

    expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
    expect(api.listCalls('delete_document')).toMatchObject([{ url: `/documents/${DOCUMENT.id}` }]);
  });

  it('refuses a file above 20 MB before any upload', async () => {
    const { fakes, navigations } = await renderVault();
    fakes.documents.selection = { name: 'scan.pdf', size: MAX_DOCUMENT_BYTES + 1 };
    await pressControl('Add to vault');

    await pressControl(/Upload a document/);

    expect(await screen.findByText(/The limit is 20 MB/)).toBeOnTheScreen();
    expect(navigations).toEqual([]);
  });

  it("shows an appliance's dates and that its warranty has ended", async () => {
    await renderVault();

    await pressControl('Details', 'radio');

    expect(await screen.findByText('Warranty ended 1 Mar 2025')).toBeOnTheScreen();
    expect(screen.getByText(/installed 1 Mar 2024/)).toBeOnTheScreen();
  });
});

describe('Logbook', () => {
  it("shows the server's matches, also those that are not cached", async () => {
    const olderMatches = buildPage('LogEntryResponse', [{ title: 'Old valve' }]);
    const { api } = await renderVault();
    await pressControl('Logbook', 'radio');
    api.responses.list_log_entries = olderMatches;

    await pressControl('Green', 'checkbox');
    await fillField('Search the logbook', 'valve');

    await waitFor(() =>
      expect(api.listCalls('list_log_entries').at(-1).params).toMatchObject({
        search: 'valve',
        colour: ['green'],
      }),
    );
    expect(await screen.findByText('Old valve')).toBeOnTheScreen();
  });

  it.each([
    ['is unreachable', NETWORK_FAILURE],
    ['fails', failWith(503, 'unavailable')],
  ])('filters the cached page and says so when the server %s', async (_, failure) => {
    const cachedEntries = [{ title: 'Valve from Łódź' }, { title: 'Hedge' }];
    const { api } = await renderVault({
      list_log_entries: buildPage('LogEntryResponse', cachedEntries, 'next'),
    });
    await pressControl('Logbook', 'radio');
    await screen.findByText('Hedge');
    api.responses.list_log_entries = failure;

    await fillField('Search the logbook', 'lodz');

    expect(await screen.findByText(/Only the entries saved on this phone/)).toBeOnTheScreen();
    expect(screen.getByText('Valve from Łódź')).toBeOnTheScreen();
    expect(screen.queryByText('Hedge')).toBeNull();
  });

  it('does not apply a range that ends before it starts', async () => {
    await renderVault();
    await pressControl('Logbook', 'radio');
    await pressControl('All dates');

    await chooseDate('From', '2026-03-02');
    await chooseDate('To', '2026-03-01');

    expect(screen.getByRole('button', { name: 'Show entries' })).toBeDisabled();
  });

  it('prints every page of the matching entries', async () => {
    const { api, fakes } = await renderVault({
      list_log_entries: ({ params }) =>
        params.cursor
          ? buildPage('LogEntryResponse', [{ title: 'On the second page' }])
          : buildPage('LogEntryResponse', [{ title: 'On the first page' }], 'next'),
    });
    await pressControl('Logbook', 'radio');
    await pressControl('Blue', 'checkbox');

    const markup = await exportLogbook(fakes);

    expect(markup).toMatch(/2 entries · All dates · Blue.*On the first page.*On the second page/s);
    expect(api.listCalls('list_log_entries').at(-1).params).toMatchObject({
      colour: ['blue'],
      cursor: 'next',
    });
  });

  it('prints markup literally, with accents and photos intact', async () => {
    const entry = { ...VISIT_ENTRY, title: '<b>Pump</b> & filter' };
    const { fakes } = await renderVault({
      list_log_entries: buildPage('LogEntryResponse', [entry]),
    });
    await pressControl('Logbook', 'radio');

    const markup = await exportLogbook(fakes);

    expect(markup).toContain('&lt;b&gt;Pump&lt;/b&gt; &amp; filter');
    expect(markup).toContain('<h1>Casa Ñandú Åäö Łódź</h1>');
    expect(markup).toContain('src="data:image/jpeg;base64,/9j/"');
  });
});

describe('Log entry form', () => {
  it('sends a new entry through the write queue', async () => {
    const { api } = await renderScreen(LogEntryFormScreen, {
      params: { propertyId: PROPERTY.id },
      responses: { create_log_entry: buildRecord('LogEntryResponse') },
    });
    await pressControl('Repair', 'radio');
    await fillField('Title', 'New valve');
    await chooseDate('Date', '2024-03-01');

    await pressControl('Save');

    const body = { kind: 'repair', title: 'New valve', colour: null, date: '2024-03-01' };
    await waitFor(() => expect(api.listCalls('create_log_entry')).toMatchObject([{ body }]));
  });

  it('keeps the date of an entry whose title is edited', async () => {
    const entry = buildRecord('LogEntryResponse', { date: '2024-03-01' });
    const { api } = await renderScreen(LogEntryFormScreen, {
      params: { propertyId: PROPERTY.id, entry },
      responses: { update_log_entry: entry },
    });
    await fillField('Title', 'Corrected');

    await pressControl('Save');

    const body = { title: 'Corrected', date: '2024-03-01' };
    await waitFor(() => expect(api.listCalls('update_log_entry')).toMatchObject([{ body }]));
  });
});
