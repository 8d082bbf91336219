import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useApiMutation, useApiQuery } from './base';
import { useOperations } from './operations';
import * as reportService from '../services/visitReports';
import { visitReportKeys } from '../services/visitReports';

const MAX_BATCH_SIZE = 100;

/** Its `data` includes what this phone has queued for the visit. */
export function useVisitReportQuery(visitId) {
  const operations = useOperations();
  return useApiQuery({
    queryKey: visitReportKeys.getDetail(visitId),
    fetchData: (api) => reportService.fetchVisitReport(api, visitId),
    select: useCallback(
      (report) => reportService.applyReportOperations(report, operations),
      [operations],
    ),
    dependsOn: ['visits', 'me'],
  });
}

/** Stores the reports of the first `visits` in one call, for a crew that loses its signal. */
export function usePrefetchVisitReports(visits = []) {
  const queryClient = useQueryClient();
  const visitIds = visits.slice(0, MAX_BATCH_SIZE).map(({ id }) => id);
  useApiQuery({
    queryKey: visitReportKeys.getBatch(visitIds),
    async fetchData(api) {
      const requestedAt = Date.now();
      const { items } = await reportService.fetchVisitReports(api, visitIds);
      for (const report of items) {
        const queryKey = visitReportKeys.getDetail(report.visitId);
        const hasNewerData = queryClient.getQueryState(queryKey)?.dataUpdatedAt > requestedAt;
        if (!hasNewerData) queryClient.setQueryData(queryKey, report);
      }
      return items.length;
    },
    dependsOn: ['me'],
    isPersisted: false,
    enabled: visitIds.length > 0,
  });
}

export function useFindingRequestMutation(findingId) {
  return useApiMutation({
    sendData: (api) => reportService.createFindingRequest(api, findingId),
    resources: ['visit-reports', 'requests'],
  });
}
