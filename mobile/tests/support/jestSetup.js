import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

for (const [name, value] of Object.entries(globalThis.nodeNetworking)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

configure({ asyncUtilTimeout: 10_000 });

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  __esModule: true,
  useReducedMotion: () => true,
}));
jest.mock('expo-font', () => ({ useFonts: () => [true], isLoaded: () => true }));
jest.mock('expo-linking', () => ({ createURL: (path) => `jacaranda:/${path}` }));

// Queries, the write queue and sockets update the app on their own schedule, outside act().
// React Navigation's stack still imports InteractionManager.
const IGNORED_LOG_PATTERN = /not wrapped in act|not configured to support act|InteractionManager/;
for (const level of ['warn', 'error']) {
  const writeLog = console[level];
  console[level] = (message, ...details) => {
    if (!IGNORED_LOG_PATTERN.test(message)) writeLog(message, ...details);
  };
}
