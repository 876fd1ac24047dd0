import { test } from 'node:test';

import { createMember, createOrganisation, createUser, generateTestId } from './factories.js';
import { assertFails, assertSucceeds, getFirestoreAs } from './rules.js';

/** Returns an organisation, and one user for each relation to the platform and to that organisation. */
export async function createPersonas() {
  const organisation = await createOrganisation();
  const personas = {
    signedOut: null,
    uninvited: { id: generateTestId() },
    pending: await createUser({ status: 'pending' }),
    suspendedCoordinator: await createMember(organisation, { role: 'coordinator' }, { status: 'suspended' }),
    outsider: await createUser(),
    applicant: await createMember(organisation, { status: 'applied' }),
    member: await createMember(organisation),
    formerMember: await createMember(organisation, { status: 'left', role: 'coordinator' }),
    coordinator: await createMember(organisation, { role: 'coordinator' }),
    otherCoordinator: await createMember(await createOrganisation(), { role: 'coordinator' }),
  };
  return { organisation, personas };
}

export const VERIFIED_PERSONAS = ['outsider', 'applicant', 'member', 'formerMember', 'coordinator', 'otherCoordinator'];

/** Registers one test per persona: the rules allow `operation(firestore, user)` for `allowed`, and deny the rest. */
export function defineRuleTests(description, { personas, allowed, operation }) {
  for (const [name, user] of Object.entries(personas)) {
    const isAllowed = allowed.includes(name);
    const assertOutcome = isAllowed ? assertSucceeds : assertFails;
    test(`${name} ${isAllowed ? 'can' : 'cannot'} ${description}`, () =>
      assertOutcome(operation(getFirestoreAs(user), user)));
  }
}
