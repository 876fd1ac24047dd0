import { collection, doc, getDoc, getDocs, query, setDoc, updateDoc, where } from 'firebase/firestore';
import { test } from 'node:test';

import { createVerifier, storeInvite } from '../../support/accounts.js';
import { callFunction } from '../../support/backend.js';
import { createPoster, createShift, createUser, storeRecord } from '../../support/factories.js';
import { defineRuleTests } from '../../support/personas.js';
import { assertFails, assertSucceeds, getFirestoreAs } from '../../support/rules.js';

const personas = {
  signedOut: null,
  uninvited: { id: 'uninvited' },
  pending: await createUser({ status: 'pending' }),
  inviter: await createPoster(),
  verifier: await createVerifier(),
};
const { inviter, verifier } = personas;
const invite = await storeInvite(inviter);

defineRuleTests('read an invite by its code', {
  personas,
  allowed: ['inviter'],
  operation: (firestore) => getDoc(doc(firestore, 'invites', invite.code)),
});

defineRuleTests("list the inviter's invites", {
  personas,
  allowed: ['inviter'],
  operation: (firestore) => getDocs(query(collection(firestore, 'invites'), where('inviterId', '==', inviter.id))),
});

defineRuleTests('create an invite', {
  personas,
  allowed: [],
  operation: (firestore) => setDoc(doc(firestore, 'invites', 'AAAAAAAA'), invite),
});

defineRuleTests('extend an invite', {
  personas,
  allowed: [],
  operation: (firestore) => updateDoc(doc(firestore, 'invites', invite.code), { expiresAt: new Date('2100-01-01') }),
});

for (const collectionName of ['auditLog', 'registerNumbers', 'rateLimits', 'emailLocks']) {
  for (const [verb, operation] of [
    ['read', getDoc],
    ['write', (reference) => setDoc(reference, { userId: verifier.id })],
  ]) {
    test(`a verifier cannot ${verb} ${collectionName}`, async () => {
      const { id } = await storeRecord(collectionName, { userId: verifier.id });

      await assertFails(operation(doc(getFirestoreAs(verifier), collectionName, id)));
    });
  }
}

test("the rules refuse a suspended user's existing token at once", async () => {
  const user = await createUser();
  const shiftReference = doc(getFirestoreAs(user), 'shifts', (await createShift(inviter)).id);
  await assertSucceeds(getDoc(shiftReference));

  await callFunction(verifier, 'reviewAccount', { userId: user.id, status: 'suspended' });

  await assertFails(getDoc(shiftReference));
});
