import { useEffect } from 'react';

import { useOwnMemberships } from '../../../hooks/ownMemberships.js';
import { useStoredState } from '../../../providers/useStoredState.js';

/** `data` is the accepted membership: the requested one, else the last one shown, else the oldest, or null. */
export function useSelectedMembership(requestedOrgId) {
  const query = useOwnMemberships();
  const [storedOrgId, storeOrgId] = useStoredState('selectedOrgId');
  const memberships = query.data
    ?.filter((membership) => membership.status === 'accepted')
    .sort((left, right) => left.createdAt - right.createdAt);
  const findMembership = (orgId) => memberships?.find((membership) => membership.orgId === orgId);
  const isMemberOfRequested = findMembership(requestedOrgId) !== undefined;

  useEffect(() => {
    if (isMemberOfRequested) {
      storeOrgId(requestedOrgId);
    }
  }, [isMemberOfRequested, requestedOrgId, storeOrgId]);

  if (!memberships || storedOrgId === undefined) {
    return { ...query, data: undefined };
  }
  return { ...query, data: findMembership(requestedOrgId) ?? findMembership(storedOrgId) ?? memberships[0] ?? null };
}
