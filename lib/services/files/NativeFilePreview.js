import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { WebView } from 'react-native-webview';

import { ReasonError } from '../../../functions/domain/errors.js';
import { deleteIfExists, PREVIEW_DIRECTORY, writeCacheFile } from './fileCache.js';

// A link inside a PDF is outside this list, so it opens in the phone's browser.
const ALLOWED_ORIGINS = ['file://*'];

/**
 * Shows `file` in the platform's web view, which scrolls and zooms it. The file is on disk only while this is
 * mounted. A failure goes to the nearest error boundary.
 */
export function NativeFilePreview({ file, label }) {
  const { showBoundary } = useErrorBoundary();
  const [cacheFile] = useState(() => writeCacheFile(PREVIEW_DIRECTORY, file));
  useEffect(() => () => deleteIfExists(cacheFile), [cacheFile]);

  function handleError({ nativeEvent }) {
    showBoundary(new ReasonError('FILE_UNREADABLE', `WebView failed with code=${nativeEvent.code}`));
  }

  return (
    <WebView
      accessibilityLabel={label}
      source={{ uri: cacheFile.uri }}
      originWhitelist={ALLOWED_ORIGINS}
      allowFileAccess
      javaScriptEnabled={false}
      cacheEnabled={false}
      onError={handleError}
    />
  );
}
