import { Directory, File, Paths } from 'expo-file-system';

// Paths are relative to the document directory, whose own location changes with an iOS update.
function openFile(path) {
  return new File(Paths.document, path);
}

export const fileSystem = {
  getUri: (path) => openFile(path).uri,
  async storeFile(sourceUri, path) {
    const file = openFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).copy(file);
  },
  deleteFile(path) {
    const file = openFile(path);
    if (file.exists) file.delete();
  },
  listFiles(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? directory.list().map(({ name }) => `${directoryPath}/${name}`) : [];
  },
  /** React Native's FormData streams a `{uri, name, type}` part from the disk. */
  createFormPart: async ({ uri, name, mime }) => ({ uri, name, type: mime }),
};
