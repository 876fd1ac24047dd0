import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { ReasonError } from '../../../functions/domain/errors.js';
import {
  appendExtension,
  assertFileSize,
  JPEG_MIME,
  PDF_MIME,
  PNG_MIME,
  removeExtension,
  sanitiseFileName,
} from '../../../functions/domain/files.js';
import { i18n } from '../../i18n/index.js';
import { convertToJpeg } from './convertToJpeg.js';
import { deleteIfExists } from './fileCache.js';

const PHOTO_MIMES = [JPEG_MIME, 'image/heic', 'image/heif'];
const IMAGE_PICKER_OPTIONS = { mediaTypes: ['images'] };

async function launchCamera() {
  const { granted, canAskAgain } = await requestCameraPermissionsAsync();
  if (!granted) {
    const reason = canAskAgain ? 'CAMERA_DENIED' : 'CAMERA_BLOCKED';
    throw new ReasonError(reason, `Camera permission denied with canAskAgain=${canAskAgain}`);
  }
  try {
    return await launchCameraAsync(IMAGE_PICKER_OPTIONS);
  } catch (error) {
    throw new ReasonError('CAMERA_UNAVAILABLE', `launchCameraAsync failed: ${error.message}`);
  }
}

const PICKERS_BY_SOURCE = {
  camera: launchCamera,
  // The system's photo picker needs no permission, so it also works with limited or denied library access.
  photos: () => launchImageLibraryAsync(IMAGE_PICKER_OPTIONS),
  files: () => getDocumentAsync({ type: [PDF_MIME, PNG_MIME, ...PHOTO_MIMES], copyToCacheDirectory: true }),
};

/** Reads the temporary file at `uri` and deletes it. The size is checked first, to keep a huge file out of memory. */
async function consumeFile({ uri, name, mime }) {
  const file = new File(uri);
  try {
    assertFileSize(file.size);
    return { name: sanitiseFileName(name), mime, sizeBytes: file.size, base64: await file.base64() };
  } finally {
    deleteIfExists(file);
  }
}

async function consumePhoto({ uri, name }) {
  const baseName = name ? removeExtension(name) : i18n.t('files.photoName');
  try {
    const jpegUri = await convertToJpeg(uri);
    return await consumeFile({ uri: jpegUri, name: appendExtension(baseName, JPEG_MIME), mime: JPEG_MIME });
  } finally {
    // For an unknown media type, Android returns the `content://` URI of the user's original, not a copy.
    if (uri.startsWith('file://')) {
      deleteIfExists(new File(uri));
    }
  }
}

/** `source` is camera, photos or files. Returns `{ name, mime, base64, sizeBytes }`, or null if the user cancels. */
export async function pickFile(source) {
  try {
    const { canceled, assets } = await PICKERS_BY_SOURCE[source]();
    if (canceled) {
      return null;
    }
    const [{ uri, name, mimeType }] = assets;
    const isPhoto = source !== 'files' || PHOTO_MIMES.includes(mimeType);
    return await (isPhoto ? consumePhoto({ uri, name }) : consumeFile({ uri, name, mime: mimeType ?? PDF_MIME }));
  } catch (error) {
    if (error instanceof ReasonError) {
      throw error;
    }
    throw new ReasonError('FILE_UNREADABLE', `Picking from source=${source} failed: ${error.message}`);
  }
}
