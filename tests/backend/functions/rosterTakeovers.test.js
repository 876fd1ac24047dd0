import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getMembershipId } from '../../../functions/domain/ids.js';
import { assertRefusal } from '../../support/assertions.js';
import {
  createMatchedShift,
  createPoster,
  createResponse,
  createRosterEntry,
  createShift,
  findRecords,
  updateRecord,
} from '../../support/factories.js';
import {
  cancelShifts,
  createOffer,
  createRosterTeam,
  createTakeover,
  EVENING_TIMES,
  findNotification,
  listSkipReasons,
  matchResponse,
  offerEntry,
  readEntry,
  readResponse,
  readShift,
  saveEntries,
  summariseInbox,
  undoMatch,
} from '../../support/planning.js';
import { assertFields } from '../../support/planningAssertions.js';

const EARLY_EVENING = { availFrom: '17:00', availTo: '20:00' };

/** Returns `start-end name` for each entry of the organisation, sorted. */
async function summariseRoster(organisation) {
  const entries = await findRecords('rosterEntries', { orgId: organisation.id });
  return entries.map(({ start, end, userName }) => `${start}-${end} ${userName ?? 'vacant'}`).sort();
}

test('a match moves the entry to the new GP', async () => {
  const { colleague, entry } = await createTakeover();

  assertFields(await readEntry(entry), { userId: colleague.id, userName: colleague.name, isOffered: false });
});

test('the coordinator is told of a takeover', async () => {
  const { coordinator } = await createTakeover();

  assert.equal((await findNotification(coordinator, 'roster_taken_over')).title, 'Lotte Visser takes over a shift');
});

test('the holder is told when a coordinator matches their offer', async () => {
  const { coordinator, holder, response } = await createOffer();

  await matchResponse(coordinator, response);

  assert.deepEqual(await summariseInbox(holder), ['offer_filled:1']);
});

for (const [party, expectedReason] of [
  ['colleague', 'LOCUM_NOT_AVAILABLE'],
  ['holder', 'SHIFT_NOT_OPEN'],
]) {
  test(`a match is refused once the ${party} is no longer a member`, async () => {
    const offer = await createOffer();
    await updateRecord(`memberships/${getMembershipId(offer.organisation.id, offer[party].id)}`, { status: 'left' });

    await assertRefusal(matchResponse(offer.coordinator, offer.response), expectedReason);
  });
}

test('a partial match splits the entry, and the rest stays with the holder', async () => {
  const { organisation } = await createTakeover(EARLY_EVENING, { repostRemainder: false });

  assert.deepEqual(await summariseRoster(organisation), ['17:00-20:00 Lotte Visser', '20:00-23:00 Joost Mulder']);
});

test('a reposted remainder is the offer of the rest of the entry', async () => {
  const { holder, remainders } = await createTakeover(EARLY_EVENING);

  const remainderEntry = await readEntry({ id: remainders[0].rosterEntryId });
  assertFields(remainderEntry, { start: '20:00', userId: holder.id, shiftId: remainders[0].id, isOffered: true });
});

test('undoing a takeover returns the entry to the holder, on offer', async () => {
  const { holder, colleague, entry, shift } = await createTakeover();

  await undoMatch(colleague, shift);

  assertFields(await readEntry(entry), { userId: holder.id, userName: holder.name, isOffered: true });
});

test('undoing a takeover tells the holder that they are back on the roster', async () => {
  const { holder, colleague, shift } = await createTakeover();

  await undoMatch(colleague, shift, { reason: 'Griep' });

  assert.match((await findNotification(holder, 'match_returned')).body, /back on the roster/);
});

test('undoing a takeover tells the coordinator the reason', async () => {
  const { coordinator, colleague, shift } = await createTakeover();

  await undoMatch(colleague, shift, { reason: 'Griep' });

  assert.match((await findNotification(coordinator, 'roster_match_undone')).body, /Griep/);
});

test('a holder who gets the entry back loses their overlapping response', async () => {
  const { holder, colleague, shift } = await createTakeover();
  const response = await createResponse(holder, await createShift(await createPoster(), EVENING_TIMES));

  await undoMatch(colleague, shift);

  assert.equal((await readResponse(response)).status, 'withdrawn');
});

test('undoing a takeover leaves the entry vacant if the holder is now booked', async () => {
  const { coordinator, holder, colleague, entry, shift } = await createTakeover();
  await createMatchedShift(await createPoster(), holder, EVENING_TIMES);

  await undoMatch(colleague, shift);

  assertFields(await readEntry(entry), { userId: null, userName: null });
  assert.match((await findNotification(coordinator, 'roster_match_undone')).body, /now vacant/);
});

test('undoing the match of a vacant entry does not give it to the coordinator who offered it', async () => {
  const { organisation, colleague, addMember } = await createRosterTeam();
  const coordinatingGp = await addMember({}, { role: 'coordinator' });
  const entry = await createRosterEntry(organisation, null);
  const shift = await offerEntry(coordinatingGp, entry);
  await matchResponse(coordinatingGp, await createResponse(colleague, shift));

  await undoMatch(colleague, shift);

  assert.equal((await readEntry(entry)).userId, null);
});

for (const repostRemainder of [true, false]) {
  test(`undoing a partial takeover with repostRemainder=${repostRemainder} merges the entry again`, async () => {
    const { organisation, colleague, shift } = await createTakeover(EARLY_EVENING, { repostRemainder });

    await undoMatch(colleague, shift);

    assert.deepEqual(await summariseRoster(organisation), ['17:00-23:00 Joost Mulder']);
  });
}

test('undoing a partial takeover keeps the split if the holder is now booked for the matched part', async () => {
  const { organisation, holder, colleague, shift } = await createTakeover(EARLY_EVENING);
  await createMatchedShift(await createPoster(), holder, { end: '18:00' });

  await undoMatch(colleague, shift);

  assert.deepEqual(await summariseRoster(organisation), ['17:00-20:00 vacant', '20:00-23:00 Joost Mulder']);
});

test('cancelling a takeover returns the entry to the holder', async () => {
  const { holder, entry, shift } = await createTakeover();

  await cancelShifts(holder, [shift]);

  assertFields(await readEntry(entry), { userId: holder.id, isOffered: false });
});

test('a takeover cannot be undone once the entry is offered again', async () => {
  const { holder, colleague, entry, shift } = await createTakeover();
  await offerEntry(colleague, entry);

  await assertRefusal(undoMatch(holder, shift), 'ENTRY_HANDED_ON');
});

test('a takeover cannot be cancelled once the entry is offered again', async () => {
  const { holder, colleague, entry, shift } = await createTakeover();
  await offerEntry(colleague, entry);

  assert.deepEqual(listSkipReasons(await cancelShifts(holder, [shift])), ['ENTRY_HANDED_ON']);
});

test('new times for an entry that was taken over cancel its shift and leave it with the new GP', async () => {
  const { organisation, coordinator, entry, shift } = await createTakeover();

  await saveEntries(coordinator, [{ ...(await readEntry(entry)), end: '22:00' }]);

  assert.equal((await readShift(shift)).status, 'cancelled');
  assert.deepEqual(await summariseRoster(organisation), ['17:00-22:00 Lotte Visser']);
});
