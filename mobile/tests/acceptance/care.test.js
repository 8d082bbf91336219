import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { fillField, pressControl, takePhoto } from '../support/interactions';
import { renderApp, server } from '../support/renderApp';

async function createStartedPoolJob() {
  return server.createJob('started', { crew: await server.createCrew() });
}

it('orders a home check from Home without a photo', async () => {
  const owner = await server.createOwner();
  await server.createProperty(owner);
  await renderApp(owner);

  await pressControl('Check my home · €65');
  await pressControl('Order, €65.00 to pay');

  await waitFor(async () =>
    expect((await owner.get('/requests')).items).toMatchObject([
      { category: 'inspection', status: 'accepted', photoKeys: [] },
    ]),
  );
});

it('sends a checklist answer, a reading and a finding that were made offline', async () => {
  const { owner, crew, visit, property } = await createStartedPoolJob();
  const fakes = await renderApp(crew);
  const jobCard = await screen.findByRole('button', { name: new RegExp(property.name) });
  await waitFor(async () =>
    expect(await fakes.storage.getItem(`readCache:${crew.user.id}`)).toContain('Baskets emptied'),
  );
  act(() => fakes.network.setConnected(false));

  fireEvent.press(jobCard);
  await pressControl(/^Checklist/);
  fireEvent.press(within(await screen.findByLabelText('Baskets emptied')).getByText('OK'));
  await screen.findByRole('heading', { name: '1 of 6 done' });
  await pressControl('Done');
  await pressControl(/^pH/);
  await fillField('pH value', '7,4');
  await pressControl('Save');
  await pressControl('Flag a problem');
  await pressControl('Add a photo');
  await takePhoto();
  await fillField('What is wrong, and where?', 'The ladder is loose');
  await pressControl('Tell the owner');
  await screen.findAllByText(/3 items waiting to send/);
  act(() => fakes.network.setConnected(true));

  await waitFor(async () => {
    const { checklist, readings, findings } = await owner.get(`/visit-reports/${visit.id}`);
    expect(checklist.filter(({ result }) => result)).toMatchObject([{ item: 'baskets' }]);
    expect(readings[0].recorded).toMatchObject({ kind: 'ph', value: 7.4 });
    expect(findings).toMatchObject([{ note: 'The ladder is loose' }]);
  });
});

it('turns a finding into a request with one tap', async () => {
  const { owner, crew, visit, description } = await createStartedPoolJob();
  const finding = { note: 'The ladder is loose', photoKeys: [await crew.uploadPhoto()] };
  await crew.post(`/visits/${visit.id}/findings`, finding);
  await renderApp(owner);
  await pressControl(new RegExp(description));

  await pressControl('Ask for a quote');

  await screen.findByRole('button', { name: 'Open the request' });
  const [request] = (await owner.get('/requests')).items;
  expect(request).toMatchObject({ description: finding.note, photoKeys: finding.photoKeys });
});
