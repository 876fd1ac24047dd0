import {
  endMembership,
  fetchMembers,
  fetchMembershipDocuments,
  reviewMembership,
  setMemberRole,
  watchApplications,
  watchMembership,
} from '../lib/api/members.js';
import { queryKeys } from './queryKeys.js';
import { useFetchQuery } from './useFetchQuery.js';
import { useLiveQuery } from './useLiveQuery.js';
import { useWriteMutation } from './useWriteMutation.js';

/** `data` lists `{ id, name, role, userRole }` by name, with `phone` and `isSuspended` for a coordinator. */
export function useMembers(orgId) {
  return useFetchQuery({ queryKey: queryKeys.members(orgId), fetchData: (firebase) => fetchMembers(firebase, orgId) });
}

/** The open applications, oldest first. For coordinators. */
export function useApplications(orgId) {
  return useLiveQuery({
    queryKey: queryKeys.applications(orgId),
    subscribe: (firebase, observer) => watchApplications(firebase, orgId, observer),
  });
}

export function useMembership(membershipId) {
  return useLiveQuery({
    queryKey: queryKeys.membership(membershipId),
    subscribe: (firebase, observer) => watchMembership(firebase, membershipId, observer),
  });
}

export function useMembershipDocuments({ id, documentIds }) {
  return useFetchQuery({
    queryKey: queryKeys.membershipDocuments(id, documentIds),
    fetchData: (firebase) => fetchMembershipDocuments(firebase, id),
  });
}

export function useReviewMembership() {
  return useWriteMutation({ write: reviewMembership, invalidates: [queryKeys.members()] });
}

export function useSetMemberRole() {
  return useWriteMutation({ write: setMemberRole, invalidates: [queryKeys.members()] });
}

/** Withdraws an application or ends a membership, which also releases that member's future work. */
export function useEndMembership() {
  return useWriteMutation({
    write: endMembership,
    invalidates: [
      queryKeys.members(),
      queryKeys.roster(),
      queryKeys.rosterEditor(),
      queryKeys.organisationOffer(),
      queryKeys.agenda(),
    ],
  });
}
