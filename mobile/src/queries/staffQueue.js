import { useApiMutation, usePagedQuery } from './base';
import * as queueService from '../services/staffQueue';
import { staffQueueKeys } from '../services/staffQueue';

function mergePages({ pages }) {
  return { ...pages[0], items: pages.flatMap((page) => page.items) };
}

/** Its `data` is the counts and missing settings, with the `items` loaded so far. */
export function useStaffQueueQuery(group) {
  return usePagedQuery({
    queryKey: staffQueueKeys.getList(group),
    fetchPage: (api, page) => queueService.fetchStaffQueue(api, { group, ...page }),
    select: mergePages,
    dependsOn: [
      'requests',
      'visits',
      'days-off',
      'key-holdings',
      'invoices',
      'threads',
      'leak-alerts',
      'operator-settings',
    ],
  });
}

export function useRetryDeliveryMutation(messageId) {
  return useApiMutation({
    sendData: (api) => queueService.retryDelivery(api, messageId),
    resources: ['staff-queue'],
  });
}

export function useTriageRequestMutation(requestId) {
  return useApiMutation({
    sendData: (api, form) => queueService.triageRequest(api, requestId, form),
    resources: ['requests', 'visits'],
  });
}

export function useCloseRequestMutation(requestId) {
  return useApiMutation({
    sendData: (api, form) => queueService.closeRequest(api, requestId, form),
    resources: ['requests', 'visits', 'invoices'],
  });
}

export function useReviewCheckInMutation(checkInId) {
  return useApiMutation({
    sendData: (api, form) => queueService.reviewCheckIn(api, checkInId, form),
    resources: ['visits', 'properties'],
  });
}
