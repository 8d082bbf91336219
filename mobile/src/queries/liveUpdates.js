// Applies the server's frames to the query cache, so that open screens follow without polling.
import { invalidateResources } from '../services/invalidation';
import { getLastSequence, mergeMessages, messageKeys } from '../services/messages';
import { trackingKeys } from '../services/tracking';

// One change publishes several events, which this delay gathers into one refetch.
const INVALIDATION_DELAY_MS = 50;

async function fetchMissedMessages(queryClient, threadId) {
  const filters = { queryKey: messageKeys.getHistory(threadId) };
  // A fetch that is already running may have read the thread before the missed message.
  await queryClient.refetchQueries(
    { ...filters, fetchStatus: 'fetching' },
    { cancelRefetch: false },
  );
  await queryClient.invalidateQueries(filters);
}

function applyMessage(queryClient, message) {
  const queryKey = messageKeys.getHistory(message.threadId);
  const history = queryClient.getQueryData(queryKey);
  if (history && message.sequence <= getLastSequence(history) + 1) {
    if (message.sequence > getLastSequence(history)) {
      queryClient.setQueryData(queryKey, mergeMessages(history, [message]));
    }
  } else {
    fetchMissedMessages(queryClient, message.threadId);
  }
}

/** Returns the function that takes each received frame. */
export function createFrameHandler(queryClient) {
  const staleResources = new Set();
  let timer = null;

  function scheduleInvalidation(resource) {
    staleResources.add(resource);
    timer ??= setTimeout(() => {
      invalidateResources(queryClient, [...staleResources]);
      staleResources.clear();
      timer = null;
    }, INVALIDATION_DELAY_MS);
  }

  return function handleFrame({ type, ...fields }) {
    switch (type) {
      case 'invalidate':
        return scheduleInvalidation(fields.resource);
      case 'message':
        applyMessage(queryClient, fields);
        return scheduleInvalidation('threads');
      // It also answers `join`, so whatever was sent before the join is fetched here.
      case 'thread_status':
        fetchMissedMessages(queryClient, fields.threadId);
        return scheduleInvalidation('threads');
      case 'position':
        return queryClient.setQueryData(
          trackingKeys.getTracking(fields.visitId),
          (tracking) => tracking && { position: fields },
        );
    }
  };
}
