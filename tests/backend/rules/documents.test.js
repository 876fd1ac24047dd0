import { collection, deleteDoc, doc, getDoc, getDocs, query, setDoc, updateDoc, where } from 'firebase/firestore';
import { test } from 'node:test';

import { createDocument } from '../../support/documents.js';
import { createUser, readRecord } from '../../support/factories.js';
import { defineRuleTests } from '../../support/personas.js';
import { assertFails, getFirestoreAs } from '../../support/rules.js';

const owner = await createUser({ status: 'pending' });
const personas = {
  owner,
  signedOut: null,
  colleague: await createUser(),
  verifier: await createUser({ isVerifier: true }),
};
const documentPath = `documents/${(await createDocument(owner, { kind: 'register_proof' })).id}`;
const { fileKey } = await readRecord(`${documentPath}/versions/1`);

for (const [description, operation] of Object.entries({
  "list the owner's documents": (firestore) =>
    getDocs(query(collection(firestore, 'documents'), where('userId', '==', owner.id))),
  'list the versions of a document': (firestore) => getDocs(collection(firestore, documentPath, 'versions')),
  'change the title and expiry date': (firestore) =>
    updateDoc(doc(firestore, documentPath), { title: 'Uittreksel', expiresOn: '2030-09-01' }),
})) {
  defineRuleTests(description, { personas, allowed: ['owner'], operation });
}

for (const [description, operation] of Object.entries({
  'create a document': (firestore) => setDoc(doc(firestore, 'documents/new'), { userId: owner.id, title: 'VOG' }),
  'delete a document': (firestore) => deleteDoc(doc(firestore, documentPath)),
  'point a version at another file': (firestore) =>
    updateDoc(doc(firestore, documentPath, 'versions/1'), { fileKey: 'other' }),
  'read a file chunk': (firestore) => getDoc(doc(firestore, `files/${fileKey}/chunks/0`)),
})) {
  test(`the owner cannot ${description} directly`, () => assertFails(operation(getFirestoreAs(owner))));
}

for (const changes of [{ kind: 'vog' }, { currentVersion: 2 }, { userId: 'x' }, { title: '' }, { expiresOn: 'soon' }]) {
  test(`the owner cannot write ${JSON.stringify(changes)} to a document`, async () => {
    await assertFails(updateDoc(doc(getFirestoreAs(owner), documentPath), changes));
  });
}

test('a suspended user cannot read their own document', async () => {
  const user = await createUser({ status: 'suspended' });
  const document = await createDocument(user);

  await assertFails(getDoc(doc(getFirestoreAs(user), 'documents', document.id)));
});
