import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import { camera, photoLibrary } from './camera';
import { DatePicker } from './DatePicker';
import { documents } from './documents';
import { fileSystem } from './fileSystem';
import { imageCache } from './imageCache';
import { location } from './location';
import { chooseMapView } from './MapView';
import { network } from './network';
import { realtimeDependencies } from './realtime';
import { secureStore } from './secureStore';
import { system } from './system';

/** The app's dependencies on a phone. `dev/fakes` has a fake for each. */
export function createDeviceDependencies({ apiUrl }) {
  return {
    apiUrl,
    appVersion: Constants.expoConfig.version,
    createId: randomUUID,
    storage: AsyncStorage,
    secureStore,
    fileSystem,
    imageCache,
    network,
    camera,
    photoLibrary,
    documents,
    location,
    system,
    DatePicker,
    MapView: chooseMapView(),
    ...realtimeDependencies,
  };
}
