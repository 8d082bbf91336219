const INDEX_KEY = 'visitAccessIds';

function getEntryKey(visitId) {
  return `visitAccess.${visitId}`;
}

/**
 * A crew member's VisitAccess records in the secure store. Each is an entry of its own, as the
 * store suits small values, and an index names them, as the store cannot list its keys.
 */
export function createAccessStorage(secureStore, userId) {
  let lastTask = Promise.resolve();
  let isErased = false;

  /** Runs the tasks one at a time, so that no write can follow the erasure at sign-out. */
  function enqueueTask(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  }

  async function readJson(key) {
    return JSON.parse(await secureStore.getItem(key));
  }

  async function listVisitIds() {
    return (await readJson(INDEX_KEY)) ?? [];
  }

  async function readUnexpiredEntry(visitId) {
    const entry = await readJson(getEntryKey(visitId));
    if (entry?.userId === userId && Date.parse(entry.expiresAt) > Date.now()) return entry;
    if (entry) await secureStore.removeItem(getEntryKey(visitId));
    return null;
  }

  async function writeEntries(entries) {
    const visitIds = entries.map(({ visitId }) => visitId);
    const removedIds = (await listVisitIds()).filter((visitId) => !visitIds.includes(visitId));
    await Promise.all(removedIds.map((visitId) => secureStore.removeItem(getEntryKey(visitId))));
    // The index goes first, so that an interrupted write leaves no entry that cannot be erased.
    await (visitIds.length > 0
      ? secureStore.setItem(INDEX_KEY, JSON.stringify(visitIds))
      : secureStore.removeItem(INDEX_KEY));
    for (const entry of entries) {
      await secureStore.setItem(getEntryKey(entry.visitId), JSON.stringify({ ...entry, userId }));
    }
  }

  return {
    loadEntry: (visitId) => enqueueTask(() => readUnexpiredEntry(visitId)),
    deleteEntry: (visitId) => enqueueTask(() => secureStore.removeItem(getEntryKey(visitId))),
    deleteExpiredEntries: () =>
      enqueueTask(async () => Promise.all((await listVisitIds()).map(readUnexpiredEntry))),
    replaceEntries: (entries) => enqueueTask(() => writeEntries(isErased ? [] : entries)),
    eraseStorage() {
      isErased = true;
      return enqueueTask(() => writeEntries([]));
    },
  };
}
