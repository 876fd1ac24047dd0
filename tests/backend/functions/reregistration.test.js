import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertRefusal } from '../../support/assertions.js';
import { callFunction } from '../../support/backend.js';
import { readRecord, storeRecord } from '../../support/factories.js';
import {
  addUserToOrganisation,
  createCoordinatedOrganisation,
  defineCallableAccessTests,
  listNotificationKinds,
} from '../../support/organisations.js';
import { createPersonas } from '../../support/personas.js';
import { buildFormRecord, FORM_ANSWERS, LAST_YEAR } from '../../support/reregForms.js';

const { organisation, personas } = await createPersonas();

function submitFormAs(user, fields = {}) {
  return callFunction(user, 'submitReregForm', {
    orgId: organisation.id,
    year: LAST_YEAR,
    hoursWorked: 96,
    answers: FORM_ANSWERS,
    ...fields,
  });
}

async function storeForm(status, owner) {
  const user = owner ?? (await addUserToOrganisation(organisation)).user;
  const fields = { status, submittedAt: new Date(), reviewedAt: new Date() };
  const form = await storeRecord('reregForms', buildFormRecord(organisation, user, fields));
  return { user, formId: form.id };
}

function reviewForm(input) {
  return callFunction(personas.coordinator, 'reviewReregForm', input);
}

defineCallableAccessTests('submit a form', { personas, allowed: ['member', 'coordinator'], call: submitFormAs });

defineCallableAccessTests('approve a form', {
  personas,
  allowed: ['coordinator'],
  call: async (user) =>
    callFunction(user, 'reviewReregForm', { formId: (await storeForm('submitted')).formId, status: 'approved' }),
});

defineCallableAccessTests("export the former member's approved statement", {
  personas,
  allowed: ['formerMember', 'coordinator'],
  call: async (user) => {
    const { formId } = await storeForm('approved', personas.formerMember);
    return callFunction(user, 'getReregStatementPdf', { formId });
  },
});

test('submitReregForm notifies the coordinator', async () => {
  const { organisation: centre, coordinator } = await createCoordinatedOrganisation();
  const { user } = await addUserToOrganisation(centre);

  await submitFormAs(user, { orgId: centre.id });

  assert.deepEqual(await listNotificationKinds(coordinator), ['rereg_form_submitted']);
});

for (const status of ['draft', 'returned']) {
  test(`submitReregForm replaces the answers of a form with status=${status}`, async () => {
    const { user, formId } = await storeForm(status);

    await submitFormAs(user);

    const form = await readRecord(`reregForms/${formId}`);
    assert.deepEqual([form.status, form.hoursWorked], ['submitted', 96]);
  });
}

for (const status of ['submitted', 'approved']) {
  test(`submitReregForm refuses a year whose form has status=${status}`, async () => {
    const { user } = await storeForm(status);

    await assertRefusal(submitFormAs(user), 'FORM_ALREADY_SUBMITTED');
  });
}

test('submitReregForm refuses a future year', async () => {
  await assertRefusal(submitFormAs(personas.member, { year: LAST_YEAR + 2 }), 'FORM_YEAR_INVALID');
});

test('submitReregForm requires the declaration', async () => {
  await assertRefusal(
    submitFormAs(personas.member, { answers: { ...FORM_ANSWERS, isDeclared: false } }),
    'DECLARATION_REQUIRED',
  );
});

test('submitReregForm refuses a member who is not a GP', async () => {
  const { user } = await addUserToOrganisation(organisation, {}, { role: 'staff' });

  await assertRefusal(submitFormAs(user), 'NOT_ALLOWED');
});

for (const status of ['approved', 'returned']) {
  test(`reviewReregForm tells the member that their form is ${status}`, async () => {
    const { user, formId } = await storeForm('submitted');

    await reviewForm({ formId, status, remark: 'Gezien' });

    assert.deepEqual(await listNotificationKinds(user), [`rereg_form_${status}`]);
  });
}

test('reviewReregForm requires a remark to return a form', async () => {
  const { formId } = await storeForm('submitted');

  await assertRefusal(reviewForm({ formId, status: 'returned', remark: ' ' }), 'VALUE_REQUIRED');
});

for (const status of ['draft', 'approved']) {
  test(`reviewReregForm refuses a form with status=${status}`, async () => {
    const { formId } = await storeForm(status);

    await assertRefusal(reviewForm({ formId, status: 'approved' }), 'FORM_NOT_SUBMITTED');
  });
}

test("reviewReregForm refuses the coordinator's own form", async () => {
  const { formId } = await storeForm('submitted', personas.coordinator);

  await assertRefusal(reviewForm({ formId, status: 'approved' }), 'OWN_FORM');
});

test('getReregStatementPdf returns a PDF named after the year', async () => {
  const { user, formId } = await storeForm('approved');

  const { name, base64 } = await callFunction(user, 'getReregStatementPdf', { formId });

  assert.equal(name, `Urenverklaring ${LAST_YEAR}.pdf`);
  assert.equal(Buffer.from(base64, 'base64').toString('latin1', 0, 5), '%PDF-');
});

test('getReregStatementPdf refuses a form that is not approved', async () => {
  const { user, formId } = await storeForm('submitted');

  await assertRefusal(callFunction(user, 'getReregStatementPdf', { formId }), 'FORM_NOT_APPROVED');
});
