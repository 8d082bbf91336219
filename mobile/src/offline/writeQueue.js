import { createOperationStorage } from './operationStorage';
import { uploadFile } from '../services/files';
import { resolveBody } from '../services/operations';
import { createStore } from '../utils/store';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * One user's persistent writes. Each operation's id is its idempotency key, so sending it again
 * after a lost response or a restart has no second effect.
 *
 * An operation's `status` is 'pending', or 'failed' once the server has refused it. A failed or
 * backed-off operation holds up only the later ones with the same `recordKey`.
 */
export function createWriteQueue({ dependencies, userId, api }) {
  const { fileSystem, createId } = dependencies;
  const operationStorage = createOperationStorage(dependencies, userId);
  const store = createStore([]);
  const sentListeners = new Set();
  const sentRecordIds = new Map();
  const backoffs = new Map();
  let loading;
  let nextSequence = 0;
  let isStarted = false;
  let activeDrain = null;
  let retryTimer;

  function setOperations(operations) {
    store.setState([...operations].sort((a, b) => a.sequence - b.sequence));
  }

  function findOperation(id) {
    return store.getState().find((operation) => operation.id === id);
  }

  function changeOperation(id, changes) {
    setOperations(
      store.getState().map((item) => (item.id === id ? { ...item, ...changes } : item)),
    );
  }

  async function persistChanges(id, changes) {
    changeOperation(id, changes);
    const operation = findOperation(id);
    if (operation) await operationStorage.saveOperation({ ...operation, progress: undefined });
  }

  async function removeOperation(id) {
    const operation = findOperation(id);
    if (!operation) return;
    setOperations(store.getState().filter((item) => item.id !== id));
    await operationStorage.deleteOperation(operation);
  }

  async function uploadAttachments({ id, attachments: storedAttachments }) {
    const attachments = [...storedAttachments];
    for (const [index, attachment] of storedAttachments.entries()) {
      if (attachment.fileKey) continue;
      const uri = fileSystem.getUri(attachment.path);
      const filePart = await fileSystem.createFormPart({ ...attachment, uri });
      const { fileKey } = await uploadFile(api, filePart, attachment.purpose, {
        idempotencyKey: `${id}-${index}`,
        onUploadProgress: ({ progress = 0 }) =>
          changeOperation(id, { progress: (index + progress) / attachments.length }),
      });
      attachments[index] = { ...attachment, fileKey };
      await persistChanges(id, { attachments: [...attachments] });
    }
    return attachments;
  }

  async function handleFailure(id, error) {
    changeOperation(id, { progress: undefined });
    if (error.status === 401) {
      isStarted = false;
    } else if (error.status && !error.isRetryable) {
      await persistChanges(id, { status: 'failed', errorCode: error.code });
    } else {
      const previousDelayMs = backoffs.get(id)?.delayMs ?? FIRST_RETRY_DELAY_MS / 2;
      const delayMs = Math.min(previousDelayMs * 2, MAX_RETRY_DELAY_MS);
      backoffs.set(id, { delayMs, retryAt: Date.now() + delayMs });
    }
  }

  async function sendOperation(operation) {
    const { id, method = 'post', path } = operation;
    try {
      const sentOperation = { ...operation, attachments: await uploadAttachments(operation) };
      if (!findOperation(id)) return;
      const record = await api[method](path, resolveBody(sentOperation), { idempotencyKey: id });
      sentRecordIds.set(id, record?.id);
      // The operation stays listed until the listeners have refetched what replaces it on screen.
      await Promise.all([...sentListeners].map((listener) => listener(sentOperation, record)));
      await removeOperation(id);
    } catch (error) {
      await handleFailure(id, error);
    }
  }

  function listSendableOperations() {
    const operations = store.getState();
    const isFirstOfRecord = (operation) =>
      operations.find(({ recordKey }) => recordKey === operation.recordKey) === operation;
    return operations.filter(
      (operation) => operation.status === 'pending' && isFirstOfRecord(operation),
    );
  }

  function getRetryDelayMs({ id }) {
    return Math.max(0, (backoffs.get(id)?.retryAt ?? 0) - Date.now());
  }

  async function sendDueOperations() {
    await loading;
    while (isStarted) {
      const sendable = listSendableOperations();
      const dueOperation = sendable.find((operation) => getRetryDelayMs(operation) === 0);
      if (!dueOperation) {
        const delayMs = Math.min(...sendable.map(getRetryDelayMs));
        if (sendable.length > 0) retryTimer = setTimeout(drainQueue, delayMs);
        break;
      }
      await sendOperation(dueOperation);
    }
    activeDrain = null;
  }

  function drainQueue() {
    clearTimeout(retryTimer);
    activeDrain ??= sendDueOperations();
    return activeDrain;
  }

  /**
   * Stores an OperationInput and returns its id. With `replacedId`, it takes that operation's
   * position under a new key.
   */
  async function enqueueOperation(input, { replacedId } = {}) {
    await loading;
    const id = createId();
    const operation = await operationStorage.insertOperation({
      ...input,
      id,
      replacedId,
      recordKey: input.recordKey ?? id,
      sequence: findOperation(replacedId)?.sequence ?? nextSequence++,
      status: 'pending',
      createdAt: new Date().toISOString(),
    });
    setOperations([...store.getState(), operation]);
    await removeOperation(replacedId);
    drainQueue();
    return id;
  }

  return {
    getOperations: store.getState,
    subscribe: store.subscribe,
    enqueueOperation,
    /** The id of the record that an operation created, once it has been sent. */
    getSentRecordId: (id) => sentRecordIds.get(id),
    subscribeToSent(listener) {
      sentListeners.add(listener);
      return () => sentListeners.delete(listener);
    },
    startSending() {
      isStarted = true;
      loading ??= operationStorage.loadOperations().then((operations) => {
        nextSequence = Math.max(-1, ...operations.map(({ sequence }) => sequence)) + 1;
        setOperations(operations);
      });
      return drainQueue();
    },
    stopSending() {
      isStarted = false;
      clearTimeout(retryTimer);
    },
    /** Sends whatever is pending without waiting for its backoff. */
    flushQueue() {
      backoffs.clear();
      return drainQueue();
    },
    async retryOperation(id) {
      backoffs.delete(id);
      await persistChanges(id, { status: 'pending', errorCode: undefined });
      drainQueue();
    },
    async discardOperation(id) {
      await removeOperation(id);
      drainQueue();
    },
  };
}
