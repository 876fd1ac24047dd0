import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getMembershipId } from '../../../functions/domain/ids.js';
import { assertRefusal } from '../../support/assertions.js';
import { callFunction } from '../../support/backend.js';
import { createUser, readRecord, storeRecord } from '../../support/factories.js';
import {
  addUserToOrganisation,
  createCoordinatedOrganisation,
  defineCallableAccessTests,
  listNotificationKinds,
} from '../../support/organisations.js';
import { createPersonas } from '../../support/personas.js';

const DOCUMENT_FIELDS = { kind: 'vog', title: 'VOG', expiresOn: '2030-01-01', currentVersion: 2 };

const { organisation, personas } = await createPersonas();
const applicationId = getMembershipId(organisation.id, personas.applicant.id);

function applyAs(user, fields = {}) {
  return callFunction(user, 'applyToOrganisation', {
    orgId: organisation.id,
    motivation: 'Graag avonden',
    documentIds: [],
    ...fields,
  });
}

function storeDocument(user) {
  return storeRecord('documents', { userId: user.id, ...DOCUMENT_FIELDS });
}

function addApplicant(userFields) {
  return addUserToOrganisation(organisation, { status: 'applied' }, userFields);
}

function reviewApplication(input) {
  return callFunction(personas.coordinator, 'reviewMembership', input);
}

defineCallableAccessTests("list an application's documents", {
  personas,
  allowed: ['applicant', 'coordinator'],
  call: (user) => callFunction(user, 'listMembershipDocuments', { membershipId: applicationId }),
});

defineCallableAccessTests("change an application's documents", {
  personas,
  allowed: ['applicant'],
  call: (user) => callFunction(user, 'setMembershipDocuments', { membershipId: applicationId, documentIds: [] }),
});

defineCallableAccessTests('accept an application', {
  personas,
  allowed: ['coordinator'],
  call: async (user) =>
    callFunction(user, 'reviewMembership', { membershipId: (await addApplicant()).membershipId, status: 'accepted' }),
});

test('applyToOrganisation stores an application with the chosen documents', async () => {
  const user = await createUser();
  const document = await storeDocument(user);

  const { membershipId } = await applyAs(user, { documentIds: [document.id] });

  const { status, documentIds } = await readRecord(`memberships/${membershipId}`);
  assert.deepEqual({ status, documentIds }, { status: 'applied', documentIds: [document.id] });
});

test('applyToOrganisation notifies the coordinator once when the request is repeated', async () => {
  const { organisation: centre, coordinator } = await createCoordinatedOrganisation();

  await applyAs(personas.outsider, { orgId: centre.id, requestId: 'repeated' });
  await applyAs(personas.outsider, { orgId: centre.id, requestId: 'repeated' });

  assert.deepEqual(await listNotificationKinds(coordinator), ['application_received']);
});

for (const [name, reason] of Object.entries({
  pending: 'ACCOUNT_NOT_VERIFIED',
  applicant: 'ALREADY_APPLIED',
  member: 'ALREADY_MEMBER',
  coordinator: 'ALREADY_MEMBER',
})) {
  test(`applyToOrganisation refuses ${name} with ${reason}`, () => assertRefusal(applyAs(personas[name]), reason));
}

for (const status of ['rejected', 'left']) {
  test(`applyToOrganisation replaces a ${status} membership without keeping its role`, async () => {
    const { user, membershipId } = await addUserToOrganisation(organisation, { status, role: 'coordinator' });

    await applyAs(user);

    const membership = await readRecord(`memberships/${membershipId}`);
    assert.deepEqual([membership.status, membership.role], ['applied', 'member']);
  });
}

test('applyToOrganisation refuses an unknown organisation', async () => {
  await assertRefusal(applyAs(personas.outsider, { orgId: 'missing' }), 'ORGANISATION_NOT_FOUND');
});

test("applyToOrganisation refuses another user's document", async () => {
  const document = await storeDocument(personas.member);

  await assertRefusal(applyAs(personas.outsider, { documentIds: [document.id] }), 'ATTACHMENT_NOT_FOUND');
});

test("setMembershipDocuments refuses another user's document", async () => {
  const input = { membershipId: applicationId, documentIds: [(await storeDocument(personas.member)).id] };

  await assertRefusal(callFunction(personas.applicant, 'setMembershipDocuments', input), 'ATTACHMENT_NOT_FOUND');
});

test('listMembershipDocuments returns only what the member has attached', async () => {
  const { user, membershipId } = await addUserToOrganisation(organisation);
  const [attachedDocument] = await Promise.all([storeDocument(user), storeDocument(user)]);
  await callFunction(user, 'setMembershipDocuments', { membershipId, documentIds: [attachedDocument.id] });

  const { documents } = await callFunction(personas.coordinator, 'listMembershipDocuments', { membershipId });

  assert.deepEqual(documents, [{ id: attachedDocument.id, ...DOCUMENT_FIELDS }]);
});

test('listMembershipDocuments refuses a rejected application', async () => {
  const { membershipId } = await addUserToOrganisation(organisation, { status: 'rejected' });

  await assertRefusal(
    callFunction(personas.coordinator, 'listMembershipDocuments', { membershipId }),
    'MEMBERSHIP_NOT_ACTIVE',
  );
});

for (const status of ['accepted', 'rejected']) {
  test(`reviewMembership tells the applicant that they are ${status}`, async () => {
    const { user, membershipId } = await addApplicant();

    await reviewApplication({ membershipId, status });

    assert.deepEqual(await listNotificationKinds(user), [`application_${status}`]);
  });
}

test('reviewMembership stores the reason of a rejection', async () => {
  const { membershipId } = await addApplicant();

  await reviewApplication({ membershipId, status: 'rejected', reason: 'Je VOG ontbreekt' });

  assert.equal((await readRecord(`memberships/${membershipId}`)).rejectReason, 'Je VOG ontbreekt');
});

test('reviewMembership refuses a withdrawn application', async () => {
  const { user, membershipId } = await addApplicant();
  await callFunction(user, 'endMembership', { membershipId });

  await assertRefusal(reviewApplication({ membershipId, status: 'accepted' }), 'APPLICATION_NOT_OPEN');
});

test('reviewMembership does not accept a suspended applicant', async () => {
  const { membershipId } = await addApplicant({ status: 'suspended' });

  await assertRefusal(reviewApplication({ membershipId, status: 'accepted' }), 'MEMBER_NOT_VERIFIED');
});

test('reviewMembership refuses an applicant who reviews their own application', async () => {
  const input = { membershipId: applicationId, status: 'accepted' };

  await assertRefusal(callFunction(personas.applicant, 'reviewMembership', input), 'NOT_A_COORDINATOR');
});
