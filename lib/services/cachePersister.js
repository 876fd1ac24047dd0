import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';

import { serialiseCache } from './serialiseCache.js';

const STORAGE_KEY = 'queryCache';
/** Raise this when the shape of persisted query data changes. A cache with another version is discarded. */
const CACHE_VERSION = 1;

/** One persister for the app's lifetime, so that `removeClient` also cancels a throttled write. */
export const cachePersister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: STORAGE_KEY,
  serialize: serialiseCache,
});

/** A stored cache whose buster differs is deleted unread, so no user ever opens another's. */
export function getCacheBuster(userId) {
  return `${CACHE_VERSION}:${userId}`;
}
