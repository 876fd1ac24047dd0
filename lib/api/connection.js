import { disableNetwork, doc, enableNetwork, onSnapshot } from 'firebase/firestore';

/**
 * Calls `onChange(isReachable)` as Firestore loses and regains its connection. It shares the listener on the
 * user's own account, so it costs no reads.
 */
export function watchReachability(firebase, userId, onChange) {
  return onSnapshot(
    doc(firebase.firestore, 'users', userId),
    { includeMetadataChanges: true },
    (snapshot) => onChange(!snapshot.metadata.fromCache),
    // A refusal, as happens at sign-out, is an answer from the server too.
    () => onChange(true),
  );
}

/** Enabling reconnects every listener at once, where the SDK alone would back off for up to a minute. */
export function setNetworkEnabled(firebase, isEnabled) {
  return isEnabled ? enableNetwork(firebase.firestore) : disableNetwork(firebase.firestore);
}
