import { useMemo } from 'react';

import { watchOwnMemberships } from '../lib/api/ownMemberships.js';
import { useUserId } from '../providers/SessionProvider.js';
import { queryKeys } from './queryKeys.js';
import { useLiveQuery } from './useLiveQuery.js';

export function useOwnMemberships() {
  const userId = useUserId();
  return useLiveQuery({
    queryKey: queryKeys.ownMemberships(),
    subscribe: (firebase, observer) => watchOwnMemberships(firebase, userId, observer),
  });
}

/** Returns the user's accepted memberships, and none until they have loaded. */
export function useAcceptedMemberships() {
  const { data: memberships } = useOwnMemberships();
  return useMemo(() => memberships?.filter((membership) => membership.status === 'accepted') ?? [], [memberships]);
}
