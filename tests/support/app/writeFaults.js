// Faults for direct Firestore writes. The SDK retries on a broken connection by itself, so they are injected at
// its write functions instead of in the network.
let nextFault = null;

function createUnavailableError() {
  return Object.assign(new Error('Injected Firestore write fault'), { code: 'unavailable' });
}

async function runWrite(startWrite) {
  const fault = nextFault;
  nextFault = null;
  if (fault === 'request') {
    throw createUnavailableError();
  }
  await startWrite();
  if (fault === 'reply') {
    throw createUnavailableError();
  }
}

/** Returns the `firebase/firestore` module with every write function subject to the next fault. */
export function injectWriteFaults(firestoreModule) {
  const wrapWrite =
    (name) =>
    (...parameters) =>
      runWrite(() => firestoreModule[name](...parameters));

  function createBatch(firestore) {
    const batch = firestoreModule.writeBatch(firestore);
    const commitBatch = batch.commit.bind(batch);
    return Object.assign(batch, { commit: () => runWrite(commitBatch) });
  }

  return {
    ...firestoreModule,
    setDoc: wrapWrite('setDoc'),
    updateDoc: wrapWrite('updateDoc'),
    deleteDoc: wrapWrite('deleteDoc'),
    writeBatch: createBatch,
  };
}

export function resetWriteFaults() {
  nextFault = null;
}

/** The next direct write fails before it reaches the server. */
export function dropNextWrite() {
  nextFault = 'request';
}

/** The next direct write is stored, but the app sees a failure. */
export function dropNextWriteReply() {
  nextFault = 'reply';
}
