import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getMembershipId } from '../../functions/domain/ids.js';
import { createMember, createOrganisation, findRecords } from './factories.js';

/** Returns a new user with a membership of `organisation`, and that membership's id. */
export async function addUserToOrganisation(organisation, membershipFields, userFields) {
  const user = await createMember(organisation, membershipFields, userFields);
  return { user, membershipId: getMembershipId(organisation.id, user.id) };
}

/** Returns a new organisation whose only member is its coordinator. */
export async function createCoordinatedOrganisation() {
  const organisation = await createOrganisation();
  const { user, membershipId } = await addUserToOrganisation(organisation, { role: 'coordinator' });
  return { organisation, coordinator: user, membershipId };
}

export async function listNotificationKinds(user) {
  return (await findRecords('notifications', { userId: user.id })).map((notification) => notification.kind);
}

/** Registers one test per persona: `call(user)` succeeds for `allowed`, and denies access to the rest. */
export function defineCallableAccessTests(description, { personas, allowed, call }) {
  for (const [name, user] of Object.entries(personas)) {
    const isAllowed = allowed.includes(name);
    const expectedError = { code: user ? 'permission-denied' : 'unauthenticated' };
    test(`${name} ${isAllowed ? 'can' : 'cannot'} ${description}`, () =>
      isAllowed ? assert.doesNotReject(call(user)) : assert.rejects(call(user), expectedError));
  }
}
