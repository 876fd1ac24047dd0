// The app's own scheme has no host. Any other URL has one, which Expo may follow with `--/`.
const URL_PREFIX_PATTERN = /^(dienstkring:\/*|[\w+.-]+:\/\/[^/]*\/?(--\/)?)/i;
const LAUNCHER_PATH = 'expo-development-client';

/** Returns the in-app path of a URL: `shifts/abc` for `dienstkring://shifts/abc`. It is empty if there is none. */
export function getLinkPath(url) {
  const path = url.replace(URL_PREFIX_PATTERN, '');
  return path.startsWith(LAUNCHER_PATH) ? '' : path;
}
