import { collection, deleteDoc, doc, getDocs, query, setDoc, updateDoc, where } from 'firebase/firestore';
import { test } from 'node:test';

import { createSavedFilter } from '../../support/alerts.js';
import { createUser } from '../../support/factories.js';
import { defineRuleTests } from '../../support/personas.js';
import { assertFails, assertSucceeds, getFirestoreAs } from '../../support/rules.js';

const owner = await createUser();
const { id: filterId, ...filter } = await createSavedFilter(owner);
const personas = {
  owner,
  signedOut: null,
  colleague: await createUser(),
  verifier: await createUser({ isVerifier: true }),
};

function writeFilter(id, changes) {
  return setDoc(doc(getFirestoreAs(owner), 'savedFilters', id), { ...filter, ...changes });
}

for (const [description, operation] of Object.entries({
  "list the owner's filters": (firestore) =>
    getDocs(query(collection(firestore, 'savedFilters'), where('userId', '==', owner.id))),
  'create a filter for the owner': (firestore) => setDoc(doc(firestore, 'savedFilters', `${owner.id}_1`), filter),
  "switch the owner's filter": (firestore) => updateDoc(doc(firestore, 'savedFilters', filterId), { notify: false }),
  "delete the owner's filter": (firestore) => deleteDoc(doc(firestore, 'savedFilters', `${owner.id}_1`)),
})) {
  defineRuleTests(description, { personas, allowed: ['owner'], operation });
}

defineRuleTests('create their own filter', {
  personas: {
    verified: await createUser(),
    pending: await createUser({ status: 'pending' }),
    suspended: await createUser({ status: 'suspended' }),
  },
  allowed: ['verified'],
  operation: (firestore, user) =>
    setDoc(doc(firestore, 'savedFilters', `${user.id}_0`), { ...filter, userId: user.id }),
});

test('the 20th id is allowed', () => assertSucceeds(writeFilter(`${owner.id}_19`)));

for (const suffix of ['20', '01', '-1', '0_1', 'a']) {
  test(`an id that ends in _${suffix} is denied, which limits a user to 20 filters`, () =>
    assertFails(writeFilter(`${owner.id}_${suffix}`)));
}

for (const [description, changes] of Object.entries({
  "another user's id": { userId: personas.colleague.id },
  'a radius under 5 km': { radiusKm: 4 },
  'a radius over 100 km': { radiusKm: 101 },
  'an unknown type': { types: ['brunch'] },
  'a date that does not exist': { dateFrom: '2027-02-30' },
  'a name over 100 characters': { nameText: 'a'.repeat(101) },
  'more than 19 cells': { geohashes: Array(20).fill('u17') },
  'a notify value that is not a boolean': { notify: 'yes' },
  'an unknown field': { priority: 1 },
})) {
  test(`a filter with ${description} is denied`, () => assertFails(writeFilter(`${owner.id}_2`, changes)));
}
