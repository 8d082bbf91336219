import { useApiMutation } from './base';
import { useApi } from '../context/DataContext';
import { useDependencies } from '../context/DependenciesContext';
import { uploadFile } from '../services/files';

/** Uploads a LocalFile at once, for screens that need a connection anyway. */
export function useUploadFileMutation(purpose) {
  const { fileSystem } = useDependencies();
  return useApiMutation({
    sendData: async (api, file) => uploadFile(api, await fileSystem.createFormPart(file), purpose),
  });
}

/** Downloads `{path, name, mime}` from the API and opens the system's share sheet on it. */
export function useShareDownloadMutation() {
  const api = useApi();
  const { documents } = useDependencies();
  return useApiMutation({
    async sendData(_, { path, name, mime }) {
      await documents.shareFile(await documents.downloadFile(api.getSource(path), name), mime);
    },
  });
}
