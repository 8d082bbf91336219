import { useApiMutation, useApiQuery, usePagedQuery } from './base';
import * as visitService from '../services/visits';
import { visitKeys } from '../services/visits';

export function useVisitsQuery(filters) {
  return usePagedQuery({
    queryKey: visitKeys.getList(filters),
    fetchPage: (api, page) => visitService.fetchVisits(api, { ...filters, ...page }),
  });
}

export function useVisitQuery(visitId) {
  return useApiQuery({
    queryKey: visitKeys.getDetail(visitId),
    fetchData: (api) => visitService.fetchVisit(api, visitId),
    dependsOn: ['invoices'],
  });
}

export function useApproveVisitMutation(visitId) {
  return useApiMutation({
    sendData: (api, form) => visitService.approveVisit(api, visitId, form),
    resources: ['visits', 'requests', 'invoices', 'properties'],
  });
}

export function useRequestRevisionMutation(visitId) {
  return useApiMutation({
    sendData: (api, form) => visitService.requestRevision(api, visitId, form),
    resources: ['visits', 'requests'],
  });
}
