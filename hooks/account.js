import { skipToken, useQuery } from '@tanstack/react-query';

import { fetchProfile, updateAccount, updateHomeLocation, updateProfile, watchAccount } from '../lib/api/users.js';
import { useUserId } from '../providers/SessionProvider.js';
import { queryKeys } from './queryKeys.js';
import { useFetchQuery } from './useFetchQuery.js';
import { useLiveQuery } from './useLiveQuery.js';
import { useWriteMutation } from './useWriteMutation.js';

/** Listens to the user's own `users` document. The navigation guard calls this; screens call `useAccount`. */
export function useAccountQuery() {
  const userId = useUserId();
  return useLiveQuery({
    queryKey: queryKeys.account(),
    subscribe: (firebase, observer) => watchAccount(firebase, userId, observer),
    enabled: userId !== null,
  });
}

/** Returns the user's own `users` record. The guard renders no signed-in screen without it. */
export function useAccount() {
  return useQuery({ queryKey: queryKeys.account(), queryFn: skipToken }).data ?? null;
}

/** `mutate({ changes })` writes owner fields of the account. A key may be a dotted path. */
export function useUpdateAccount() {
  const userId = useUserId();
  return useWriteMutation({ write: (firebase, { changes }) => updateAccount(firebase, userId, changes) });
}

export function useProfile(userId) {
  return useFetchQuery({
    queryKey: queryKeys.profile(userId),
    fetchData: (firebase) => fetchProfile(firebase, userId),
  });
}

export function useUpdateProfile() {
  const userId = useUserId();
  return useWriteMutation({
    write: (firebase, { changes }) => updateProfile(firebase, userId, changes),
    invalidates: [queryKeys.profile(userId)],
  });
}

export function useUpdateHomeLocation() {
  const account = useAccount();
  return useWriteMutation({
    write: (firebase, { place }) => updateHomeLocation(firebase, account, place),
    invalidates: [queryKeys.profile(), queryKeys.savedFilters()],
  });
}
