import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { failWith } from '../../dev/fakes/api';
import { AuditLogScreen } from '../../src/screens/support/manage/AuditLogScreen';
import { CalloutFeeScreen } from '../../src/screens/support/manage/CalloutFeeScreen';
import { PriceImportScreen } from '../../src/screens/support/manage/PriceImportScreen';
import { PriceItemFormScreen } from '../../src/screens/support/manage/PriceItemFormScreen';
import { PriceListScreen } from '../../src/screens/support/manage/PriceListScreen';
import { SettingsScreen } from '../../src/screens/support/manage/SettingsScreen';
import { TeamInvitationScreen } from '../../src/screens/support/manage/TeamInvitationScreen';
import { TeamMemberScreen } from '../../src/screens/support/manage/TeamMemberScreen';
import { ManageScreen } from '../../src/screens/support/ManageScreen';
import { parseCents } from '../../src/utils/amounts';
import { fillField, pressControl } from '../support/interactions';
import { buildPage, buildRecord } from '../support/records';
import { renderScreen } from '../support/renderScreen';

function renderAsSupport(ScreenComponent, responses, params) {
  return renderScreen(ScreenComponent, { user: { role: 'support' }, responses, params });
}

async function waitForCall(api, operationId, index = 0) {
  await waitFor(() => expect(api.listCalls(operationId).length).toBeGreaterThan(index));
  return api.listCalls(operationId)[index];
}

const emptySettings = buildRecord('OperatorSettingsResponse', {
  calloutVatRate: 21,
  serviceAreaLat: 36.6,
  serviceAreaLng: -4.6,
  serviceAreaRadiusKm: 100,
  missingFields: ['taxId', 'calloutCents', 'iban'],
});

describe('parseCents', () => {
  it.each([
    ['19,99', 1999],
    ['19.99', 1999],
    [' 35 ', 3500],
    ['€ 0,5', 50],
    ['1.234,50', 123450],
    ['1,234.50', 123450],
    ['1.234', null],
    ['-5', null],
    [',', null],
  ])('parses %p as %p', (text, expectedCents) => {
    expect(parseCents(text)).toBe(expectedCents);
  });
});

describe('Manage and Settings', () => {
  it('names the missing settings and opens their form', async () => {
    const { navigations } = await renderAsSupport(ManageScreen, {
      get_operator_settings: emptySettings,
    });

    await pressControl('Still missing: Tax ID (NIF), IBAN.');

    expect(navigations).toMatchObject([{ name: 'Settings' }]);
  });

  it('saves a partly filled form', async () => {
    const { api } = await renderAsSupport(SettingsScreen, {
      get_operator_settings: emptySettings,
      update_operator_settings: emptySettings,
    });
    await fillField('Company name', 'Sol y Mar');
    await fillField('Longitude of the centre', '-4,9');

    await pressControl('Save');

    await screen.findByText('Saved');
    const { body } = await waitForCall(api, 'update_operator_settings');
    expect(body).toMatchObject({ companyName: 'Sol y Mar', iban: null, serviceAreaLng: -4.9 });
  });

  it("shows the server's refusal beside the field", async () => {
    await renderAsSupport(SettingsScreen, {
      get_operator_settings: emptySettings,
      update_operator_settings: failWith(422, 'invalid_input', {
        creditorId: 'invalid_creditor_id',
      }),
    });
    await fillField('SEPA creditor identifier', 'ES00');

    await pressControl('Save');

    expect(await screen.findByText(/This identifier is not valid/)).toBeOnTheScreen();
  });

  it('refuses a call-out fee of zero', async () => {
    await renderAsSupport(CalloutFeeScreen, { get_operator_settings: emptySettings });
    await fillField('Price, VAT included', '0');

    await pressControl('Save');

    expect(await screen.findByText('Enter €0.01 or more.')).toBeOnTheScreen();
  });
});

describe('Team', () => {
  const member = buildRecord('TeamMemberResponse', {
    role: 'crew',
    name: 'Mateo Ruiz',
    status: 'active',
    professional: { vetted: true },
    openVisitCount: 3,
    allowedActions: ['deactivate'],
  });
  const memberParams = { userId: member.id };

  it('invites a crew member with their kinds of work', async () => {
    const { api } = await renderAsSupport(TeamInvitationScreen, { invite_team_member: member });
    await fillField('Name', 'Lucía Gómez');
    await fillField('Email', 'lucia@example.com');
    await pressControl('Garden', 'checkbox');

    await pressControl('Send the invitation');

    await screen.findByText('Invitation sent');
    const { body } = await waitForCall(api, 'invite_team_member');
    expect(body).toMatchObject({ role: 'crew', categories: ['garden'], vetted: false });
  });

  it('deactivates only after saying how many visits return to the queue', async () => {
    const responses = { get_team_member: member, deactivate_team_member: member };
    const { api } = await renderAsSupport(TeamMemberScreen, responses, memberParams);
    await pressControl('Deactivate');
    await screen.findByText(/3 visits return to the queue/);
    expect(api.listCalls('deactivate_team_member')).toEqual([]);

    await pressControl('Deactivate the account');

    expect(await screen.findByText('Account deactivated')).toBeOnTheScreen();
  });

  it('withdraws the vetted status after a confirmation', async () => {
    const responses = { get_team_member: member, update_team_member: member };
    const { api } = await renderAsSupport(TeamMemberScreen, responses, memberParams);
    fireEvent(await screen.findByRole('switch', { name: 'Vetted' }), 'valueChange', false);

    await pressControl('Mark as not vetted');

    expect((await waitForCall(api, 'update_team_member')).body).toEqual({ vetted: false });
  });
});

describe('Price list', () => {
  const item = buildRecord('PriceItemResponse', {
    code: 'P1',
    label: 'Pump',
    labels: { es: 'Bomba', de: 'Pumpe' },
    unitCents: 4000,
    vatRate: 21,
    active: true,
  });
  const file = { uri: 'data:text/csv,code', name: 'tarifas.csv', mime: 'text/csv', size: 4 };

  async function chooseImportFile(preview, chosenFile = file) {
    const { api, fakes } = await renderAsSupport(PriceImportScreen, {
      import_price_items: buildRecord('PriceImportResponse', preview),
    });
    fakes.documents.selection = chosenFile;
    await pressControl('Choose a file');
    return api;
  }

  it('saves a price typed with a decimal comma and drops an emptied translation', async () => {
    const responses = { get_price_item: item, update_price_item: item };
    const { api } = await renderAsSupport(PriceItemFormScreen, responses, { itemId: item.id });
    await fillField('Price, VAT included', '42,5');
    await fillField('Deutsch', ' ');

    await pressControl('Save');

    await screen.findByText('Saved');
    const { body } = await waitForCall(api, 'update_price_item');
    expect([body.unitCents, body.labels]).toEqual([4250, { es: 'Bomba' }]);
  });

  it('shares the export', async () => {
    const { fakes } = await renderAsSupport(PriceListScreen, {
      list_price_items: buildPage('PriceItemResponse', [item]),
    });

    await pressControl('Export CSV');

    await waitFor(() =>
      expect(fakes.documents.sharedUris).toEqual(['http://api.test/price-items/export']),
    );
  });

  it('previews an import before applying it', async () => {
    const changes = [{ field: 'unitCents', before: 4000, after: 4200 }];
    const api = await chooseImportFile({ updatedCount: 1, items: [{ changes }] });
    await screen.findByText('Price: €40.00 → €42.00');

    await pressControl('Apply 1 change');

    await screen.findByText('The price list is updated');
    const dryRuns = api.listCalls('import_price_items').map(({ params }) => params.dryRun);
    expect(dryRuns).toEqual([true, false]);
  });

  it("lists a file's problems by row and offers no Apply", async () => {
    await chooseImportFile({ problems: [{ row: 7, message: 'The price is not in euros.' }] });

    expect(await screen.findByText('Row 7')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Apply/ })).toBeNull();
  });

  it('names the limit of an oversized file without uploading it', async () => {
    const api = await chooseImportFile({}, { ...file, size: 6_000_000 });

    expect(await screen.findByText(/The limit is 5 MB/)).toBeOnTheScreen();
    expect(api.listCalls('import_price_items')).toEqual([]);
  });
});

describe('Change log', () => {
  it('shows who changed a value, and from what', async () => {
    const changes = [{ field: 'vetted', before: false, after: true }];
    await renderAsSupport(AuditLogScreen, {
      list_audit_entries: buildPage('AuditEntryResponse', [{ actorName: 'Inés', changes }]),
    });

    expect(await screen.findByText('Vetted: No → Yes')).toBeOnTheScreen();
    expect(screen.getByText(/^Inés · 11 Jan 2027, 10:00/)).toBeOnTheScreen();
  });
});
