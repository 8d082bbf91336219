import { screen, waitFor } from '@testing-library/react-native';

import { failWith } from '../../dev/fakes/api';
import { ProfessionalDetailScreen } from '../../src/screens/owner/professionals/ProfessionalDetailScreen';
import { ProfessionalsScreen } from '../../src/screens/owner/professionals/ProfessionalsScreen';
import { AccountDeletionConfirmationScreen } from '../../src/screens/shared/account/AccountDeletionScreens';
import { DataExportScreen } from '../../src/screens/shared/account/DataExportScreen';
import { EmailConfirmationScreen } from '../../src/screens/shared/account/EmailScreens';
import { PasswordChangeScreen } from '../../src/screens/shared/account/PasswordChangeScreen';
import { BillingDetailsScreen } from '../../src/screens/shared/account/ProfileScreens';
import { AccountScreen } from '../../src/screens/shared/AccountScreen';
import { fillField, pressControl } from '../support/interactions';
import { buildPage, buildRecord } from '../support/records';
import { renderScreen } from '../support/renderScreen';

describe('Account', () => {
  it.each([
    ['owner', 1],
    ['crew', 0],
    ['support', 0],
  ])('gives a user with role=%s %i links to billing', async (role, expectedCount) => {
    await renderScreen(AccountScreen, { user: { role } });

    await screen.findByText('Delete account');

    expect(screen.queryAllByText('Invoices and payments')).toHaveLength(expectedCount);
  });

  it('switches to the saved language', async () => {
    const { api, user } = await renderScreen(AccountScreen);
    api.responses.update_profile = ({ body }) => ({ ...user, ...body });
    await pressControl(/Language/);

    await pressControl(/Svenska/, 'radio');

    expect(await screen.findByText('Logga ut')).toBeOnTheScreen();
  });

  it('stores the chosen theme on the phone', async () => {
    const { fakes } = await renderScreen(AccountScreen);
    await pressControl(/Appearance/);

    await pressControl(/Dark/, 'radio');

    await waitFor(() => expect([...fakes.storage.entries.values()]).toContain('dark'));
  });

  it('shows why a tax ID was refused, and keeps it', async () => {
    await renderScreen(BillingDetailsScreen, {
      responses: { update_profile: failWith(422, 'invalid_input', { taxId: 'invalid_tax_id' }) },
    });
    await fillField('Tax ID', 'X1234567A');

    await pressControl('Save');

    expect(await screen.findByText(/tax ID is not valid/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('X1234567A')).toBeOnTheScreen();
  });

  it('shows a wrong current password beside its field', async () => {
    const failure = failWith(422, 'wrong_password', { currentPassword: 'wrong_password' });
    await renderScreen(PasswordChangeScreen, { responses: { change_password: failure } });
    await fillField('Current password', 'guess');
    await fillField('New password', 'battery staple');

    await pressControl('Save');

    expect(await screen.findByText('That is not your password.')).toBeOnTheScreen();
  });

  it('confirms a pending address with its code', async () => {
    const { api, user } = await renderScreen(EmailConfirmationScreen, {
      user: { pendingEmail: 'new@example.com' },
    });
    api.responses.confirm_email = { ...user, pendingEmail: null };
    await screen.findByText(/new@example.com/);
    await fillField('Six-digit code', '123456');

    await pressControl('Confirm this address');

    expect(await screen.findByText('Your email address is confirmed.')).toBeOnTheScreen();
  });
});

describe('Data rights', () => {
  it('says that a requested export is being prepared', async () => {
    const pendingExport = buildRecord('DataExportResponse', { status: 'pending' });
    const { api } = await renderScreen(DataExportScreen, {
      responses: { list_exports: buildPage('DataExportResponse'), request_export: pendingExport },
    });
    await screen.findByText('Your data is yours');
    api.responses.list_exports = buildPage('DataExportResponse', [pendingExport]);

    await pressControl('Prepare my export');

    expect(await screen.findByText('We are preparing it')).toBeOnTheScreen();
  });

  it('downloads the archive of a ready export', async () => {
    const archiveKey = '01a303c1-3f7c-70c2-86b9-fde5cf1063c2';
    const { fakes } = await renderScreen(DataExportScreen, {
      responses: {
        list_exports: buildPage('DataExportResponse', [{ status: 'ready', archiveKey }]),
      },
    });

    await pressControl(/One ZIP file/);

    const expectedUri = `http://api.test/files/${archiveKey}`;
    await waitFor(() => expect(fakes.documents.sharedUris).toEqual([expectedUri]));
  });

  it('sends no deletion without the typed word', async () => {
    const { api } = await renderScreen(AccountDeletionConfirmationScreen);
    await fillField('Type DELETE to confirm', 'yes');
    await fillField('Current password', 'correct horse');

    await pressControl('Delete my account');

    expect(await screen.findByText('That is not the word DELETE.')).toBeOnTheScreen();
    expect(api.listCalls('delete_account')).toEqual([]);
  });
});

describe('Professionals', () => {
  it('lists the professionals of the chosen category with their rating', async () => {
    const gardener = { name: 'Carmen', rating: 5, ratingCount: 27, categories: ['garden'] };
    await renderScreen(ProfessionalsScreen, {
      responses: {
        list_professionals: ({ params }) =>
          buildPage('ProfessionalResponse', params.category === 'garden' ? [gardener] : []),
      },
    });
    await screen.findByText('Nobody listed yet');

    await pressControl('Garden', 'radio');

    expect(await screen.findByText('★ 5.0 (27) · Garden')).toBeOnTheScreen();
  });

  it('starts a request for the shown professional', async () => {
    const professional = buildRecord('ProfessionalDetailResponse', {
      recentReviews: [{ rating: 4, comment: 'Quick and tidy' }],
    });
    const { navigations } = await renderScreen(ProfessionalDetailScreen, {
      params: { professionalId: professional.id },
      responses: { get_professional: professional },
    });
    await screen.findByText('Quick and tidy');

    await pressControl('Request this professional');

    expect(navigations).toMatchObject([
      { name: 'NewRequest', params: { preferredProId: professional.id } },
    ]);
  });
});
