import { ApiError } from '../services/apiError';

const OPERATION_FORMAT_VERSION = 1;

/** One user's queued operations: a storage entry each, and their attachments in one directory. */
export function createOperationStorage({ storage, fileSystem }, userId) {
  const keyPrefix = `operation:${userId}:`;
  const directory = `queue-${userId}`;

  function saveOperation(operation) {
    return storage.setItem(keyPrefix + operation.id, JSON.stringify(operation));
  }

  async function deleteOperation(operation) {
    await storage.removeItem(keyPrefix + operation.id);
    operation.attachments.forEach(({ path }) => fileSystem.deleteFile(path));
  }

  /** Copies the attachments out of the OS cache, then stores the entry. It is all or nothing. */
  async function insertOperation({ attachments: sourceFiles = [], ...fields }) {
    const attachments = sourceFiles.map(({ name, mime, size, purpose, fileKey }, index) => ({
      ...{ name, mime, size, purpose, fileKey },
      path: `${directory}/${fields.id}-${index}`,
    }));
    const operation = { ...fields, version: OPERATION_FORMAT_VERSION, userId, attachments };
    try {
      for (const [index, { uri }] of sourceFiles.entries()) {
        await fileSystem.storeFile(uri, attachments[index].path);
      }
      await saveOperation(operation);
    } catch (error) {
      attachments.forEach(({ path }) => fileSystem.deleteFile(path));
      throw new ApiError({ code: 'device_storage_full', detail: error.message });
    }
    return operation;
  }

  /** Also removes what a killed process left: unreferenced files, and replaced operations. */
  async function loadOperations() {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    const stored = (await storage.multiGet(keys)).map(([, json]) => JSON.parse(json));
    const isReplaced = ({ id }) => stored.some(({ replacedId }) => replacedId === id);
    await Promise.all(stored.filter(isReplaced).map(deleteOperation));
    const paths = stored.flatMap(({ attachments }) => attachments.map(({ path }) => path));
    for (const path of fileSystem.listFiles(directory)) {
      if (!paths.includes(path)) fileSystem.deleteFile(path);
    }
    return stored.filter((operation) => !isReplaced(operation));
  }

  return { loadOperations, insertOperation, saveOperation, deleteOperation };
}
