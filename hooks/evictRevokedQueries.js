import { isCoordinatorMembership } from '../functions/domain/organisations.js';

/** For each level of access to an organisation, the queries that can hold data of that level. */
const ACCESS_LEVELS = [
  {
    grantsAccess: (membership) => membership?.status === 'accepted',
    queryNames: ['members', 'organisationOffer', 'roster', 'search', 'seriesShifts', 'shift'],
  },
  {
    grantsAccess: isCoordinatorMembership,
    queryNames: [
      'applications',
      'invoice',
      'invoicing',
      'members',
      'membership',
      'membershipDocuments',
      'organisationBilling',
      'reregReviews',
      'rosterConflicts',
      'rosterEditor',
      'rosteredWork',
      'seriesResponses',
      'shiftResponses',
    ],
  },
];

/** Key and data shapes differ per query, but each holds `orgId`, alone or at the start of a composite id. */
function refersToOrganisation({ queryKey, state }, orgId) {
  return JSON.stringify([queryKey, state.data]).includes(`"${orgId}`);
}

/** Its reply may predate the revocation, and there is no data yet that tells which organisation it concerns. */
function isFirstFetchInFlight({ state }) {
  return state.data === undefined && state.fetchStatus === 'fetching';
}

/** Empties the queries that `previousMemberships` allowed and `memberships` no longer do, on disk too. */
export function evictRevokedQueries(queryClient, previousMemberships, memberships) {
  for (const previousMembership of previousMemberships) {
    const { orgId } = previousMembership;
    const membership = memberships.find((candidate) => candidate.orgId === orgId);
    const revokedNames = ACCESS_LEVELS.filter(
      ({ grantsAccess }) => grantsAccess(previousMembership) && !grantsAccess(membership),
    ).flatMap((level) => level.queryNames);

    queryClient.resetQueries({
      predicate: (query) =>
        revokedNames.includes(query.queryKey[0]) && (refersToOrganisation(query, orgId) || isFirstFetchInFlight(query)),
    });
  }
}
