import { screen, waitFor } from '@testing-library/react-native';

import { failWith } from '../../dev/fakes/api';
import { BillingScreen } from '../../src/screens/owner/billing/BillingScreen';
import { MandateFormScreen } from '../../src/screens/owner/billing/MandateFormScreen';
import { OwnerInvoiceScreen } from '../../src/screens/owner/billing/OwnerInvoiceScreen';
import { PayInvoiceScreen } from '../../src/screens/owner/billing/PayInvoiceScreen';
import { BankImportsScreen } from '../../src/screens/support/billing/BankImportScreens';
import { CreditNoteFormScreen } from '../../src/screens/support/billing/CreditNoteFormScreen';
import { SepaDebitsScreen } from '../../src/screens/support/billing/SepaDebitsScreen';
import { SupportBillingScreen } from '../../src/screens/support/billing/SupportBillingScreen';
import { SupportInvoiceScreen } from '../../src/screens/support/billing/SupportInvoiceScreen';
import { chooseDate, fillField, pressControl } from '../support/interactions';
import { buildPage, buildRecord } from '../support/records';
import { renderScreen } from '../support/renderScreen';

const SUPPORT_USER = { role: 'support' };
const overview = buildRecord('BillingOverview', { acceptsCards: true, mandateTerms: {} });

function buildInvoice(overrides) {
  const amounts = { totalCents: 11500, payableCents: 11500, creditableCents: 11500 };
  return buildRecord('InvoiceResponse', { number: 'S2027-00001', ...amounts, ...overrides });
}

function renderInvoiceScreen(ScreenComponent, invoice, { responses, user } = {}) {
  return renderScreen(ScreenComponent, {
    user,
    params: { invoiceId: invoice.id },
    responses: { get_invoice: invoice, get_billing_overview: overview, ...responses },
  });
}

async function findCall(api, operationId) {
  await waitFor(() => expect(api.listCalls(operationId)).toHaveLength(1));
  return api.listCalls(operationId)[0];
}

describe('payment methods', () => {
  const methods = buildPage('PaymentMethodResponse', [{ label: 'Visa 4242' }]);

  function renderMethods(responses) {
    return renderScreen(BillingScreen, {
      params: { tab: 'methods' },
      responses: { get_billing_overview: overview, list_payment_methods: methods, ...responses },
    });
  }

  it('offers no card when the server has no gateway', async () => {
    await renderMethods({ get_billing_overview: { ...overview, acceptsCards: false } });

    await screen.findByRole('button', { name: 'Add a direct debit' });

    expect(screen.queryByRole('button', { name: 'Add a card' })).toBeNull();
  });

  it('says that no card was added when the card page is closed early', async () => {
    await renderMethods({
      create_card_setup: buildRecord('CardSetupResponse'),
      complete_card_setup: failWith(409, 'card_setup_incomplete'),
    });

    await pressControl('Add a card');

    expect(await screen.findByText('No card was added')).toBeOnTheScreen();
  });

  it('removes a method after a confirmation', async () => {
    const { api } = await renderMethods({ remove_payment_method: null });
    await pressControl(/Visa 4242/);
    await pressControl('Remove');

    await pressControl('Yes, remove it');

    expect((await findCall(api, 'remove_payment_method')).url).toContain(methods.items[0].id);
  });

  it('shows a refused IBAN beside its field and keeps it', async () => {
    await renderScreen(MandateFormScreen, {
      responses: {
        get_billing_overview: overview,
        list_countries: buildPage('CountryResponse', [{ code: 'SE', name: 'Sweden' }]),
        sign_sepa_mandate: failWith(422, 'invalid_iban', { iban: 'invalid_iban' }),
      },
    });
    for (const label of ['IBAN', 'Street and number', 'Postcode', 'Town']) {
      await fillField(label, 'SE1');
    }
    await pressControl('Choose a country');
    await pressControl('Sweden', 'radio');

    await pressControl('Sign the mandate');

    expect(await screen.findByText(/This IBAN is not valid/)).toBeOnTheScreen();
    expect(screen.getByLabelText('IBAN')).toHaveDisplayValue('SE1');
  });
});

describe("an owner's invoice", () => {
  it('shares its PDF', async () => {
    const invoice = buildInvoice();
    const { fakes } = await renderInvoiceScreen(OwnerInvoiceScreen, invoice);

    await pressControl('Save or share the PDF');

    const expectedUris = [`http://api.test/invoices/${invoice.id}/pdf`];
    await waitFor(() => expect(fakes.documents.sharedUris).toEqual(expectedUris));
  });

  it('shows the IBAN for a transfer in groups of four', async () => {
    const invoice = buildInvoice({ transferDetails: { iban: 'ES9121000418450200051332' } });

    await renderInvoiceScreen(OwnerInvoiceScreen, invoice);

    expect(await screen.findByText('ES91 2100 0418 4502 0005 1332')).toBeOnTheScreen();
  });

  it('cannot be paid with a stopped mandate', async () => {
    const methods = buildPage('PaymentMethodResponse', [{ kind: 'sepa', isDisabled: true }]);

    await renderInvoiceScreen(PayInvoiceScreen, buildInvoice({ allowedActions: ['pay'] }), {
      responses: { list_payment_methods: methods },
    });

    await screen.findByText('Add a payment method first.');
    expect(screen.getByRole('button', { name: 'Pay €115.00 now' })).toBeDisabled();
  });
});

describe('support', () => {
  async function submitCreditNote(amountText) {
    const invoice = buildInvoice();
    const { api } = await renderInvoiceScreen(CreditNoteFormScreen, invoice, {
      user: SUPPORT_USER,
      responses: { issue_credit_note: invoice },
    });
    await fillField('Amount in euros, with VAT', amountText);
    await fillField('Reason', 'Arrived late');
    await pressControl(/^Credit €/);
    return api;
  }

  async function uploadBankFile(size, response) {
    const rendered = await renderScreen(BankImportsScreen, {
      user: SUPPORT_USER,
      responses: { list_bank_imports: buildPage(), import_bank_file: response },
    });
    rendered.fakes.documents.selection = { uri: 'data:,a', name: 'a.xml', mime: 'text/xml', size };
    await pressControl('Upload a bank file');
    return rendered;
  }

  it('issues a credit note for an amount with a decimal comma', async () => {
    const api = await submitCreditNote('19,99');

    await pressControl('Issue the credit note');

    expect((await findCall(api, 'issue_credit_note')).body.amountCents).toBe(1999);
  });

  it('is refused a credit note above the invoice', async () => {
    await submitCreditNote('115.01');

    expect(await screen.findByText('That is more than remains on the invoice.')).toBeOnTheScreen();
  });

  it.each([
    ['record_transfer', 'record_bank_transfer', ['Record a transfer', '€115.00 received']],
    ['pause_plans', 'pause_owner_plans', [/Pause the owner/, 'Pause all plans']],
  ])('performs the allowed action %s', async (action, operationId, controlNames) => {
    const invoice = buildInvoice({ allowedActions: [action], ownerId: buildInvoice().id });
    const { api } = await renderInvoiceScreen(SupportInvoiceScreen, invoice, {
      user: SUPPORT_USER,
      responses: { [operationId]: invoice },
    });

    for (const name of controlNames) await pressControl(name);

    const expectedId = action === 'pause_plans' ? invoice.ownerId : invoice.id;
    expect((await findCall(api, operationId)).url).toContain(expectedId);
  });

  it('records a return with its reason code', async () => {
    const invoice = buildInvoice({ allowedActions: ['record_return'] });
    const { api } = await renderInvoiceScreen(SupportInvoiceScreen, invoice, {
      user: SUPPORT_USER,
      responses: { record_payment_return: invoice },
    });
    await pressControl(/Record a return/);
    await pressControl(/Account closed/, 'radio');

    await pressControl('Mark as returned');

    expect((await findCall(api, 'record_payment_return')).body).toEqual({ reasonCode: 'AC04' });
  });

  it('opens the batch that it has created', async () => {
    const batch = buildRecord('SepaBatchResponse');
    const { navigations } = await renderScreen(SepaDebitsScreen, {
      user: SUPPORT_USER,
      responses: {
        list_due_debits: buildRecord('DueDebitPage', { totalCount: 1, totalCents: 11500 }),
        create_sepa_batch: batch,
      },
    });
    await pressControl('Create a batch of €115.00');

    await pressControl('Create the file');

    await waitFor(() => expect(navigations).toMatchObject([{ params: { batchId: batch.id } }]));
  });

  it('is told why a truncated bank file was refused', async () => {
    await uploadBankFile(1, failWith(422, 'bank_file_unreadable'));

    expect(await screen.findByText(/incomplete or is not XML/)).toBeOnTheScreen();
  });

  it('is told the limit of a bank file without uploading it', async () => {
    const { api } = await uploadBankFile(6 * 1024 * 1024);

    await screen.findByText(/over 5 MB/);

    expect(api.listCalls('import_bank_file')).toEqual([]);
  });

  it('exports the register for the chosen period', async () => {
    const { fakes } = await renderScreen(SupportBillingScreen, { user: SUPPORT_USER });
    await pressControl(/Invoice register/);
    await chooseDate('From', '2026-10-01');
    await chooseDate('To', '2026-12-31');

    await pressControl('Export as CSV');

    const expectedUri = 'http://api.test/invoice-register?startDate=2026-10-01&endDate=2026-12-31';
    await waitFor(() => expect(fakes.documents.sharedUris).toEqual([expectedUri]));
  });
});
