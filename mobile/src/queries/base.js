import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

import { useApi } from '../context/DataContext';
import { useDependencies } from '../context/DependenciesContext';
import { invalidateResources } from '../services/invalidation';

/**
 * `dependsOn` lists the resources, beyond the first part of `queryKey`, whose changes refetch it.
 * `isPersisted: false` keeps it out of the phone's storage.
 */
export function useApiQuery({ fetchData, dependsOn, isPersisted, ...options }) {
  const api = useApi();
  return useQuery({ queryFn: () => fetchData(api), meta: { dependsOn, isPersisted }, ...options });
}

function flattenPages({ pages }) {
  return pages.flatMap((page) => page.items);
}

function buildPagedQueryOptions(api, { fetchPage, dependsOn, isPersisted, ...options }) {
  return {
    queryFn: ({ pageParam }) => fetchPage(api, { cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    meta: { dependsOn, isPersisted },
    ...options,
  };
}

/** Like `useApiQuery`, for a `{items, nextCursor}` list. Its `data` is the items loaded so far. */
export function usePagedQuery(options) {
  return useInfiniteQuery({ select: flattenPages, ...buildPagedQueryOptions(useApi(), options) });
}

/**
 * A write that needs a connection. It stays pending until `resources` have been refetched.
 * Repeating it with the same variables after an unknown outcome reuses the idempotency key.
 */
export function useApiMutation({ sendData, resources = [], ...options }) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { createId } = useDependencies();
  const attemptRef = useRef(null);

  async function sendOnce(variables) {
    const variablesJson = JSON.stringify(variables ?? null);
    if (attemptRef.current?.variablesJson !== variablesJson) {
      attemptRef.current = { variablesJson, key: createId() };
    }
    try {
      const record = await sendData(api.withIdempotencyKey(attemptRef.current.key), variables);
      await invalidateResources(queryClient, resources);
      attemptRef.current = null;
      return record;
    } catch (error) {
      // A conflict means that the screen shows an outdated state.
      if (error.status === 409) invalidateResources(queryClient, resources);
      throw error;
    }
  }

  return useMutation({ mutationFn: sendOnce, ...options });
}
