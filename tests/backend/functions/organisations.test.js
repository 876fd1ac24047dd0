import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertRefusal } from '../../support/assertions.js';
import { callFunction } from '../../support/backend.js';
import { createResponse, createShift, createUser, generateTestId, readRecord } from '../../support/factories.js';
import {
  addUserToOrganisation,
  createCoordinatedOrganisation,
  defineCallableAccessTests,
  listNotificationKinds,
} from '../../support/organisations.js';
import { createPersonas } from '../../support/personas.js';

const DETAILS = { name: 'Spoedpost Domstad', address: 'Proeflaan 3', postcode: '3511ab', kvkNumber: '0000 0042' };

const { organisation, personas } = await createPersonas();
const verifier = await createUser({ role: 'staff', isVerifier: true });

function createOrganisationAs(user, fields = {}) {
  const input = { ...DETAILS, name: generateTestId(), coordinatorId: personas.outsider.id, ...fields };
  return callFunction(user, 'createOrganisation', input);
}

function updateOrganisationAs(user, orgId, fields = {}) {
  return callFunction(user, 'updateOrganisation', {
    orgId,
    ...DETAILS,
    posts: ['Regiearts'],
    ratesCents: {},
    ...fields,
  });
}

defineCallableAccessTests('create an organisation', {
  personas: { ...personas, verifier },
  allowed: ['verifier'],
  call: createOrganisationAs,
});

defineCallableAccessTests('update the organisation', {
  personas: { ...personas, verifier },
  allowed: ['coordinator'],
  call: (user) => updateOrganisationAs(user, organisation.id),
});

defineCallableAccessTests('list the members', {
  personas,
  allowed: ['member', 'coordinator'],
  call: (user) => callFunction(user, 'listMembers', { orgId: organisation.id }),
});

test('createOrganisation derives the place from the typed postcode', async () => {
  const { orgId } = await createOrganisationAs(verifier);

  const { postcode, place } = await readRecord(`organisations/${orgId}`);
  assert.deepEqual({ postcode, place }, { postcode: '3511 AB', place: 'Utrecht' });
});

test('createOrganisation appoints the first coordinator', async () => {
  const coordinator = await createUser({ role: 'staff' });

  const { orgId } = await createOrganisationAs(verifier, { coordinatorId: coordinator.id });

  const { role, status } = await readRecord(`memberships/${orgId}_${coordinator.id}`);
  assert.deepEqual({ role, status }, { role: 'coordinator', status: 'accepted' });
});

test('createOrganisation notifies the first coordinator', async () => {
  const coordinator = await createUser({ role: 'staff' });

  await createOrganisationAs(verifier, { coordinatorId: coordinator.id });

  assert.deepEqual(await listNotificationKinds(coordinator), ['coordinator_appointed']);
});

test('createOrganisation refuses a coordinator who is not verified', async () => {
  await assertRefusal(createOrganisationAs(verifier, { coordinatorId: personas.pending.id }), 'MEMBER_NOT_VERIFIED');
});

test('createOrganisation refuses an unknown postcode', async () => {
  await assertRefusal(createOrganisationAs(verifier, { postcode: '1234 AB' }), 'VISITING_POSTCODE_UNKNOWN');
});

test('createOrganisation refuses a second organisation with the same name and KvK number', async () => {
  await createOrganisationAs(verifier, { name: 'Spoedpost Dubbel' });

  await assertRefusal(createOrganisationAs(verifier, { name: 'spoedpost dubbel' }), 'ORGANISATION_EXISTS');
});

test('updateOrganisation stores a missing rate as null', async () => {
  await updateOrganisationAs(personas.coordinator, organisation.id, { ratesCents: { evening: 10746 } });

  const { ratesCents } = await readRecord(`organisations/${organisation.id}/private/billing`);
  assert.deepEqual(ratesCents, { practice_day: null, evening: 10746, night: null, weekend: null, holiday: null });
});

test('updateOrganisation copies a new name to the memberships', async () => {
  await updateOrganisationAs(personas.coordinator, organisation.id, { name: 'Spoedpost Nieuw' });

  assert.equal((await readRecord(`memberships/${organisation.id}_${personas.member.id}`)).orgName, 'Spoedpost Nieuw');
});

test('updateOrganisation moves open shifts to a new address', async () => {
  const shift = await createShift(personas.coordinator, { organisationId: organisation.id });

  await updateOrganisationAs(personas.coordinator, organisation.id, { address: 'Markt 1', postcode: '9711 AA' });

  const { address, placeName } = await readRecord(`shifts/${shift.id}`);
  assert.deepEqual({ address, placeName }, { address: 'Markt 1', placeName: 'Groningen' });
});

test('updateOrganisation copies a new name to open responses', async () => {
  const shift = await createShift(personas.coordinator, { organisationId: organisation.id });
  const response = await createResponse(personas.member, shift);

  await updateOrganisationAs(personas.coordinator, organisation.id, { name: 'Spoedpost Hernoemd' });

  assert.equal((await readRecord(`responses/${response.id}`)).shift.practiceName, 'Spoedpost Hernoemd');
});

for (const [posts, reason] of [
  [[], 'POSTS_REQUIRED'],
  [['Regiearts', ' regiearts'], 'POST_DUPLICATE'],
]) {
  test(`updateOrganisation refuses posts=[${posts}]`, async () => {
    await assertRefusal(updateOrganisationAs(personas.coordinator, organisation.id, { posts }), reason);
  });
}

test('listMembers returns only accepted members, ordered by name', async () => {
  const { organisation: centre, coordinator } = await createCoordinatedOrganisation();
  await addUserToOrganisation(centre, {}, { name: 'Émile Smit' });
  await addUserToOrganisation(centre, { status: 'applied' }, { name: 'Anna Applicant' });

  const { members } = await callFunction(coordinator, 'listMembers', { orgId: centre.id });

  assert.deepEqual(
    members.map((member) => member.name),
    ['Émile Smit', 'Sanne Bakker'],
  );
});

test('listMembers gives a coordinator the phone numbers', async () => {
  const { user } = await addUserToOrganisation(organisation, {}, { phone: '+31600000001' });

  const { members } = await callFunction(personas.coordinator, 'listMembers', { orgId: organisation.id });

  assert.equal(members.find((member) => member.id === user.id).phone, '+31600000001');
});

test('listMembers gives a member only names and roles', async () => {
  const { members } = await callFunction(personas.member, 'listMembers', { orgId: organisation.id });

  assert.deepEqual(Object.keys(members[0]), ['id', 'name', 'role', 'userRole']);
});
