import { registerRootComponent } from 'expo';

import App from './App';
import { createDeviceDependencies } from './src/device';
import { defineBackgroundTasks } from './src/device/realtime';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

const dependencies = createDeviceDependencies({ apiUrl });
defineBackgroundTasks(dependencies);
registerRootComponent(() => <App dependencies={dependencies} />);
