import { focusManager, QueryClient, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { DAY_MS, MINUTE_MS } from '../functions/domain/amsterdamTime.js';
import { isRetryableError } from '../lib/api/errors.js';
import { cachePersister, getCacheBuster } from '../lib/services/cachePersister.js';
import { useUserId } from './SessionProvider.js';
import { useConnectivitySync } from './useConnectivitySync.js';

// Below 24.8 days, the longest delay that `setTimeout` accepts for `gcTime`.
const CACHE_MAX_AGE_MS = 21 * DAY_MS;
// Short, because inputs hold passwords and files. Not 0: a pending mutation renews this timer until it settles.
const MUTATION_GC_TIME_MS = 1000;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: CACHE_MAX_AGE_MS,
        staleTime: MINUTE_MS / 2,
        retry: (failureCount, error) => failureCount === 0 && isRetryableError(error),
      },
      // The default would queue an offline write and send it later, unseen.
      mutations: { networkMode: 'always', gcTime: MUTATION_GC_TIME_MS },
    },
  });
}

function RestoredContent({ children }) {
  return useIsRestoring() ? null : children;
}

/** Provides the signed-in user's query cache. Queries whose key starts with one of `persistedNames` are stored. */
export function QueryProvider({ persistedNames, children }) {
  const userId = useUserId();
  const [queryClient] = useState(createQueryClient);
  useConnectivitySync();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (userId === null) {
      cachePersister.removeClient();
    }
  }, [userId]);

  const persistOptions = {
    persister: cachePersister,
    buster: getCacheBuster(userId),
    maxAge: CACHE_MAX_AGE_MS,
    dehydrateOptions: {
      // Not the default test on `status`, which drops a query whose refetch failed.
      shouldDehydrateQuery: (query) => query.state.data !== undefined && persistedNames.includes(query.queryKey[0]),
    },
  };
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <RestoredContent>{children}</RestoredContent>
    </PersistQueryClientProvider>
  );
}
