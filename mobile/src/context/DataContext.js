import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, useContext, useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useDependencies } from './DependenciesContext';
import { useSession } from './SessionContext';
import { createDraftStorage } from '../offline/drafts';
import { createReadCache } from '../offline/readCache';
import { createWriteQueue } from '../offline/writeQueue';
import { createApiClient } from '../services/apiClient';
import { createConnectivity } from '../services/connectivity';
import { invalidateResources } from '../services/invalidation';

const DataContext = createContext(null);

const QUERY_CLIENT_OPTIONS = {
  // Calls fail at once when offline; `connectivity` refetches when the server is back.
  queries: { networkMode: 'always', retry: false, gcTime: Infinity },
  mutations: { networkMode: 'always', gcTime: 0 },
};

/** Everything here is bound to one sign-in, so no other account can see or send its data. */
function createDataLayer(dependencies, { token, user, endSession }) {
  const connectivity = createConnectivity(dependencies.network);
  const readCache = user && createReadCache(dependencies.storage, user.id, dependencies.appVersion);
  const closeListeners = new Set();
  let isClosed = false;

  async function closeSession(options) {
    if (isClosed) return;
    isClosed = true;
    await Promise.all([
      endSession(options),
      readCache.eraseCache(),
      dependencies.imageCache.clearImages(),
      ...[...closeListeners].map((listener) => listener()),
    ]);
  }

  const api = createApiClient({
    apiUrl: dependencies.apiUrl,
    httpOptions: dependencies.httpOptions,
    getToken: () => token,
    onUnauthorized: () => user && closeSession({ hasExpired: true }),
    onReachabilityChange: connectivity.setState,
  });
  return {
    api,
    connectivity,
    readCache,
    closeSession,
    /** `listener` runs on sign-out and on a 401, to erase what a feature keeps on the phone. */
    subscribeToClose(listener) {
      closeListeners.add(listener);
      return () => closeListeners.delete(listener);
    },
    queryClient: new QueryClient({ defaultOptions: QUERY_CLIENT_OPTIONS }),
    queue: user && createWriteQueue({ dependencies, userId: user.id, api }),
    drafts: user && createDraftStorage(dependencies, user.id),
  };
}

/** Refetches and sends on launch, foreground and reconnection. Returns the stop function. */
function startSynchronizing({ api, connectivity, queryClient, queue }) {
  function synchronizeData() {
    queryClient.invalidateQueries();
    queue.flushQueue();
  }
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') synchronizeData();
  });
  const stopFunctions = [
    connectivity.startMonitoring(() => api.get('/health')),
    connectivity.subscribe((isOnline) => isOnline && synchronizeData()),
    queue.subscribeToSent(({ resources }) => invalidateResources(queryClient, resources)),
    () => appStateSubscription.remove(),
    queue.stopSending,
  ];
  queue.startSending();
  return () => stopFunctions.forEach((stopFunction) => stopFunction());
}

function SessionDataProvider({ children }) {
  const dependencies = useDependencies();
  const session = useSession();
  const [dataLayer] = useState(() => createDataLayer(dependencies, session));
  const { queryClient, readCache } = dataLayer;

  useEffect(() => (dataLayer.queue ? startSynchronizing(dataLayer) : undefined), [dataLayer]);

  const content = <DataContext value={dataLayer}>{children}</DataContext>;
  return readCache ? (
    <PersistQueryClientProvider client={queryClient} persistOptions={readCache.persistOptions}>
      {content}
    </PersistQueryClientProvider>
  ) : (
    <QueryClientProvider client={queryClient}>{content}</QueryClientProvider>
  );
}

export function DataProvider({ children }) {
  const { token } = useSession();
  return <SessionDataProvider key={token}>{children}</SessionDataProvider>;
}

export function useDataLayer() {
  return useContext(DataContext);
}

export function useApi() {
  return useDataLayer().api;
}

export function useWriteQueue() {
  return useDataLayer().queue;
}

export function useIsOnline() {
  const { connectivity } = useDataLayer();
  return useSyncExternalStore(connectivity.subscribe, connectivity.getState);
}
