import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertRefusal } from '../../support/assertions.js';
import { callFunction } from '../../support/backend.js';
import { createRosterEntry, findRecords, readRecord } from '../../support/factories.js';
import {
  addUserToOrganisation,
  createCoordinatedOrganisation,
  defineCallableAccessTests,
  listNotificationKinds,
} from '../../support/organisations.js';
import { createPersonas } from '../../support/personas.js';

const { organisation, personas } = await createPersonas();

async function callOnNewMember(caller, name, input = {}) {
  const { user, membershipId } = await addUserToOrganisation(organisation);
  await callFunction(caller, name, { membershipId, ...input });
  return { user, membership: await readRecord(`memberships/${membershipId}`) };
}

defineCallableAccessTests("change a member's role", {
  personas,
  allowed: ['coordinator'],
  call: (user) => callOnNewMember(user, 'setMemberRole', { role: 'coordinator' }),
});

defineCallableAccessTests("end another member's membership", {
  personas,
  allowed: ['coordinator'],
  call: (user) => callOnNewMember(user, 'endMembership'),
});

test('setMemberRole appoints a coordinator', async () => {
  const { membership } = await callOnNewMember(personas.coordinator, 'setMemberRole', { role: 'coordinator' });

  assert.equal(membership.role, 'coordinator');
});

test('setMemberRole notifies the new coordinator', async () => {
  const { user } = await callOnNewMember(personas.coordinator, 'setMemberRole', { role: 'coordinator' });

  assert.deepEqual(await listNotificationKinds(user), ['coordinator_appointed']);
});

test('setMemberRole refuses an applicant', async () => {
  const { membershipId } = await addUserToOrganisation(organisation, { status: 'applied' });

  await assertRefusal(
    callFunction(personas.coordinator, 'setMemberRole', { membershipId, role: 'coordinator' }),
    'MEMBERSHIP_NOT_ACTIVE',
  );
});

test('the last coordinator cannot give up the role', async () => {
  const { coordinator, membershipId } = await createCoordinatedOrganisation();

  await assertRefusal(callFunction(coordinator, 'setMemberRole', { membershipId, role: 'member' }), 'LAST_COORDINATOR');
});

test('a coordinator cannot leave while the only other coordinator is suspended', async () => {
  const { organisation: centre, coordinator, membershipId } = await createCoordinatedOrganisation();
  await addUserToOrganisation(centre, { role: 'coordinator' }, { status: 'suspended' });

  await assertRefusal(callFunction(coordinator, 'endMembership', { membershipId }), 'LAST_COORDINATOR');
});

test('two coordinators who leave simultaneously do not both succeed', { timeout: 60_000 }, async () => {
  const { organisation: centre, coordinator, membershipId } = await createCoordinatedOrganisation();
  const other = await addUserToOrganisation(centre, { role: 'coordinator' });

  await Promise.allSettled([
    callFunction(coordinator, 'endMembership', { membershipId }),
    callFunction(other.user, 'endMembership', { membershipId: other.membershipId }),
  ]);

  assert.equal((await findRecords('memberships', { orgId: centre.id, status: 'accepted' })).length, 1);
});

test('endMembership drops the role and the attached documents of a member who leaves', async () => {
  const { user, membershipId } = await addUserToOrganisation(organisation, { role: 'coordinator', documentIds: ['a'] });

  await callFunction(user, 'endMembership', { membershipId });

  const { status, role, documentIds } = await readRecord(`memberships/${membershipId}`);
  assert.deepEqual({ status, role, documentIds }, { status: 'left', role: 'member', documentIds: [] });
});

test('endMembership notifies a member whom a coordinator removes', async () => {
  const { user } = await callOnNewMember(personas.coordinator, 'endMembership');

  assert.deepEqual(await listNotificationKinds(user), ['membership_ended']);
});

for (const status of ['accepted', 'left']) {
  test(`endMembership vacates the future roster entries of a membership with status=${status}`, async () => {
    const { user, membershipId } = await addUserToOrganisation(organisation, { status });
    const entry = await createRosterEntry(organisation, user);

    await callFunction(user, 'endMembership', { membershipId });

    assert.equal((await readRecord(`rosterEntries/${entry.id}`)).userId, null);
  });
}

test("endMembership keeps the member's entries at another organisation", async () => {
  const { user, membershipId } = await addUserToOrganisation(organisation);
  const entry = await createRosterEntry((await createCoordinatedOrganisation()).organisation, user);

  await callFunction(user, 'endMembership', { membershipId });

  assert.equal((await readRecord(`rosterEntries/${entry.id}`)).userId, user.id);
});
