import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { test } from 'node:test';

import { buildNotification } from '../../../functions/src/infrastructure/notifications.js';
import { createUser, storeRecord } from '../../support/factories.js';
import { defineRuleTests } from '../../support/personas.js';
import { assertFails, getFirestoreAs } from '../../support/rules.js';

function buildDigest(user) {
  return buildNotification({ userId: user.id, kind: 'alert_digest', path: 'inbox' }, Date.now());
}

const owner = await createUser();
const notification = await storeRecord('notifications', buildDigest(owner));
const personas = {
  owner,
  signedOut: null,
  colleague: await createUser(),
  verifier: await createUser({ isVerifier: true }),
};
const unverifiedPersonas = {
  pending: await createUser({ status: 'pending' }),
  suspended: await createUser({ status: 'suspended' }),
};

function getReference(firestore, { id } = notification) {
  return doc(firestore, 'notifications', id);
}

defineRuleTests("list the owner's inbox", {
  personas,
  allowed: ['owner'],
  operation: (firestore) => getDocs(query(collection(firestore, 'notifications'), where('userId', '==', owner.id))),
});

defineRuleTests("mark the owner's notification as read", {
  personas,
  allowed: ['owner'],
  operation: (firestore) => updateDoc(getReference(firestore), { readAt: serverTimestamp() }),
});

defineRuleTests('read their own notification', {
  personas: unverifiedPersonas,
  allowed: ['pending'],
  operation: async (firestore, user) =>
    getDoc(getReference(firestore, await storeRecord('notifications', buildDigest(user)))),
});

defineRuleTests('create a notification', {
  personas,
  allowed: [],
  operation: (firestore) => setDoc(getReference(firestore, { id: 'new' }), buildDigest(owner)),
});

defineRuleTests('delete a notification', {
  personas,
  allowed: [],
  operation: (firestore) => deleteDoc(getReference(firestore)),
});

for (const [description, changes] of Object.entries({
  'change the path': { path: 'profile', readAt: serverTimestamp() },
  'hand it to another user': { userId: personas.colleague.id, readAt: serverTimestamp() },
  'choose the time of reading': { readAt: new Date(0) },
})) {
  test(`the owner of a notification cannot ${description}`, () =>
    assertFails(updateDoc(getReference(getFirestoreAs(owner)), changes)));
}
