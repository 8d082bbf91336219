/** The part of AsyncStorage that the app uses. Setting `isFull` makes every write fail. */
export function createFakeStorage() {
  const entries = new Map();
  return {
    entries,
    isFull: false,
    getItem: async (key) => entries.get(key) ?? null,
    async setItem(key, value) {
      if (this.isFull) throw new Error(`cannot write key=${key}: isFull=true`);
      entries.set(key, value);
    },
    removeItem: async (key) => entries.delete(key),
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key)]),
    multiRemove: async (keys) => keys.forEach((key) => entries.delete(key)),
  };
}

/** A file's content is its `data:` or `blob:` URI. Setting `isFull` makes every copy fail. */
export function createFakeFileSystem() {
  const urisByPath = new Map();
  return {
    urisByPath,
    isFull: false,
    getUri: (path) => urisByPath.get(path),
    async storeFile(sourceUri, path) {
      if (this.isFull) throw new Error(`cannot write path=${path}: isFull=true`);
      urisByPath.set(path, sourceUri);
    },
    deleteFile: (path) => urisByPath.delete(path),
    listFiles: (directory) =>
      [...urisByPath.keys()].filter((path) => path.startsWith(`${directory}/`)),
    async createFormPart({ uri, name, mime }) {
      return new File([await (await fetch(uri)).blob()], name, { type: mime });
    },
  };
}
