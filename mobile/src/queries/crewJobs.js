// The crew's visits, with the steps that still wait in the queue applied.
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useOperations } from './operations';
import { useVisitQuery, useVisitsQuery } from './visits';
import { useApi, useWriteQueue } from '../context/DataContext';
import { useDependencies } from '../context/DependenciesContext';
import { applyOperations } from '../offline/visitProgress';
import { getFilePath } from '../services/files';
import { visitKeys } from '../services/visits';
import { DAY_MS } from '../utils/dates';

const ACTIVE_JOB_FILTERS = { status: ['scheduled', 'en_route', 'on_site', 'paused'], limit: 100 };
const PAST_JOB_FILTERS = {
  status: ['finished', 'approved', 'revision_requested'],
  newestFirst: true,
};
const PHOTO_PREFETCH_WINDOW_MS = 8 * DAY_MS;

export function useActiveJobsQuery() {
  const query = useVisitsQuery(ACTIVE_JOB_FILTERS);
  const operations = useOperations();
  const data = useMemo(
    () => query.data?.map((visit) => applyOperations(visit, operations)),
    [query.data, operations],
  );
  return { ...query, data };
}

export function usePastJobsQuery() {
  return useVisitsQuery(PAST_JOB_FILTERS);
}

export function useJobQuery(visitId) {
  const query = useVisitQuery(visitId);
  const operations = useOperations();
  return { ...query, data: query.data && applyOperations(query.data, operations) };
}

/** Keeps a sent step on screen even when the signal drops before the visit is refetched. */
function applyToCache(queryClient, operation) {
  const applyToVisit = (visit) => applyOperations(visit, [operation]);
  const applyToPage = (page) => ({ ...page, items: page.items.map(applyToVisit) });
  for (const { queryKey, state } of queryClient
    .getQueryCache()
    .findAll({ queryKey: visitKeys.all })) {
    const { data, dataUpdatedAt: updatedAt } = state;
    const isVisitList = queryKey[1] === 'list';
    if (!data || !(isVisitList || queryKey[1] === 'detail')) continue;
    const nextData = isVisitList
      ? { ...data, pages: data.pages.map(applyToPage) }
      : applyToVisit(data);
    queryClient.setQueryData(queryKey, nextData, { updatedAt });
  }
}

/** Caches each active job and the coming week's request photos, so that they open offline. */
export function useCrewJobSync() {
  const api = useApi();
  const queue = useWriteQueue();
  const queryClient = useQueryClient();
  const { imageCache } = useDependencies();
  const { data: visits, dataUpdatedAt: updatedAt } = useVisitsQuery(ACTIVE_JOB_FILTERS);

  useEffect(
    () => queue.subscribeToSent((operation) => applyToCache(queryClient, operation)),
    [queue, queryClient],
  );

  useEffect(() => {
    for (const visit of visits ?? []) {
      const detailKey = visitKeys.getDetail(visit.id);
      if ((queryClient.getQueryState(detailKey)?.dataUpdatedAt ?? 0) < updatedAt) {
        queryClient.setQueryData(detailKey, visit, { updatedAt });
      }
      if (Date.parse(visit.scheduledAt) > updatedAt + PHOTO_PREFETCH_WINDOW_MS) continue;
      for (const fileKey of visit.request?.photoKeys ?? []) {
        imageCache.prefetchImage(api.getSource(getFilePath(fileKey, 'thumbnail')));
        imageCache.prefetchImage(api.getSource(getFilePath(fileKey)));
      }
    }
  }, [visits, updatedAt, api, imageCache, queryClient]);
}
