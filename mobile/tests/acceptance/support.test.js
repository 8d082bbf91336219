import { screen } from '@testing-library/react-native';

import { pressControl } from '../support/interactions';
import { renderApp, server } from '../support/renderApp';

/** An emergency is listed first, whatever else the shared server's queue holds. */
async function createEmergency() {
  const job = await server.createJob('submitted');
  const path = `/requests/${job.request.id}`;
  await job.agent.post(`${path}/triage`, { category: 'pool', urgency: 'emergency' });
  return { ...job, fetchRequest: () => job.owner.get(path) };
}

it('sends a one-line quote in three taps from the queue', async () => {
  const job = await createEmergency();
  await renderApp(job.agent);

  await pressControl(new RegExp(job.description));
  await pressControl(/POOL-PUMP/);
  await pressControl('Send quote');

  await screen.findByText('Quote sent');
  expect((await job.fetchRequest()).quote.totalCents).toBe(7500);
});
