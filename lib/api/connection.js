import { disableNetwork, doc, enableNetwork, onSnapshot } from 'firebase/firestore';

// Firestore's own limit. It starts counting only once Auth has restored the session, which can take a minute.
const FIRST_ANSWER_TIMEOUT_MS = 10_000;

/**
 * Calls `onChange(isReachable)` as Firestore loses and regains its connection. It shares the listener on the
 * user's own account, so it costs no reads.
 */
export function watchReachability(firebase, userId, onChange) {
  const timer = setTimeout(() => onChange(false), FIRST_ANSWER_TIMEOUT_MS);

  function reportReachability(isReachable) {
    clearTimeout(timer);
    onChange(isReachable);
  }

  const unsubscribe = onSnapshot(
    doc(firebase.firestore, 'users', userId),
    { includeMetadataChanges: true },
    (snapshot) => reportReachability(!snapshot.metadata.fromCache),
    // A refusal, as happens at sign-out, is an answer from the server too.
    () => reportReachability(true),
  );
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/** Enabling reconnects every listener at once, where the SDK alone would back off for up to a minute. */
export function setNetworkEnabled(firebase, isEnabled) {
  return isEnabled ? enableNetwork(firebase.firestore) : disableNetwork(firebase.firestore);
}

/** Ends the SDK's back-off. It queues both steps at once, so no other change can come between them. */
export function restartNetwork(firebase) {
  return Promise.all([disableNetwork(firebase.firestore), enableNetwork(firebase.firestore)]);
}
