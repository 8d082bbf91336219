const UPLOAD_TIMEOUT_MS = 5 * 60_000;

/** @typedef {{uri: string, name: string, mime: string, size?: number}} LocalFile */

export function getFilePath(fileKey, size) {
  return `/files/${fileKey}${size ? `?size=${size}` : ''}`;
}

/** Posts a multipart form. `filePart` comes from the `fileSystem` dependency's `createFormPart`. */
export function postMultipart(api, path, filePart, fields = {}, options = {}) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  form.append('file', filePart);
  return api.post(path, form, {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    ...options,
  });
}

/** @returns {Promise<import('./generated/api').components['schemas']['FileResponse']>} */
export function uploadFile(api, filePart, purpose, options) {
  return postMultipart(api, '/files', filePart, { purpose }, options);
}
