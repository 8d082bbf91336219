import { screen } from '@testing-library/react-native';

import { SearchInput } from '../../src/components/forms/SearchInput';
import { HomeScreen } from '../../src/screens/owner/HomeScreen';
import { RequestsScreen } from '../../src/screens/owner/RequestsScreen';
import { fillField } from '../support/interactions';
import { buildPage, buildRecord } from '../support/records';
import { renderScreen } from '../support/renderScreen';

describe('rendering cost', () => {
  it('paints Home from one call', async () => {
    const home = buildRecord('HomeResponse', {
      properties: [{}],
      actions: [{ totalCents: 11500 }],
    });

    await renderScreen(HomeScreen, { responses: { get_home: home } });

    expect(await screen.findByText('Quote ready · €115.00')).toBeOnTheScreen();
  });

  it('mounts only the first rows of a list of 2,000', async () => {
    const page = buildPage('RequestSummary', Array(2000).fill({ description: 'Leak' }));

    await renderScreen(RequestsScreen, { responses: { list_requests: page } });

    expect((await screen.findAllByText('Leak')).length).toBeLessThanOrEqual(20);
  });

  it('does not re-render the screen while the user types a search', async () => {
    const SearchScreen = jest.fn(() => <SearchInput placeholder="Search" onSearch={() => {}} />);
    await renderScreen(SearchScreen);
    SearchScreen.mockClear();

    await fillField('Search', 'pump');

    expect(SearchScreen).not.toHaveBeenCalled();
  });
});
