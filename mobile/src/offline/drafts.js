import { ApiError } from '../services/apiError';

const DRAFT_FORMAT_VERSION = 1;

/** One user's unsent input: a storage entry for each draft, and its files in one directory. */
export function createDraftStorage({ storage, fileSystem }, userId) {
  const keyPrefix = `draft:${userId}:`;
  const directory = `drafts-${userId}`;
  return {
    async loadDraft(name) {
      return JSON.parse(await storage.getItem(keyPrefix + name))?.value;
    },
    saveDraft: (name, value) =>
      storage.setItem(keyPrefix + name, JSON.stringify({ version: DRAFT_FORMAT_VERSION, value })),
    deleteDraft: (name) => storage.removeItem(keyPrefix + name),
    /** Copies a file out of the OS cache, and returns its path for the `fileSystem` dependency. */
    async storeDraftFile(uri, fileId) {
      const path = `${directory}/${fileId}`;
      await fileSystem.storeFile(uri, path).catch((error) => {
        throw new ApiError({ code: 'device_storage_full', detail: error.message });
      });
      return path;
    },
    deleteDraftFile(path) {
      // A draft that edits a queued operation also lists that operation's files.
      if (path.startsWith(`${directory}/`)) fileSystem.deleteFile(path);
    },
    async eraseDrafts() {
      const keys = await storage.getAllKeys();
      await storage.multiRemove(keys.filter((key) => key.startsWith(keyPrefix)));
      fileSystem.listFiles(directory).forEach((path) => fileSystem.deleteFile(path));
    },
  };
}
