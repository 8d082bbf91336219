import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

import { AuthNavigator } from './AuthNavigator';
import { CrewNavigator } from './CrewNavigator';
import { buildLinking } from './linking';
import { OwnerNavigator } from './OwnerNavigator';
import { RealtimeProvider } from './RealtimeProvider';
import { SupportNavigator } from './SupportNavigator';
import { OverlayProvider } from '../components/overlays/OverlayProvider';
import { useSession } from '../context/SessionContext';
import { useTheme } from '../context/ThemeContext';
import { useCurrentUserSync } from '../queries/auth';

const NAVIGATORS = { owner: OwnerNavigator, crew: CrewNavigator, support: SupportNavigator };

function SignedInNavigator({ role }) {
  useCurrentUserSync();
  const Navigator = NAVIGATORS[role];
  return (
    <RealtimeProvider>
      <Navigator />
    </RealtimeProvider>
  );
}

export function RootNavigator({ onReady }) {
  const { user } = useSession();
  const { colors, scheme } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      ...DefaultTheme.colors,
      background: colors.background,
      card: colors.surface,
      border: colors.outline,
    },
  };
  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={user && buildLinking(user.role)}
      onReady={onReady}
    >
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <OverlayProvider>
        {user ? <SignedInNavigator role={user.role} /> : <AuthNavigator />}
      </OverlayProvider>
    </NavigationContainer>
  );
}
