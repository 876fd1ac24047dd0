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

import { createNotification } from '../../support/alerts.js';
import { createUser } from '../../support/factories.js';
import { defineRuleTests } from '../../support/personas.js';
import { assertFails, getFirestoreAs } from '../../support/rules.js';

const owner = await createUser();
const { id: notificationId, ...notificationFields } = await createNotification(owner);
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

function getReference(firestore, id = notificationId) {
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
  operation: async (firestore, user) => getDoc(getReference(firestore, (await createNotification(user)).id)),
});

defineRuleTests('create a notification', {
  personas,
  allowed: [],
  operation: (firestore) => setDoc(getReference(firestore, 'new'), notificationFields),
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
