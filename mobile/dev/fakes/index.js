import { createFakeCamera, createFakePhotoLibrary } from './camera';
import { FakeDatePicker } from './FakeDatePicker';
import { createFakeRealtimeDependencies } from './realtime';
import { createFakeFileSystem, createFakeStorage } from './storage';
import {
  createFakeDocuments,
  createFakeLocation,
  createFakeNetwork,
  createFakeSystem,
} from './system';
import { KeylessMap } from '../../src/components/illustrations/KeylessMap';

function createRandomId() {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );
}

/** An in-memory phone. Rendering the app again with the same fakes is a restart. */
export function createFakeDependencies({ apiUrl, httpOptions }) {
  const prefetchedUris = [];
  const network = createFakeNetwork();
  return {
    apiUrl,
    httpOptions,
    appVersion: 'dev',
    createId: createRandomId,
    storage: createFakeStorage(),
    secureStore: createFakeStorage(),
    fileSystem: createFakeFileSystem(),
    imageCache: {
      prefetchedUris,
      prefetchImage: async ({ uri }) => prefetchedUris.push(uri),
      clearImages: async () => prefetchedUris.splice(0),
    },
    network,
    camera: createFakeCamera(),
    photoLibrary: createFakePhotoLibrary(),
    documents: createFakeDocuments(),
    location: createFakeLocation(),
    system: createFakeSystem(),
    DatePicker: FakeDatePicker,
    MapView: KeylessMap,
    ...createFakeRealtimeDependencies({ network }),
  };
}
