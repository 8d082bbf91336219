import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { ApiError } from '../services/apiError';

const A4_POINTS = { width: 595, height: 842 };
// iOS ignores the HTML's @page margins, and Android ignores these.
const MARGIN_POINTS = { top: 45, right: 45, bottom: 45, left: 45 };

// Path separators, and what expo-file-system leaves unescaped but Android's java.net.URI rejects.
const UNSAFE_NAME_PATTERN = /[/\\:[\]|^]/g;

function openCacheFile(name) {
  return new File(Paths.cache, name.replace(UNSAFE_NAME_PATTERN, '_'));
}

export const documents = {
  /** Returns a LocalFile, or null if the user cancels. */
  async pickDocument(mimeTypes = ['*/*']) {
    const { assets } = await getDocumentAsync({ type: mimeTypes });
    if (!assets) return null;
    const { uri, name, size, mimeType = 'application/octet-stream' } = assets[0];
    return { uri, name, size, mime: mimeType };
  },
  /** Returns the local URI of the download. */
  async downloadFile({ uri, headers }, name) {
    try {
      const options = { headers, idempotent: true };
      return (await File.downloadFileAsync(uri, openCacheFile(name), options)).uri;
    } catch (error) {
      throw new ApiError({ code: 'download_failed', detail: error.message });
    }
  },
  /** Returns the local URI of an A4 PDF. */
  async printHtmlToPdf(html, name) {
    const { uri } = await printToFileAsync({ html, ...A4_POINTS, margins: MARGIN_POINTS });
    const namedFile = openCacheFile(name);
    await new File(uri).move(namedFile, { overwrite: true });
    return namedFile.uri;
  },
  shareFile: (uri, mime) => shareAsync(uri, { mimeType: mime }),
};
