import { Image } from 'react-native';

import { assertFileSize, countDecodedBytes, PDF_MIME } from '../functions/domain/files.js';
import { formatDataUri } from '../lib/format/files.js';

const DEFAULT_PICK = { name: 'document.pdf', mime: PDF_MIME, base64: btoa('%PDF-1.4\n%%EOF\n') };

function FakeFilePreview({ file, label }) {
  return <Image accessible aria-label={label} source={{ uri: formatDataUri(file) }} />;
}

/** A `fileService` in memory. `sharedFiles` holds what has been shared or opened since the last `clearFiles`. */
export function createFakeFileService() {
  const queuedPicks = [];
  const sharedFiles = [];

  async function shareFile(file) {
    sharedFiles.push(file);
  }

  return {
    sharedFiles,
    shareFile,
    openFile: shareFile,
    canPreviewFile: () => true,
    FilePreview: FakeFilePreview,
    /** `outcome` is an error, or the fields in which the file differs from a small PDF. */
    queuePick(outcome = {}) {
      queuedPicks.push(outcome);
    },
    /** With an empty queue, the user cancels. */
    async pickFile() {
      const outcome = queuedPicks.shift();
      if (!outcome) {
        return null;
      }
      if (outcome instanceof Error) {
        throw outcome;
      }
      const file = { ...DEFAULT_PICK, ...outcome };
      const sizeBytes = countDecodedBytes(file.base64);
      assertFileSize(sizeBytes);
      return { ...file, sizeBytes };
    },
    async clearFiles() {
      sharedFiles.length = 0;
    },
  };
}
