import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listFutureDates } from '../../support/alerts.js';
import { assertRefusal } from '../../support/assertions.js';
import { callFunction } from '../../support/backend.js';
import {
  createMembership,
  createOrganisation,
  createResponse,
  createRosterEntry,
  createUser,
} from '../../support/factories.js';
import { createPersonas, VERIFIED_PERSONAS } from '../../support/personas.js';
import {
  callWithEntries,
  cancelShifts,
  listSkipReasons,
  matchResponse,
  offerEntry,
  saveEntries,
  undoMatch,
  updateShifts,
} from '../../support/planning.js';

const { organisation, personas } = await createPersonas();
const [holder, colleague] = await Promise.all([createUser(), createUser()]);
await Promise.all([holder, colleague].map((user) => createMembership(organisation, user)));

// The tests share their users, so each entry gets a date of its own.
const unusedDates = listFutureDates(200);

function createEntry(fields) {
  return createRosterEntry(organisation, holder, { date: unusedDates.pop(), ...fields });
}

async function createOfferedShift() {
  return offerEntry(holder, await createEntry());
}

async function createFilledShift() {
  const shift = await createOfferedShift();
  await matchResponse(holder, await createResponse(colleague, shift));
  return shift;
}

/** Returns the reason for which the call was refused or its item was skipped, or null if it succeeded. */
async function getRefusalReason(resultPromise) {
  try {
    return (await resultPromise).skipped?.[0]?.reason ?? null;
  } catch (error) {
    return error.details?.reason ?? error.stack;
  }
}

const ENTRY_CALLS = {
  saveRosterEntries: (user, entry) => saveEntries(user, [{ ...entry, userId: null }]),
  publishRosterEntries: (user, entry) => callWithEntries(user, 'publishRosterEntries', [entry]),
  deleteRosterEntries: (user, entry) => callWithEntries(user, 'deleteRosterEntries', [entry]),
};

const SHIFT_CALLS = {
  matchResponse: async (user) => matchResponse(user, await createResponse(colleague, await createOfferedShift())),
  updateShifts: async (user) => updateShifts(user, [await createOfferedShift()], { rateText: '€ 95' }),
  cancelShifts: async (user) => cancelShifts(user, [await createOfferedShift()]),
  undoMatch: async (user) => undoMatch(user, await createFilledShift()),
  getMatchContact: async (user) => callFunction(user, 'getMatchContact', { shiftId: (await createFilledShift()).id }),
};

function defineAccessTests(description, { allowed, reason, callAs }) {
  for (const name of VERIFIED_PERSONAS) {
    const isAllowed = allowed.includes(name);
    test(`${name} ${isAllowed ? 'can' : 'cannot'} ${description}`, async () => {
      assert.equal(await getRefusalReason(callAs(personas[name])), isAllowed ? null : reason);
    });
  }
  test(`suspendedCoordinator cannot ${description}`, () =>
    assertRefusal(callAs(personas.suspendedCoordinator), 'ACCOUNT_NOT_VERIFIED'));
}

for (const [name, callWithEntry] of Object.entries(ENTRY_CALLS)) {
  defineAccessTests(`call ${name}`, {
    allowed: ['coordinator'],
    reason: 'NOT_A_COORDINATOR',
    callAs: async (user) => callWithEntry(user, await createEntry({ status: 'draft' })),
  });

  test(`${name} skips an entry of another organisation than orgId`, async () => {
    const otherEntry = await createRosterEntry(await createOrganisation(), null, { status: 'draft' });

    const result = await callWithEntry(personas.coordinator, { ...otherEntry, orgId: organisation.id });

    assert.deepEqual(listSkipReasons(result), ['ROSTER_ENTRY_NOT_FOUND']);
  });
}

for (const [name, callAs] of Object.entries(SHIFT_CALLS)) {
  defineAccessTests(`call ${name} on another member's offer`, {
    allowed: ['coordinator'],
    reason: 'NOT_ALLOWED',
    callAs,
  });
}

defineAccessTests('call checkRosterConflicts', {
  allowed: ['coordinator'],
  reason: 'NOT_A_COORDINATOR',
  callAs: async (user) => callWithEntries(user, 'checkRosterConflicts', [await createEntry()], { userId: holder.id }),
});

defineAccessTests('offer an entry in their own name', {
  allowed: ['member', 'coordinator'],
  reason: 'NOT_A_MEMBER',
  callAs: async (user) => callWithEntries(user, 'offerRosterEntries', [await createEntry({ userId: user.id })]),
});

defineAccessTests("respond to the organisation's shift", {
  allowed: ['member', 'coordinator'],
  reason: 'NOT_A_MEMBER',
  callAs: async (user) =>
    callFunction(user, 'respondToShifts', { shiftIds: [(await createOfferedShift()).id], availability: 'full' }),
});

test("coordinator cannot offer a member's entry", async () => {
  const result = await callWithEntries(personas.coordinator, 'offerRosterEntries', [await createEntry()]);

  assert.deepEqual(listSkipReasons(result), ['ENTRY_NOT_OWN']);
});
