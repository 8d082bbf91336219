import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';

// Android's AsyncStorage holds about 2 MB an entry, and a character takes up to 3 bytes.
export const MAX_CACHE_CHARACTER_COUNT = 600_000;
const MAX_CACHED_PAGE_COUNT = 10;

function getCacheKey(userId) {
  return `readCache:${userId}`;
}

/** Stores a query as its last success, even if a later refetch failed. */
function trimQuery(query) {
  const { data } = query.state;
  const trimmedData = data?.pages
    ? {
        pages: data.pages.slice(0, MAX_CACHED_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_CACHED_PAGE_COUNT),
      }
    : data;
  const state = { ...query.state, data: trimmedData, status: 'success', error: null };
  return { ...query, state: { ...state, fetchFailureReason: null } };
}

/** Keeps the most recently updated queries that fit within the cap. */
export function serializeCache(cache) {
  let remainingCount = MAX_CACHE_CHARACTER_COUNT;
  const queries = cache.clientState.queries
    .map(trimQuery)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const characterCount = JSON.stringify(query).length;
      if (characterCount > remainingCount) return false;
      remainingCount -= characterCount;
      return true;
    });
  return JSON.stringify({ ...cache, clientState: { queries, mutations: [] } });
}

/** Returns React Query's `persistOptions` for one user, and the function that erases the cache. */
export function createReadCache(storage, userId, appVersion) {
  let isErased = false;
  const persister = createAsyncStoragePersister({
    key: getCacheKey(userId),
    serialize: serializeCache,
    storage: {
      getItem: (key) => storage.getItem(key),
      removeItem: (key) => storage.removeItem(key),
      // A throttled write can still be pending at sign-out.
      setItem: (key, value) => (isErased ? undefined : storage.setItem(key, value)),
    },
  });
  return {
    persistOptions: {
      persister,
      maxAge: Infinity,
      // Responses can change shape between versions. They are copies, so refetching loses nothing.
      buster: appVersion,
      dehydrateOptions: {
        shouldDehydrateQuery: ({ state, meta }) =>
          state.data !== undefined && meta?.isPersisted !== false,
        shouldDehydrateMutation: () => false,
      },
    },
    eraseCache() {
      isErased = true;
      return persister.removeClient();
    },
  };
}
