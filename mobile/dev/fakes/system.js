import { createStore } from '../../src/utils/store';

export function createFakeNetwork() {
  const store = createStore(true);
  return { subscribe: store.subscribe, isConnected: store.getState, setConnected: store.setState };
}

/** The default position is 18 m from the seeded Villa Azahar. */
export function createFakeLocation() {
  return {
    isPermitted: true,
    position: { lat: 36.59586, lng: -4.6373, accuracyM: 8, mocked: false },
    async requestPermission() {
      return this.isPermitted;
    },
    async getCurrentPosition() {
      return this.position;
    },
  };
}

/** The picker returns `selection`. Printed HTML and shared files are recorded. */
export function createFakeDocuments() {
  return {
    selection: null,
    printedHtml: [],
    sharedUris: [],
    async pickDocument() {
      return this.selection;
    },
    downloadFile: async ({ uri }) => uri,
    async printHtmlToPdf(html, name) {
      this.printedHtml.push(html);
      return `file:///${name}`;
    },
    async shareFile(uri) {
      this.sharedUris.push(uri);
    },
  };
}

/** Records each call as `[name, ...arguments]` in `calls`. */
export function createFakeSystem() {
  const calls = [];
  const createRecorder =
    (name) =>
    async (...callArguments) => {
      calls.push([name, ...callArguments]);
    };
  return {
    calls,
    useLanguages: (accountLanguage) => [accountLanguage],
    openSettings: createRecorder('openSettings'),
    callPhoneNumber: createRecorder('callPhoneNumber'),
    openInMaps: createRecorder('openInMaps'),
    openBrowserSession: createRecorder('openBrowserSession'),
    playSuccessHaptic: createRecorder('playSuccessHaptic'),
    playErrorHaptic: createRecorder('playErrorHaptic'),
  };
}
