export const TEST_PASSWORD = 'dienstkring-demo';

/** An open invite in `seed/invites.js`, to try registration with. */
export const TEST_INVITE_CODE = 'K7QM4XRD';

/** The seeded accounts to explore the app with. Each `userId` is in `seed/people.js`. */
export const TEST_LOGINS = [
  { userId: 'marieke', description: 'practice holder' },
  { userId: 'sanne', description: 'locum' },
  { userId: 'joost', description: 'locum' },
  { userId: 'pieter', description: 'coordinator' },
  { userId: 'vera', description: 'verifier' },
  { userId: 'noor', description: 'new, without any data' },
  { userId: 'tim', description: 'awaiting verification' },
  { userId: 'daan', description: 'rejected' },
  { userId: 'bram', description: 'suspended' },
];

export function getTestEmail(userId) {
  return `${userId}@example.com`;
}
