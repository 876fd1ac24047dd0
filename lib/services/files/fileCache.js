import { Directory, File, Paths } from 'expo-file-system';

import { ReasonError } from '../../../functions/domain/errors.js';
import { sanitiseFileName } from '../../../functions/domain/files.js';

export const SHARE_DIRECTORY = 'Shared';
export const PREVIEW_DIRECTORY = 'Previews';
// The pickers' own output, which outlives a pick only if the app is closed during it.
const PICKER_DIRECTORIES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];

let writeCount = 0;

/** `entry` is a `File` or a `Directory`, whose `delete` throws if it is missing. */
export function deleteIfExists(entry) {
  if (entry.exists) {
    entry.delete();
  }
}

/** Returns the written `File`. Each gets a directory of its own, because two files may have the same `name`. */
export function writeCacheFile(directoryName, { name, base64 }) {
  writeCount += 1;
  try {
    const cacheFile = new File(Paths.cache, directoryName, String(writeCount), sanitiseFileName(name));
    cacheFile.create({ intermediates: true, overwrite: true });
    cacheFile.write(base64, { encoding: 'base64' });
    return cacheFile;
  } catch (error) {
    throw new ReasonError('FILE_NOT_SAVED', `Writing to directoryName=${directoryName} failed: ${error.message}`);
  }
}

export async function clearFiles() {
  for (const directoryName of [SHARE_DIRECTORY, PREVIEW_DIRECTORY, ...PICKER_DIRECTORIES]) {
    deleteIfExists(new Directory(Paths.cache, directoryName));
  }
}
