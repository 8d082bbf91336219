import { useApiMutation, useApiQuery, usePagedQuery } from './base';
import * as requestService from '../services/requests';
import { requestKeys } from '../services/requests';

export function useRequestsQuery(filters) {
  return usePagedQuery({
    queryKey: requestKeys.getList(filters),
    fetchPage: (api, page) => requestService.fetchRequests(api, { ...filters, ...page }),
    dependsOn: ['properties'],
  });
}

export function useRequestQuery(requestId) {
  return useApiQuery({
    queryKey: requestKeys.getDetail(requestId),
    fetchData: (api) => requestService.fetchRequest(api, requestId),
    dependsOn: ['visits', 'invoices'],
  });
}

export function useCancelRequestMutation(requestId) {
  return useApiMutation({
    sendData: (api) => requestService.cancelRequest(api, requestId),
    resources: ['requests', 'visits'],
  });
}

export function useRequestNewQuoteMutation(requestId) {
  return useApiMutation({
    sendData: (api) => requestService.requestNewQuote(api, requestId),
    resources: ['requests'],
  });
}
