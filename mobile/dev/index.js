// The dev entry: real adapters on a phone, and fakes for the native-only ones in the browser.
import { registerRootComponent } from 'expo';
import { NativeModules, Platform } from 'react-native';

import App from '../App';
import { createBrowserDependencies } from './browserDependencies';
import { TestLoginPicker } from './TestLoginPicker';

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? '8000';

function createPhoneDependencies() {
  // Loaded here so that the browser never evaluates the native modules.
  const { createDeviceDependencies } = require('../src/device');
  const { defineBackgroundTasks } = require('../src/device/realtime');
  // The server runs on the machine that served this bundle. `expoConfig.hostUri` names it in Expo Go
  // only: a debug build reads its embedded config, which has none.
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  const { hostname } = new URL(scriptURL);
  const phoneDependencies = createDeviceDependencies({ apiUrl: `http://${hostname}:${API_PORT}` });
  defineBackgroundTasks(phoneDependencies);
  return phoneDependencies;
}

const dependencies = {
  SignInAccessory: TestLoginPicker,
  ...(Platform.OS === 'web' ? createBrowserDependencies(API_PORT) : createPhoneDependencies()),
};
registerRootComponent(() => <App dependencies={dependencies} />);
