import { screen } from '@testing-library/react-native';

import { failWith } from '../../dev/fakes/api';
import { PropertiesScreen } from '../../src/screens/owner/PropertiesScreen';
import { pressControl } from '../support/interactions';
import { buildPage } from '../support/records';
import { renderScreen } from '../support/renderScreen';

describe('Properties', () => {
  const page = buildPage('PropertyResponse', [{ name: 'Villa Azahar' }]);

  it("opens a property's vault", async () => {
    const { navigations } = await renderScreen(PropertiesScreen, {
      responses: { list_properties: page },
    });

    await pressControl(/Villa Azahar/);

    expect(navigations).toMatchObject([
      { name: 'Vault', params: { propertyId: page.items[0].id } },
    ]);
  });

  it('loads the list on Retry after a server error', async () => {
    const { api } = await renderScreen(PropertiesScreen, {
      responses: { list_properties: failWith(503, 'unavailable') },
    });
    await screen.findByText('That did not load');
    api.responses.list_properties = page;

    await pressControl('Retry');

    expect(await screen.findByText('Villa Azahar')).toBeOnTheScreen();
  });
});
