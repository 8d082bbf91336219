// A thread's history is an array of messages, newest first, whose sequence numbers have no gap.
import { referToAttachment } from './operations';

/** @typedef {import('./generated/api').components['schemas']['MessageResponse']} Message */

export const MAX_CHAT_FILE_BYTES = 10 * 1024 * 1024;
const HISTORY_PAGE_SIZE = 30;
const CATCH_UP_PAGE_SIZE = 100;

export const messageKeys = {
  getHistory: (threadId) => ['messages', threadId],
};

export function getLastSequence(history) {
  return history?.[0]?.sequence ?? 0;
}

export function mergeMessages(history = [], messages) {
  const messagesBySequence = new Map(
    [...history, ...messages].map((item) => [item.sequence, item]),
  );
  return [...messagesBySequence.values()].sort((a, b) => b.sequence - a.sequence);
}

function fetchMessagePage(api, threadId, params) {
  return api.get(`/threads/${threadId}/messages`, { params });
}

/**
 * Returns every message after `history`, or the latest page when `history` is empty.
 * @returns {Promise<Message[]>}
 */
export async function fetchNewerMessages(api, threadId, history) {
  const after = getLastSequence(history);
  if (!after) return (await fetchMessagePage(api, threadId, { limit: HISTORY_PAGE_SIZE })).items;
  const messages = [];
  let cursor;
  do {
    const page = await fetchMessagePage(api, threadId, {
      after,
      cursor,
      limit: CATCH_UP_PAGE_SIZE,
    });
    messages.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return messages;
}

export async function fetchOlderMessages(api, threadId, history) {
  const olderCount = history.at(-1).sequence - 1;
  const limit = Math.min(olderCount, HISTORY_PAGE_SIZE);
  return (await fetchMessagePage(api, threadId, { after: olderCount - limit, limit })).items;
}

export function getThreadRecordKey(threadId) {
  return `thread:${threadId}`;
}

/** The operation's id becomes the message's `clientMessageId`. `file` is a LocalFile. */
export function buildSendMessageOperation(threadId, { text, file }) {
  return {
    kind: 'sendMessage',
    recordKey: getThreadRecordKey(threadId),
    path: `/threads/${threadId}/messages`,
    body: file ? { fileKey: referToAttachment(0) } : { text },
    attachments: file ? [{ ...file, purpose: 'chat' }] : [],
    resources: ['messages'],
    display: {
      titleKey: 'chat.operationTitle',
      subtitle: text ?? file.name,
      ...(!file && { editRoute: 'Thread', editParams: { threadId } }),
    },
  };
}
