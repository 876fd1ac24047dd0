import { createInvite, fetchInvitePage, fetchOpenInvites, revokeInvite } from '../lib/api/invites.js';
import { useUserId } from '../providers/SessionProvider.js';
import { combineQueries } from './combineQueries.js';
import { queryKeys } from './queryKeys.js';
import { useFetchQuery } from './useFetchQuery.js';
import { usePagedQuery } from './usePagedQuery.js';
import { useWriteMutation } from './useWriteMutation.js';

/** `data.openInvites` is complete, so that it can be counted. `data.allInvites` is paged, newest first. */
export function useOwnInvites() {
  const userId = useUserId();
  const openInvites = useFetchQuery({
    queryKey: queryKeys.invites('open'),
    fetchData: (firebase) => fetchOpenInvites(firebase, userId),
  });
  const allInvites = usePagedQuery({
    queryKey: queryKeys.invites('all'),
    fetchPage: (firebase, cursor) => fetchInvitePage(firebase, { userId, cursor }),
  });
  return { ...allInvites, ...combineQueries({ openInvites, allInvites }) };
}

export function useCreateInvite() {
  return useWriteMutation({ write: createInvite, invalidates: [queryKeys.invites()] });
}

export function useRevokeInvite() {
  return useWriteMutation({ write: revokeInvite, invalidates: [queryKeys.invites()] });
}
