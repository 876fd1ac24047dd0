import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { test } from 'node:test';

import { createUser } from '../../support/factories.js';
import { assertFails, assertSucceeds, getFirestoreAs } from '../../support/rules.js';

function getUserReference(caller, user = caller) {
  return doc(getFirestoreAs(caller), 'users', user.id);
}

for (const status of ['pending', 'verified', 'rejected', 'suspended']) {
  test(`a ${status} user reads their own account`, async () => {
    await assertSucceeds(getDoc(getUserReference(await createUser({ status }))));
  });
}

test('a verifier cannot read another account', async () => {
  await assertFails(getDoc(getUserReference(await createUser({ isVerifier: true }), await createUser())));
});

test('accounts cannot be listed', async () => {
  await assertFails(getDocs(collection(getFirestoreAs(await createUser()), 'users')));
});

for (const changes of [
  { homePlace: 'Zeist', homeLat: 52.08, homeLon: 5.24 },
  { phone: '+31612345678' },
  { locale: 'en' },
  { 'settings.notifications.chat': false },
]) {
  test(`the owner writes ${JSON.stringify(changes)}`, async () => {
    await assertSucceeds(updateDoc(getUserReference(await createUser()), changes));
  });
}

for (const changes of [
  { status: 'verified' },
  { role: 'staff' },
  { isVerifier: true },
  { name: 'Other Name' },
  { registerNumber: '00000000000' },
  { pushToken: 'token' },
  { unknownField: 1 },
  { homeLat: 'north' },
  { locale: 'fr' },
  { settings: {} },
  { 'settings.notifications.chat': 'off' },
]) {
  test(`the owner cannot write ${JSON.stringify(changes)}`, async () => {
    await assertFails(updateDoc(getUserReference(await createUser({ status: 'pending' })), changes));
  });
}

test('another user cannot write an account', async () => {
  await assertFails(updateDoc(getUserReference(await createUser(), await createUser()), { locale: 'en' }));
});

test('a suspended user cannot write their account', async () => {
  await assertFails(updateDoc(getUserReference(await createUser({ status: 'suspended' })), { locale: 'en' }));
});

test('a signed-in user without an account cannot create one', async () => {
  await assertFails(setDoc(getUserReference({ id: 'uninvited' }), { status: 'verified' }));
});

test('the owner cannot delete their account document', async () => {
  await assertFails(deleteDoc(getUserReference(await createUser())));
});
