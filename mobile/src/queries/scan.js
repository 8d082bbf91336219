import { useApiMutation } from './base';
import { useDependencies } from '../context/DependenciesContext';
import { uploadFile } from '../services/files';
import { scanRequest } from '../services/requests';

const SCAN_TIMEOUT_MS = 10_000;

/**
 * Uploads the `photos` that have no key yet, then scans, all within SCAN_TIMEOUT_MS.
 * `onUploaded(photoId, fileKey)` lets the draft keep each key, so that no photo is sent twice.
 */
export function useScanMutation({ onUploaded }) {
  const { fileSystem } = useDependencies();

  async function uploadPhoto(api, photo, signal) {
    if (photo.fileKey) return photo.fileKey;
    const filePart = await fileSystem.createFormPart(photo);
    const { fileKey } = await uploadFile(api, filePart, 'photo', {
      idempotencyKey: photo.id,
      signal,
    });
    onUploaded(photo.id, fileKey);
    return fileKey;
  }

  async function uploadAndScan(api, { description, photos }) {
    const controller = new AbortController();
    const { signal } = controller;
    const timer = setTimeout(() => controller.abort(), SCAN_TIMEOUT_MS);
    try {
      const photoKeys = await Promise.all(photos.map((photo) => uploadPhoto(api, photo, signal)));
      return await scanRequest(api, { description, photoKeys }, { signal });
    } finally {
      clearTimeout(timer);
    }
  }

  return useApiMutation({ sendData: uploadAndScan });
}
