import { screen, waitFor } from '@testing-library/react-native';

import { failWith } from '../../dev/fakes/api';
import { PropertiesScreen } from '../../src/screens/owner/PropertiesScreen';
import { PropertyFormScreen } from '../../src/screens/owner/PropertyFormScreen';
import { fillField, pressControl } from '../support/interactions';
import { buildPage, buildRecord } from '../support/records';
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

describe('Property form', () => {
  async function renderFilledForm(responses) {
    const phone = await renderScreen(PropertyFormScreen, { responses });
    await fillField('Name', 'Casa Almendra');
    await fillField('Address', 'Calle Larga 3, Mijas');
    return phone;
  }

  it('saves the position in a pasted map link', async () => {
    const { api } = await renderFilledForm({ create_property: buildRecord('PropertyResponse') });
    await fillField('Coordinates or map link', 'https://www.google.com/maps/@36.5957,-4.6373,17z');

    await pressControl('Save property');

    await waitFor(() =>
      expect(api.listCalls('create_property')).toMatchObject([
        { body: { lat: 36.5957, lng: -4.6373 } },
      ]),
    );
  });

  it('says why a short map link cannot be used', async () => {
    await renderFilledForm();
    await fillField('Coordinates or map link', 'https://maps.app.goo.gl/abc123');

    await pressControl('Save property');

    expect(await screen.findByText(/This link holds no coordinates/)).toBeOnTheScreen();
  });

  it('gives the reason for a position outside the service area', async () => {
    await renderFilledForm({
      create_property: failWith(422, 'outside_service_area', { lat: 'outside_service_area' }),
    });

    await pressControl('Save property');

    expect(await screen.findByText(/outside the area that we serve/)).toBeOnTheScreen();
  });

  it('says why a property with an open request cannot be deleted', async () => {
    const property = buildRecord('PropertyResponse');
    const responses = {
      get_property: property,
      delete_property: failWith(409, 'property_has_open_request'),
    };
    await renderScreen(PropertyFormScreen, { params: { propertyId: property.id }, responses });
    await pressControl('Delete this property');

    await pressControl('Delete for good');

    expect(await screen.findByText(/This property has an open request/)).toBeOnTheScreen();
  });
});
