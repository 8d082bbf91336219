import { getFilePath } from './files';

// The page is printed from one string, in which a thumbnail takes about 50 KB.
const MAX_ILLUSTRATED_ENTRY_COUNT = 50;

async function fetchThumbnailDataUri(api, fileKey) {
  const buffer = await api.get(getFilePath(fileKey, 'thumbnail'), { responseType: 'arraybuffer' });
  const characters = Array.from(new Uint8Array(buffer), (byte) => String.fromCharCode(byte));
  return `data:image/jpeg;base64,${btoa(characters.join(''))}`;
}

/**
 * Returns the photos of the newest visits in `entries` as data URIs, by file key. The print view
 * cannot send the bearer header, so it cannot load them itself.
 */
export async function fetchLogbookPhotos(api, entries) {
  const photos = entries
    .filter(({ visit }) => visit?.photos.length > 0)
    .slice(0, MAX_ILLUSTRATED_ENTRY_COUNT)
    .flatMap(({ visit }) => visit.photos);
  const dataUris = {};
  for (const { fileKey } of photos) dataUris[fileKey] ??= await fetchThumbnailDataUri(api, fileKey);
  return dataUris;
}
