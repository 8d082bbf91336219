import AsyncStorage from '@react-native-async-storage/async-storage';
import { getDocumentAsync } from 'expo-document-picker';
import { useSyncExternalStore } from 'react';

import { createFakeDependencies } from './fakes';
import { createStore } from '../src/utils/store';

// The screenshots show each screen in another language without leaving it.
const previewLanguage = createStore(null);

function useLanguages(accountLanguage) {
  const forcedLanguage = useSyncExternalStore(previewLanguage.subscribe, previewLanguage.getState);
  return [forcedLanguage, accountLanguage, navigator.language.split('-')[0]];
}

function subscribeToNetwork(listener) {
  const notifyListener = () => listener(navigator.onLine);
  const eventNames = ['online', 'offline'];
  eventNames.forEach((name) => window.addEventListener(name, notifyListener));
  return () => eventNames.forEach((name) => window.removeEventListener(name, notifyListener));
}

const documents = {
  async pickDocument(mimeTypes = ['*/*']) {
    const { assets } = await getDocumentAsync({ type: mimeTypes });
    return assets && { ...assets[0], mime: assets[0].mimeType };
  },
  async downloadFile({ uri, headers }) {
    return URL.createObjectURL(await (await fetch(uri, { headers })).blob());
  },
  printHtmlToPdf: async (html) => URL.createObjectURL(new Blob([html], { type: 'text/html' })),
  shareFile: async (uri) => window.open(uri),
};

async function openBrowserSession(url) {
  const popup = window.open(url);
  while (!popup.closed) await new Promise((resolve) => setTimeout(resolve, 300));
  return { type: 'dismiss' };
}

/** The fakes, with the browser's own storage, network state and file dialogs. */
export function createBrowserDependencies(defaultApiPort) {
  const apiPort = new URLSearchParams(window.location.search).get('apiPort') ?? defaultApiPort;
  const fakes = createFakeDependencies({ apiUrl: `http://${window.location.hostname}:${apiPort}` });
  const dependencies = {
    ...fakes,
    storage: AsyncStorage,
    secureStore: AsyncStorage,
    network: { subscribe: subscribeToNetwork },
    documents,
    system: {
      ...fakes.system,
      useLanguages,
      openBrowserSession,
    },
  };
  // For the console and Playwright, for example `fakes.camera.isPermitted = false`.
  window.fakes = dependencies;
  window.setPreviewLanguage = previewLanguage.setState;
  return dependencies;
}
