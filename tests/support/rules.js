import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { readFileSync } from 'node:fs';
import { after } from 'node:test';

import { projectId } from './backend.js';

export { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

// The SDK logs every denied write, which is what these tests provoke.
setLogLevel('silent');

const environment = await initializeTestEnvironment({
  projectId,
  firestore: { rules: readFileSync('firestore.rules', 'utf8') },
});
after(() => environment.cleanup());

// Each client opens its own connection, which takes longer than the operation under test.
const clientsByUserId = new Map();

/** Returns a client Firestore that is subject to the rules, signed in as `user`, or signed out for null. */
export function getFirestoreAs(user) {
  if (!clientsByUserId.has(user?.id)) {
    const context = user ? environment.authenticatedContext(user.id) : environment.unauthenticatedContext();
    clientsByUserId.set(user?.id, context.firestore());
  }
  return clientsByUserId.get(user?.id);
}
