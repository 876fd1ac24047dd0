const UNVERIFIED_STATUSES = ['pending', 'rejected'];

/**
 * Access levels, as predicates on a `users` document (null without one). Every callable and every route
 * declares one, so the server and the navigation guard cannot disagree.
 */
export const ACCESS = {
  anyone: () => true,
  signedOut: (account) => account === null,
  anyAccount: (account) => account !== null,
  notSuspended: (account) => account !== null && account.status !== 'suspended',
  unverified: (account) => UNVERIFIED_STATUSES.includes(account?.status),
  rejected: (account) => account?.status === 'rejected',
  suspended: (account) => account?.status === 'suspended' && !account.deletionStartedAt,
  beingDeleted: (account) => Boolean(account?.deletionStartedAt),
  verified: (account) => account?.status === 'verified',
  verifiedGp: (account) => account?.status === 'verified' && account.role !== 'staff',
  verifier: (account) => account?.status === 'verified' && account.isVerifier === true,
};
