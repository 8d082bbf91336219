import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApiMutation, useApiQuery } from './base';
import { useOperations } from './operations';
import { useWriteQueue } from '../context/DataContext';
import { useSocket } from '../context/SocketContext';
import { ApiError } from '../services/apiError';
import * as messageService from '../services/messages';
import { mergeMessages, messageKeys } from '../services/messages';

const MAX_CACHED_MESSAGE_COUNT = 100;

/** The thread's history, which stays live while it is mounted. A refetch asks only for what is new. */
export function useMessagesQuery(threadId) {
  const queryClient = useQueryClient();
  const socket = useSocket();

  useEffect(() => socket.joinThread(threadId), [socket, threadId]);
  useEffect(() => {
    const queryKey = messageKeys.getHistory(threadId);
    return () => {
      const history = queryClient.getQueryData(queryKey);
      if (history?.length > MAX_CACHED_MESSAGE_COUNT) {
        queryClient.setQueryData(queryKey, history.slice(0, MAX_CACHED_MESSAGE_COUNT));
      }
    };
  }, [queryClient, threadId]);

  const queryKey = messageKeys.getHistory(threadId);
  return useApiQuery({
    queryKey,
    async fetchData(api) {
      const history = queryClient.getQueryData(queryKey);
      const messages = await messageService.fetchNewerMessages(api, threadId, history);
      // Frames can have extended the history in the meantime.
      return mergeMessages(queryClient.getQueryData(queryKey), messages);
    },
  });
}

export function useLoadOlderMessagesMutation(threadId) {
  const queryClient = useQueryClient();
  const queryKey = messageKeys.getHistory(threadId);
  return useApiMutation({
    async sendData(api) {
      const history = queryClient.getQueryData(queryKey);
      const messages = await messageService.fetchOlderMessages(api, threadId, history);
      queryClient.setQueryData(queryKey, (latest) =>
        mergeMessages(latest, [...history, ...messages]),
      );
    },
  });
}

export function useQueuedMessages(threadId) {
  return useOperations({ recordKey: messageService.getThreadRecordKey(threadId) });
}

/** Returns the function that queues `{text}` or `{file}`. */
export function useSendMessage(threadId) {
  const queue = useWriteQueue();
  return async function sendMessage(content) {
    if (content.file?.size > messageService.MAX_CHAT_FILE_BYTES) {
      const detail = `size=${content.file.size} exceeds ${messageService.MAX_CHAT_FILE_BYTES} bytes`;
      throw new ApiError({ code: 'chat_file_too_large', detail });
    }
    await queue.enqueueOperation(messageService.buildSendMessageOperation(threadId, content));
  };
}
