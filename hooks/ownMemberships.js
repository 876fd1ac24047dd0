import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { applyToOrganisation, setMembershipDocuments, watchOwnMemberships } from '../lib/api/ownMemberships.js';
import { useUserId } from '../providers/SessionProvider.js';
import { evictRevokedQueries } from './evictRevokedQueries.js';
import { queryKeys } from './queryKeys.js';
import { useLiveQuery } from './useLiveQuery.js';
import { useWriteMutation } from './useWriteMutation.js';

/** Each snapshot is compared with the stored one, so access lost while the app was closed is evicted too. */
export function useOwnMemberships() {
  const userId = useUserId();
  const queryClient = useQueryClient();
  const queryKey = queryKeys.ownMemberships();
  return useLiveQuery({
    queryKey,
    subscribe: (firebase, observer) =>
      watchOwnMemberships(firebase, userId, {
        ...observer,
        next: (memberships) => {
          const previousMemberships = queryClient.getQueryData(queryKey) ?? [];
          observer.next(memberships);
          evictRevokedQueries(queryClient, previousMemberships, memberships);
        },
      }),
  });
}

/** `data` is the user's membership of one organisation, in any status, or null. */
export function useOwnMembership(orgId) {
  const query = useOwnMemberships();
  return { ...query, data: query.data && (query.data.find((membership) => membership.orgId === orgId) ?? null) };
}

/** Returns the user's accepted memberships, and none until they have loaded. */
export function useAcceptedMemberships() {
  const { data: memberships } = useOwnMemberships();
  return useMemo(() => memberships?.filter((membership) => membership.status === 'accepted') ?? [], [memberships]);
}

export function useApplyToOrganisation() {
  return useWriteMutation({ write: applyToOrganisation });
}

export function useSetMembershipDocuments() {
  return useWriteMutation({ write: setMembershipDocuments });
}
