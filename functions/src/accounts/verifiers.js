export function getQueueQuery(firestore) {
  return firestore.collection('users').where('status', '==', 'pending').orderBy('submittedAt');
}

/** The fields of a `users` record that a verifier sees in a list. */
export function getAccountSummary({ id, name, role, status, isVerifier, registerNumber, homePlace, submittedAt }) {
  return { id, name, role, status, isVerifier, registerNumber, placeName: homePlace, submittedAt };
}
