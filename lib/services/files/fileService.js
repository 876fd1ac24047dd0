import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { ReasonError } from '../../../functions/domain/errors.js';
import { PDF_MIME } from '../../../functions/domain/files.js';
import { clearFiles, SHARE_DIRECTORY, writeCacheFile } from './fileCache.js';
import { NativeFilePreview } from './NativeFilePreview.js';
import { pickFile } from './pickFile.js';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** Android's web view cannot render a PDF. */
function canPreviewFile({ mime }) {
  return Platform.OS === 'ios' || mime !== PDF_MIME;
}

/** The file stays until `clearFiles`, because the receiving app may read it after the share sheet has closed. */
async function shareFile(file) {
  await shareAsync(writeCacheFile(SHARE_DIRECTORY, file).uri, { mimeType: file.mime });
}

/** Opens a file that fails `canPreviewFile` in the Android app for its type. */
async function openFile(file) {
  const { contentUri } = writeCacheFile(SHARE_DIRECTORY, file);
  const intent = { data: contentUri, type: file.mime, flags: FLAG_GRANT_READ_URI_PERMISSION };
  try {
    await startActivityAsync('android.intent.action.VIEW', intent);
  } catch (error) {
    throw new ReasonError('NO_APP_AVAILABLE', `No activity opened mime=${file.mime}: ${error.message}`);
  }
}

/** The phone's files. A file is `{ name, mime, base64 }`, where `name` ends in its extension. */
export function createFileService() {
  return { pickFile, shareFile, openFile, canPreviewFile, clearFiles, FilePreview: NativeFilePreview };
}
