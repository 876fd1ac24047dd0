import { deleteDoc, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';
import { test } from 'node:test';

import { fetchReviewedFormsPage } from '../../../lib/api/reregistration.js';
import { storeRecord } from '../../support/factories.js';
import { addUserToOrganisation } from '../../support/organisations.js';
import { createPersonas, defineRuleTests } from '../../support/personas.js';
import { buildFormRecord, FORM_ANSWERS, LAST_YEAR } from '../../support/reregForms.js';
import { assertFails, getFirestoreAs } from '../../support/rules.js';

const { organisation, personas } = await createPersonas();

function createForm(firestore, owner, fields) {
  const { id, ...form } = buildFormRecord(organisation, owner, fields);
  return setDoc(doc(firestore, 'reregForms', id), form);
}

/** Stores a form of the `member` persona, and returns its reference in `firestore`. */
async function storeMemberForm(firestore, status) {
  const form = await storeRecord(
    'reregForms',
    buildFormRecord(organisation, personas.member, { year: LAST_YEAR - 1, status }),
  );
  return doc(firestore, 'reregForms', form.id);
}

defineRuleTests('create their own draft', {
  personas,
  allowed: ['member', 'coordinator'],
  operation: (firestore, user) => createForm(firestore, { ...personas.member, ...user }),
});

for (const [status, readers, writers] of [
  ['draft', ['member'], ['member']],
  ['submitted', ['member', 'coordinator'], []],
  ['returned', ['member', 'coordinator'], ['member']],
  ['approved', ['member', 'coordinator'], []],
]) {
  defineRuleTests(`read the member's ${status} form`, {
    personas,
    allowed: readers,
    operation: async (firestore) => getDoc(await storeMemberForm(firestore, status)),
  });

  defineRuleTests(`change the hours of the member's ${status} form`, {
    personas,
    allowed: writers,
    operation: async (firestore) => updateDoc(await storeMemberForm(firestore, status), { hoursWorked: 200 }),
  });
}

defineRuleTests('list the reviewed forms', {
  personas,
  allowed: ['coordinator'],
  operation: (firestore) => fetchReviewedFormsPage({ firestore }, organisation.id, null),
});

for (const fields of [
  { status: 'approved' },
  { userName: 'Other Name' },
  { id: 'unrelated-id' },
  { hoursWorked: -1 },
  { answers: { ...FORM_ANSWERS, remarks: 'x'.repeat(1001) } },
]) {
  test(`a member cannot create a form with an invalid ${Object.keys(fields)}`, async () => {
    const { user } = await addUserToOrganisation(organisation);

    await assertFails(createForm(getFirestoreAs(user), user, fields));
  });
}

test('the owner cannot approve their returned form', async () => {
  await assertFails(
    updateDoc(await storeMemberForm(getFirestoreAs(personas.member), 'returned'), { status: 'approved' }),
  );
});

test('the owner cannot delete their submitted form', async () => {
  await assertFails(deleteDoc(await storeMemberForm(getFirestoreAs(personas.member), 'submitted')));
});
