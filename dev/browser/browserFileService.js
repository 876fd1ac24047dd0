import { getDocumentAsync } from 'expo-document-picker';
import { Image } from 'react-native';

import {
  assertFileSize,
  JPEG_MIME,
  PDF_MIME,
  PNG_MIME,
  sanitiseFileName,
  UPLOAD_MIMES,
} from '../../functions/domain/files.js';
import { formatDataUri } from '../../lib/format/files.js';

/** Every source opens the browser's file dialog, and photos are not re-encoded. */
async function pickFile(source) {
  const type = source === 'files' ? UPLOAD_MIMES : [JPEG_MIME, PNG_MIME];
  const { canceled, assets } = await getDocumentAsync({ type, base64: true });
  if (canceled) {
    return null;
  }
  const [{ name, mimeType, size, base64: dataUri }] = assets;
  assertFileSize(size);
  return { name, mime: mimeType || PDF_MIME, sizeBytes: size, base64: dataUri.split(',').at(-1) };
}

async function downloadFile(file) {
  const link = document.createElement('a');
  link.href = formatDataUri(file);
  link.download = sanitiseFileName(file.name);
  link.click();
}

function BrowserFilePreview({ file, label }) {
  const source = { uri: formatDataUri(file) };
  return <Image aria-label={label} source={source} resizeMode="contain" style={{ flex: 1 }} />;
}

/** Like Android, it previews images and hands a PDF to another program. */
export function createBrowserFileService() {
  return {
    pickFile,
    shareFile: downloadFile,
    openFile: downloadFile,
    canPreviewFile: ({ mime }) => mime !== PDF_MIME,
    // A page cannot delete what the browser has downloaded.
    clearFiles: async () => {},
    FilePreview: BrowserFilePreview,
  };
}
