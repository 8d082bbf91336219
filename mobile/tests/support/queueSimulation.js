import { randomUUID } from 'node:crypto';

import { createFakeFileSystem, createFakeStorage } from '../../dev/fakes/storage';
import { createWriteQueue } from '../../src/offline/writeQueue';
import { ApiError } from '../../src/services/apiError';
import { referToAttachment } from '../../src/services/operations';

const FAILURES = {
  lostRequest: { code: 'offline' },
  serverError: { code: 'unknown', status: 500 },
  expiredToken: { code: 'not_signed_in', status: 401 },
  refusal: { code: 'invalid_state', status: 409 },
};

export function buildOperation(name, { recordKey = 'record', photoCount = 0 } = {}) {
  const attachments = Array.from({ length: photoCount }, (_, index) => ({
    uri: `${name}/${index}`,
    name: 'photo.jpg',
    mime: 'image/jpeg',
    purpose: 'photo',
  }));
  const body = {
    name,
    recordKey,
    photoKeys: attachments.map((_, index) => referToAttachment(index)),
  };
  return { kind: 'test', recordKey, path: '/records', body, attachments, resources: [] };
}

/**
 * A phone's storage and an idempotent server, which outlive the app's processes.
 *
 * Each call takes the next of `callFaults`: a key of FAILURES, 'lostResponse' or null. Each effect,
 * on the network or the disk, takes the next of `kills`: 'before', 'after' or null. A file's key on
 * the server is its content.
 */
export function createSimulation({ callFaults = [], kills = [] } = {}) {
  const storage = createFakeStorage();
  const fileSystem = createFakeFileSystem();
  const writesByKey = new Map();
  const uploadsByKey = new Map();

  function handleCall(path, body, { idempotencyKey }) {
    const fault = callFaults.shift();
    if (fault in FAILURES) throw new ApiError(FAILURES[fault]);
    const [records, record] =
      path === '/files' ? [uploadsByKey, { fileKey: body.get('file') }] : [writesByKey, body];
    if (!records.has(idempotencyKey)) records.set(idempotencyKey, record);
    if (fault === 'lostResponse') throw new ApiError({ code: 'timeout' });
    return records.get(idempotencyKey);
  }

  /** Once it is killed, none of a process's effects happens or returns. */
  function launchProcess(userId = 'user') {
    const appProcess = { isKilled: false };
    let resolveKilled;
    appProcess.killed = new Promise((resolve) => {
      resolveKilled = resolve;
    });
    appProcess.killProcess = () => {
      appProcess.isKilled = true;
      appProcess.queue.stopSending();
      resolveKilled();
    };
    function guardEffect(performEffect) {
      return async (...effectArguments) => {
        const kill = appProcess.isKilled ? null : kills.shift();
        if (kill === 'before') appProcess.killProcess();
        const outcome = appProcess.isKilled
          ? null
          : (async () => performEffect(...effectArguments))();
        await outcome?.catch(() => {});
        if (kill === 'after') appProcess.killProcess();
        return appProcess.isKilled ? new Promise(() => {}) : outcome;
      };
    }
    const dependencies = {
      createId: randomUUID,
      storage: {
        ...storage,
        setItem: guardEffect(storage.setItem.bind(storage)),
        removeItem: guardEffect(storage.removeItem),
      },
      fileSystem: {
        ...fileSystem,
        storeFile: guardEffect(fileSystem.storeFile.bind(fileSystem)),
        createFormPart: async ({ uri }) => uri,
      },
    };
    appProcess.queue = createWriteQueue({
      dependencies,
      userId,
      api: { post: guardEffect(handleCall) },
    });
    appProcess.started = appProcess.queue.startSending();
    return appProcess;
  }

  return {
    storage,
    fileSystem,
    callFaults,
    launchProcess,
    uploadsByKey,
    listWrites: () => [...writesByKey.values()],
  };
}
