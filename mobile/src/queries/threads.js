import { useApiMutation, useApiQuery, usePagedQuery } from './base';
import { useUnreadCounts } from './notifications';
import * as threadService from '../services/threads';
import { threadKeys } from '../services/threads';

export function useThreadsQuery(filters) {
  return usePagedQuery({
    queryKey: threadKeys.getList(filters),
    fetchPage: (api, page) => threadService.fetchThreads(api, { ...filters, ...page }),
    dependsOn: ['requests', 'visits'],
  });
}

export function useThreadQuery(threadId) {
  return useApiQuery({
    queryKey: threadKeys.getDetail(threadId),
    fetchData: (api) => threadService.fetchThread(api, threadId),
    dependsOn: ['visits'],
  });
}

/** The number of threads with unread messages. */
export function useUnreadMessageCount() {
  return useUnreadCounts().threadCount;
}

export function useCreateThreadMutation() {
  return useApiMutation({ sendData: threadService.createThread, resources: ['threads'] });
}

export function useSetThreadStatusMutation(threadId) {
  return useApiMutation({
    sendData: (api, status) => threadService.setThreadStatus(api, threadId, status),
    resources: ['threads'],
  });
}

export function useMarkThreadReadMutation(threadId) {
  return useApiMutation({
    sendData: (api, sequence) => threadService.markThreadRead(api, threadId, sequence),
    resources: ['threads', 'notifications'],
  });
}
