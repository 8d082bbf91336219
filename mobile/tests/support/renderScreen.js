import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { buildRecord } from './records';
import { createFakeDependencies } from '../../dev/fakes';
import { createFakeApi } from '../../dev/fakes/api';
import { OverlayProvider } from '../../src/components/overlays/OverlayProvider';
import { AppProviders } from '../../src/navigation/AppProviders';
import { saveSession } from '../../src/services/sessionStorage';

const Stack = createStackNavigator();
const fakeApis = [];

afterEach(() => {
  expect(fakeApis.splice(0).flatMap((api) => api.violations)).toEqual([]);
});

/** A phone with the fake API. `user` overrides the signed-in owner, or is null for nobody. */
export async function createFakePhone({ responses, user = {} } = {}) {
  const api = createFakeApi(responses);
  fakeApis.push(api);
  const fakes = createFakeDependencies({
    apiUrl: 'http://api.test',
    httpOptions: { adapter: api.adapter },
  });
  const profile =
    user && buildRecord('UserResponse', { role: 'owner', name: 'Karin Lindqvist', ...user });
  if (profile) await saveSession(fakes, { token: 'test-token', user: profile });
  return { api, fakes, user: profile };
}

/**
 * Renders one screen inside the app's providers, and returns `{api, fakes, user, navigations}`.
 * `navigations` records each `{type, name, params}` that leaves the screen. Pass the `phone` of an
 * earlier render to restart with its storage.
 */
export async function renderScreen(ScreenComponent, { params, phone, ...phoneOptions } = {}) {
  const { api, fakes, user } = phone ?? (await createFakePhone(phoneOptions));
  const navigations = [];
  render(
    <AppProviders dependencies={fakes}>
      <NavigationContainer
        onUnhandledAction={({ type, payload }) => navigations.push({ type, ...payload })}
      >
        <View testID="ready" />
        <OverlayProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen
              name="ScreenUnderTest"
              component={ScreenComponent}
              initialParams={params}
            />
          </Stack.Navigator>
        </OverlayProvider>
      </NavigationContainer>
    </AppProviders>,
  );
  await screen.findByTestId('ready');
  return { api, fakes, user, navigations };
}
