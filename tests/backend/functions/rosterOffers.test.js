import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listFutureDates } from '../../support/alerts.js';
import { callFunction } from '../../support/backend.js';
import { createRosterEntry, findRecords, getRelativeDate, updateRecord } from '../../support/factories.js';
import {
  callWithEntries,
  cancelShifts,
  createOffer,
  createRosterTeam,
  EVENING_TIMES,
  listSkipReasons,
  offerEntry,
  readEntry,
  readShift,
  saveEntries,
  summariseInbox,
  updateShifts,
} from '../../support/planning.js';
import { assertFields } from '../../support/planningAssertions.js';

function offerEntries(user, entries) {
  return callWithEntries(user, 'offerRosterEntries', entries);
}

test("an offer is an open shift with the entry's times, at the organisation", async () => {
  const { organisation, holder, entry, shift } = await createOffer();

  assertFields(shift, {
    status: 'open',
    posterId: holder.id,
    rosterEntryId: entry.id,
    date: entry.date,
    ...EVENING_TIMES,
  });
  assertFields(shift, { organisationId: organisation.id, practiceName: organisation.name, post: entry.post });
});

test('the holder stays on the roster while the entry is offered', async () => {
  const { holder, entry, shift } = await createOffer();

  assertFields(await readEntry(entry), { userId: holder.id, shiftId: shift.id, isOffered: true });
});

test('vacant entries that are offered together form one series, headed by the earliest', async () => {
  const { organisation, coordinator } = await createRosterTeam();
  const entries = await Promise.all(listFutureDates(3).map((date) => createRosterEntry(organisation, null, { date })));

  await offerEntries(coordinator, entries.toReversed());

  const { shiftId } = await readEntry(entries[0]);
  assert.equal((await findRecords('shifts', { seriesId: shiftId, seriesSize: 3 })).length, 3);
});

for (const [entryFields, expectedReason] of [
  [{ userId: null }, 'ENTRY_NOT_OWN'],
  [{ status: 'draft' }, 'ENTRY_NOT_PUBLISHED'],
  [{ date: getRelativeDate(-1) }, 'SHIFT_ENDED'],
  [{ isOffered: true }, 'ENTRY_ALREADY_OFFERED'],
]) {
  test(`a member's offer is skipped with ${expectedReason}`, async () => {
    const { holder, entry } = await createRosterTeam();
    await updateRecord(`rosterEntries/${entry.id}`, entryFields);

    assert.deepEqual(listSkipReasons(await offerEntries(holder, [entry])), [expectedReason]);
  });
}

test('every coordinator hears of a response to a vacant entry', async () => {
  const { organisation, coordinator, colleague, addMember } = await createRosterTeam();
  const secondCoordinator = await addMember({}, { role: 'coordinator' });
  const shift = await offerEntry(coordinator, await createRosterEntry(organisation, null));

  await callFunction(colleague, 'respondToShifts', { shiftIds: [shift.id], availability: 'full' });

  assert.deepEqual(await summariseInbox(coordinator), ['response_received:1']);
  assert.deepEqual(await summariseInbox(secondCoordinator), ['response_received:1']);
});

test('cancelling an open offer leaves the entry with its holder', async () => {
  const { holder, entry, shift } = await createOffer();

  await cancelShifts(holder, [shift]);

  assertFields(await readEntry(entry), { userId: holder.id, isOffered: false });
});

test('updateShifts skips new times for an offer', async () => {
  const { holder, shift } = await createOffer();

  assert.deepEqual(listSkipReasons(await updateShifts(holder, [shift], { end: '22:00' })), ['TIMES_FOLLOW_ROSTER']);
});

for (const [description, changeEntry] of Object.entries({
  'changing the times of': (coordinator, entry) => saveEntries(coordinator, [{ ...entry, end: '22:00' }]),
  'changing the GP of': (coordinator, entry) => saveEntries(coordinator, [{ ...entry, userId: null }]),
  deleting: (coordinator, entry) => callWithEntries(coordinator, 'deleteRosterEntries', [entry]),
})) {
  test(`${description} an entry cancels its shift and tells those concerned`, async () => {
    const { coordinator, holder, colleague, entry, shift } = await createOffer();

    await changeEntry(coordinator, entry);

    assert.equal((await readShift(shift)).status, 'cancelled');
    assert.deepEqual(await summariseInbox(holder), ['roster_changed:1']);
    assert.deepEqual(await summariseInbox(colleague), ['shift_cancelled:1']);
  });
}

test("an offer stays open and follows the entry's new post", async () => {
  const { coordinator, entry, shift } = await createOffer();

  await saveEntries(coordinator, [{ ...entry, post: 'Regiearts' }]);

  assertFields(await readShift(shift), { status: 'open', post: 'Regiearts' });
});
