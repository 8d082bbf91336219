import { screen } from '@testing-library/react-native';

import { fillField, pressControl } from '../support/interactions';
import { renderApp, server } from '../support/renderApp';

/** `card` is a test card of the dev gateway's page. */
function submitCardPage(url, card) {
  return fetch(url, { method: 'POST', body: new URLSearchParams({ card }) });
}

async function addCardThroughApi(owner, card) {
  const setup = await owner.post('/payment-methods/card-setups');
  await submitCardPage(setup.url, card);
  await owner.post(`/payment-methods/card-setups/${setup.id}/complete`);
}

async function openPaymentMethods() {
  await pressControl(/Billing/);
  await pressControl('Methods', 'radio');
}

async function approveFromHome() {
  await pressControl('Back');
  await pressControl(/Work to approve/);
  await pressControl('Approve and pay €115.00');
  await pressControl(/Invoice S\d{4}/);
}

async function listLogEntryTitles({ owner, property }) {
  const { items } = await owner.get(`/properties/${property.id}/log-entries`);
  return items.map(({ title }) => title);
}

it('acceptance check 9: approval logs the work and charges the default card', async () => {
  const job = await server.createJob('finished');
  const fakes = await renderApp(job.owner);
  fakes.system.openBrowserSession = (url) => submitCardPage(url, 'visa');
  await openPaymentMethods();
  await pressControl('Add a card');
  await screen.findByText('Default');

  await approveFromHome();

  expect(await screen.findByText('Paid in full')).toBeOnTheScreen();
  expect((await job.owner.get('/transactions')).items).toMatchObject([
    { methodLabel: 'Visa •••• 4242', amountCents: 11500, status: 'succeeded' },
  ]);
  expect(await listLogEntryTitles(job)).toEqual([job.description]);
});

it('acceptance check 9: approval logs the work and debits the default mandate', async () => {
  const job = await server.createJob('finished');
  await renderApp(job.owner);
  await openPaymentMethods();
  await pressControl('Add a direct debit');
  await fillField('IBAN', 'se45 5000 0000 0583 9825 7466');
  await fillField('Street and number', 'Storgatan 14');
  await fillField('Postcode', '211 42');
  await fillField('Town', 'Malmö');
  await pressControl('Choose a country');
  await pressControl('Sweden', 'radio');
  await pressControl('Sign the mandate');
  await screen.findByText('Default');

  await approveFromHome();
  await screen.findByText(/We will collect €115.00 from your account/);
  const batch = await job.agent.post('/sepa-batches');
  await job.agent.post(`/sepa-batches/${batch.id}/collect`);

  expect(await screen.findByText('Paid in full')).toBeOnTheScreen();
  expect(await listLogEntryTitles(job)).toEqual([job.description]);
});

it('pays a declined charge with another card', async () => {
  const owner = await server.createOwner();
  await addCardThroughApi(owner, 'declining');
  await addCardThroughApi(owner, 'mastercard');
  await server.createJob('approved', { owner });
  await renderApp(owner);
  await pressControl(/Billing/);
  await pressControl(/Payment failed/);

  await pressControl('Retry, €115.00 to pay');
  await pressControl(/Mastercard/, 'radio');
  await pressControl('Pay €115.00 now');

  expect(await screen.findByText('Paid in full')).toBeOnTheScreen();
  expect((await owner.get('/transactions')).items).toMatchObject([
    { methodLabel: 'Mastercard •••• 4444', status: 'succeeded' },
    { methodLabel: 'Visa •••• 0002', status: 'failed' },
  ]);
});
