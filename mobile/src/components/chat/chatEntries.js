import { getBusinessDate } from '../../utils/dates';

const IMAGE_MIME_PATTERN = /^image\/(jpeg|png|webp|heic|heif)$/;

/**
 * What a bubble shows, for a stored or a queued message.
 *
 * @typedef {object} ChatEntry
 * @property {'sending' | 'waiting' | 'failed' | 'sent' | 'read' | null} deliveryStatus
 *   Null for another's.
 * @property {{fileKey?: string, uri?: string, name: string, mime: string, size?: number,
 *   isImage: boolean, aspectRatio?: number} | null} file
 */

function getEntryId(senderId, clientMessageId) {
  return `${senderId}:${clientMessageId}`;
}

function convertMessage(message, { userId, readSequence }) {
  const ownStatus = message.sequence <= readSequence ? 'read' : 'sent';
  return {
    id: getEntryId(message.senderId, message.clientMessageId ?? message.id),
    author: {
      id: message.senderId ?? 'deleted',
      name: message.senderName,
      role: message.senderRole,
    },
    sentAt: message.createdAt,
    text: message.text,
    file: message.fileKey && {
      fileKey: message.fileKey,
      name: message.fileName,
      mime: message.fileMime,
      size: message.fileSizeBytes,
      isImage: message.imageWidth !== null,
      aspectRatio: message.imageWidth / message.imageHeight,
    },
    deliveryStatus: message.senderId === userId ? ownStatus : null,
  };
}

function convertOperation(operation, { userId, isSending }) {
  const [attachment] = operation.attachments;
  const pendingStatus = isSending ? 'sending' : 'waiting';
  return {
    id: getEntryId(userId, operation.id),
    author: { id: userId },
    sentAt: operation.createdAt,
    text: operation.body.text,
    file: attachment && { ...attachment, isImage: IMAGE_MIME_PATTERN.test(attachment.mime) },
    deliveryStatus: operation.status === 'failed' ? 'failed' : pendingStatus,
    operation,
  };
}

/** Returns the chat view's messages, newest first: the queued ones follow the stored ones. */
export function buildChatEntries({ history, operations, userId, readSequence, isOnline }) {
  const stored = history.map((message) => convertMessage(message, { userId, readSequence }));
  const storedIds = new Set(stored.map(({ id }) => id));
  // A refused message holds up the later ones, to keep their order.
  const isSending = isOnline && operations.every(({ status }) => status !== 'failed');
  const queued = operations
    .map((operation) => convertOperation(operation, { userId, isSending }))
    .filter(({ id }) => !storedIds.has(id));

  // The view inserts a separator at every 15-minute gap in `createdAt`, and keys it by its text.
  // Giving it the day alone, never decreasing, leaves one separator a day.
  let dayTime = 0;
  return [...stored.reverse(), ...queued]
    .map((entry, index, entries) => {
      const previousDayTime = dayTime;
      dayTime = Math.max(dayTime, Date.parse(getBusinessDate(entry.sentAt)));
      const isFirstOfGroup =
        dayTime !== previousDayTime || entries[index - 1].author.id !== entry.author.id;
      return { ...entry, type: 'custom', createdAt: dayTime, isFirstOfGroup };
    })
    .reverse();
}
