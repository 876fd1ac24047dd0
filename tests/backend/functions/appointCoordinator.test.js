import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertRefusal } from '../../support/assertions.js';
import { callFunction } from '../../support/backend.js';
import { createOrganisation, createUser, findRecords, readRecord } from '../../support/factories.js';
import {
  addUserToOrganisation,
  defineCallableAccessTests,
  listNotificationKinds,
} from '../../support/organisations.js';
import { createPersonas } from '../../support/personas.js';

const { organisation: coordinatedOrganisation, personas } = await createPersonas();
const verifier = await createUser({ role: 'staff', isVerifier: true });

async function createOrganisationWithSuspendedCoordinator() {
  const organisation = await createOrganisation();
  await addUserToOrganisation(organisation, { role: 'coordinator' }, { status: 'suspended' });
  return organisation;
}

async function appointCoordinator(organisation, user, caller = verifier) {
  const { membershipId } = await callFunction(caller, 'appointCoordinator', {
    orgId: organisation.id,
    userId: user.id,
  });
  return readRecord(`memberships/${membershipId}`);
}

defineCallableAccessTests('appoint a coordinator', {
  personas: { ...personas, verifier },
  allowed: ['verifier'],
  call: async (user) => appointCoordinator(await createOrganisation(), personas.member, user),
});

defineCallableAccessTests('list the coordinators', {
  personas: { ...personas, verifier },
  allowed: ['verifier'],
  call: (user) => callFunction(user, 'listCoordinators', { orgId: coordinatedOrganisation.id }),
});

test('listCoordinators includes a suspended coordinator', async () => {
  const { coordinators } = await callFunction(verifier, 'listCoordinators', { orgId: coordinatedOrganisation.id });

  assert.deepEqual(coordinators.map((account) => account.status).sort(), ['suspended', 'verified']);
});

test('appointCoordinator admits an outsider as coordinator', async () => {
  const { role, status } = await appointCoordinator(
    await createOrganisationWithSuspendedCoordinator(),
    personas.outsider,
  );

  assert.deepEqual({ role, status }, { role: 'coordinator', status: 'accepted' });
});

test("appointCoordinator keeps a member's shared documents", async () => {
  const organisation = await createOrganisationWithSuspendedCoordinator();
  const { user } = await addUserToOrganisation(organisation, { documentIds: ['diploma'] });

  const { role, documentIds } = await appointCoordinator(organisation, user);

  assert.deepEqual({ role, documentIds }, { role: 'coordinator', documentIds: ['diploma'] });
});

test('appointCoordinator notifies the new coordinator', async () => {
  const user = await createUser();

  await appointCoordinator(await createOrganisation(), user);

  assert.deepEqual(await listNotificationKinds(user), ['coordinator_appointed']);
});

test('appointCoordinator records the verifier in the audit log', async () => {
  const user = await createUser();

  await appointCoordinator(await createOrganisation(), user);

  const [entry] = await findRecords('auditLog', { userId: user.id, action: 'coordinator_appointed' });
  assert.equal(entry.actorId, verifier.id);
});

test('appointCoordinator is refused while a verified coordinator exists', async () => {
  await assertRefusal(appointCoordinator(coordinatedOrganisation, personas.member), 'COORDINATOR_EXISTS');
});

test('a verifier cannot appoint themselves', async () => {
  await assertRefusal(appointCoordinator(await createOrganisation(), verifier), 'SELF_APPOINTMENT');
});

test('appointCoordinator refuses an account that is not verified', async () => {
  await assertRefusal(appointCoordinator(await createOrganisation(), personas.pending), 'MEMBER_NOT_VERIFIED');
});
