const { test } = require('../browser/fixtures');

function buildStatement(entries) {
  const rows = entries.map(
    ([amount, indicator, remittance]) =>
      `<Ntry><Amt Ccy="EUR">${amount}</Amt><CdtDbtInd>${indicator}</CdtDbtInd><Sts>BOOK</Sts>
       <BookgDt><Dt>${new Date().toISOString().slice(0, 10)}</Dt></BookgDt>
       <AddtlNtryInf>${remittance}</AddtlNtryInf></Ntry>`,
  );
  return `<Document><BkToCstmrStmt><Stmt>${rows.join('')}</Stmt></BkToCstmrStmt></Document>`;
}

test("an owner's billing", async ({ app, server }) => {
  await app.openApp(await server.signIn('karin'));
  await app.pressControl('Billing');
  await app.captureScreen('billing-invoices');
  await app.pressControl('Transactions', 'radio');
  await app.captureScreen('billing-transactions');
  await app.pressControl('Methods', 'radio');
  await app.captureScreen('billing-methods');
  await app.pressControl('SE ••••');
  await app.captureScreen('billing-method-sheet');
  await app.pressControl('Close');
  await app.pressControl('Invoices', 'radio');
  await app.pressControl('Payment failed');
  await app.captureScreen('billing-invoice-failed');
  await app.scrollDown(900);
  await app.captureScreen('billing-invoice-transfer');
  await app.pressControl('Retry');
  await app.captureScreen('billing-pay');
  await app.pressControl(/Pay .* now/);
  await app.expectText('Paid in full');
  await app.captureScreen('billing-payment-confirmation');
});

test("a new owner's billing", async ({ app, server }) => {
  await app.openApp(await server.createOwner());
  await app.pressControl('Account', 'tab');
  await app.pressControl('Invoices and payments');
  await app.captureScreen('billing-invoices-empty');
  await app.pressControl('Methods', 'radio');
  await app.captureScreen('billing-methods-empty');
  await app.pressControl('Add a direct debit');
  await app.fillField('IBAN', 'SE45 5000 0000 0583 9825 7466');
  await app.captureScreen('billing-mandate');
  await app.pressControl('Choose a country');
  await app.captureScreen('billing-mandate-country');
  await app.pressControl('Sweden', 'radio');
  await app.scrollDown(900);
  await app.captureScreen('billing-mandate-terms');
});

test("support's billing", async ({ app, server, page }) => {
  const agent = await server.signIn('ines');
  await app.openApp(agent);
  await app.pressControl('Manage', 'tab');
  await app.pressControl('Payments and refunds');
  await app.captureScreen('billing-support');
  await app.pressControl('Invoice register');
  await app.captureScreen('billing-register');
  await app.pressControl('Close');

  await app.pressControl('Oliver Bennett');
  await app.captureScreen('billing-support-invoice');
  await app.pressControl('Record a transfer');
  await app.captureScreen('billing-record-transfer');
  await app.pressControl(/ received/);
  await app.pressControl('Record a return');
  await app.captureScreen('billing-record-return');
  await app.pressControl('Close');
  await app.pressControl('Refund or correct');
  await app.fillField('Amount in euros, with VAT', '35');
  await app.fillField('Reason', 'Call-out fee waived');
  await app.captureScreen('billing-credit-note-form');
  await app.pressControl('Credit €35.00');
  await app.pressControl('Issue the credit note');
  await app.expectText('to be refunded');
  await app.captureScreen('billing-credit-note');
  await app.pressControl('Back');
  await app.pressControl('Back');

  await app.pressControl('to send to the bank');
  await app.captureScreen('billing-debits');
  await app.pressControl('Create a batch');
  await app.pressControl('Create the file');
  await app.expectText('Give this file');
  await app.captureScreen('billing-batch');
  await app.pressControl('upload its result file');
  await app.captureScreen('billing-bank-files-empty');

  const { items } = await agent.get('/invoices?unsettled=true');
  const { number } = items.find(({ paymentState }) => paymentState === 'due');
  const statement = buildStatement([
    ['50.00', 'CRDT', `Transferencia O. Bennett ${number}`],
    ['640.00', 'DBIT', 'Alquiler nave enero'],
  ]);
  const fileChooser = page.waitForEvent('filechooser');
  await app.pressControl('Upload a bank file');
  const file = { name: 'extracto.xml', mimeType: 'text/xml', buffer: Buffer.from(statement) };
  await (await fileChooser).setFiles(file);
  await app.expectText('rows to check');
  await app.captureScreen('billing-bank-file');
  await app.pressControl('Back');
  await app.captureScreen('billing-bank-files');
  await app.pressControl('Back');
  await app.pressControl('Back');
  await app.pressControl('Batches', 'radio');
  await app.captureScreen('billing-batches');
});
