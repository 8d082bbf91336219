import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '../components/common/ErrorBoundary';
import { DataProvider } from '../context/DataContext';
import { DependenciesContext } from '../context/DependenciesContext';
import { LocaleProvider } from '../context/LocaleContext';
import { SessionProvider } from '../context/SessionContext';
import { ThemeProvider } from '../context/ThemeContext';

/** `onCrash` is called when `children` throw while they render. */
export function AppProviders({ dependencies, onCrash, children }) {
  return (
    <DependenciesContext value={dependencies}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider>
              <SessionProvider>
                <LocaleProvider>
                  <DataProvider>
                    <ErrorBoundary onError={onCrash}>{children}</ErrorBoundary>
                  </DataProvider>
                </LocaleProvider>
              </SessionProvider>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DependenciesContext>
  );
}
