import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listFutureDates } from '../../support/alerts.js';
import { assertRefusal } from '../../support/assertions.js';
import {
  createMatchedShift,
  createOrganisation,
  createPoster,
  createResponse,
  createRosterEntry,
  createShift,
  createUser,
  findRecords,
  generateTestId,
  getRelativeDate,
} from '../../support/factories.js';
import {
  callWithEntries,
  createRosterTeam,
  EVENING_TIMES,
  findNotification,
  listSkipReasons,
  readEntry,
  readResponse,
  saveEntries,
  summariseInbox,
} from '../../support/planning.js';
import { assertFields } from '../../support/planningAssertions.js';

function buildEntry(organisation, user, fields = {}) {
  const period = { ...EVENING_TIMES, date: getRelativeDate(8) };
  return {
    id: generateTestId(),
    orgId: organisation.id,
    userId: user?.id ?? null,
    post: 'Regiearts',
    ...period,
    ...fields,
  };
}

function createDraft(organisation, user, fields = {}) {
  return createRosterEntry(organisation, user, { status: 'draft', date: getRelativeDate(8), ...fields });
}

function publishEntries(user, entries) {
  return callWithEntries(user, 'publishRosterEntries', entries);
}

function deleteEntries(user, entries) {
  return callWithEntries(user, 'deleteRosterEntries', entries);
}

test('a new entry is a draft', async () => {
  const { organisation, coordinator, holder } = await createRosterTeam();
  const entry = buildEntry(organisation, holder);

  await saveEntries(coordinator, [entry]);

  assertFields(await readEntry(entry), { ...entry, userName: holder.name, status: 'draft' });
});

test('a GP is not notified of a draft', async () => {
  const { organisation, coordinator, holder } = await createRosterTeam();
  const entry = buildEntry(organisation, holder);

  await saveEntries(coordinator, [entry]);

  assert.deepEqual(await summariseInbox(holder), []);
});

test('saveRosterEntries refuses an evening that runs past midnight', async () => {
  const { coordinator, entry } = await createRosterTeam();

  await assertRefusal(saveEntries(coordinator, [{ ...entry, end: '08:00' }]), 'END_BEFORE_START');
});

test('saveRosterEntries skips new entries outside the range of dates', async () => {
  const { organisation, coordinator } = await createRosterTeam();
  const entries = [-1, 800].map((dayCount) => buildEntry(organisation, null, { date: getRelativeDate(dayCount) }));

  assert.deepEqual(listSkipReasons(await saveEntries(coordinator, entries)), ['DATE_IN_PAST', 'DATE_TOO_FAR_AHEAD']);
});

test('saveRosterEntries assigns neither an outsider nor staff', async () => {
  const { organisation, coordinator } = await createRosterTeam();
  const entries = [await createUser(), coordinator].map((user) => buildEntry(organisation, user));

  const result = await saveEntries(coordinator, entries);

  assert.deepEqual(listSkipReasons(result), ['MEMBER_NOT_ASSIGNABLE', 'MEMBER_NOT_ASSIGNABLE']);
});

test('the times of an ended entry can be corrected', async () => {
  const { organisation, coordinator, holder } = await createRosterTeam();
  const entry = await createRosterEntry(organisation, holder, { date: getRelativeDate(-3) });

  await saveEntries(coordinator, [{ ...entry, end: '23:30' }]);

  assert.equal((await readEntry(entry)).end, '23:30');
});

test('an invoiced entry cannot be changed', async () => {
  const { organisation, coordinator, holder } = await createRosterTeam();
  const entry = await createRosterEntry(organisation, holder, { date: getRelativeDate(-3), invoiceId: 'invoice' });

  assert.deepEqual(listSkipReasons(await saveEntries(coordinator, [{ ...entry, end: '23:30' }])), ['ENTRY_LOCKED']);
});

test('an invoiced entry cannot be deleted', async () => {
  const { organisation, coordinator, holder } = await createRosterTeam();
  const entry = await createRosterEntry(organisation, holder, { date: getRelativeDate(-3), invoiceId: 'invoice' });

  assert.deepEqual(listSkipReasons(await deleteEntries(coordinator, [entry])), ['ENTRY_LOCKED']);
});

test('reassigning a published entry tells both GPs', async () => {
  const { coordinator, holder, colleague, entry } = await createRosterTeam();

  await saveEntries(coordinator, [{ ...entry, userId: colleague.id }]);

  assert.equal((await findNotification(holder, 'roster_changed')).title, 'Shift removed from your roster');
  assert.equal((await findNotification(colleague, 'roster_changed')).title, 'Shift added to your roster');
});

test('a GP who loses one entry and gains another gets one notification of both', async () => {
  const { organisation, coordinator, holder, entry } = await createRosterTeam();
  const vacantEntry = await createRosterEntry(organisation, null, { date: getRelativeDate(8) });

  await saveEntries(coordinator, [
    { ...entry, userId: null },
    { ...vacantEntry, userId: holder.id },
  ]);

  assert.equal((await findNotification(holder, 'roster_changed')).title, '2 changes to your roster');
});

test('a published entry is not reassigned to a GP who is booked', async () => {
  const { coordinator, colleague, entry } = await createRosterTeam();
  await createMatchedShift(await createPoster(), colleague, EVENING_TIMES);

  const result = await saveEntries(coordinator, [{ ...entry, userId: colleague.id }]);

  assert.deepEqual(listSkipReasons(result), ['MEMBER_NOT_AVAILABLE']);
});

test("a month's 400 entries are saved and published with one notification per member", async () => {
  const { organisation, coordinator, addMember } = await createRosterTeam();
  const members = await Promise.all(Array.from({ length: 25 }, () => addMember()));
  const entries = listFutureDates(16).flatMap((date) =>
    members.map((user) => buildEntry(organisation, user, { date })),
  );
  await saveEntries(coordinator, entries);

  const { entryIds } = await publishEntries(coordinator, entries);

  assert.equal(entryIds.length, 400);
  assert.deepEqual(await Promise.all(members.map(summariseInbox)), Array(25).fill(['roster_published:16']));
});

test('an entry stays a draft if its GP works for another organisation then', async () => {
  const { organisation, coordinator, holder } = await createRosterTeam();
  const draft = await createDraft(organisation, holder);
  await createRosterEntry(await createOrganisation(), holder, { date: draft.date });

  assert.deepEqual(listSkipReasons(await publishEntries(coordinator, [draft])), ['MEMBER_NOT_AVAILABLE']);
  assert.equal((await readEntry(draft)).status, 'draft');
});

test('publishing two overlapping drafts of one GP skips the second', async () => {
  const { organisation, coordinator, holder } = await createRosterTeam();
  const drafts = [await createDraft(organisation, holder), await createDraft(organisation, holder)];

  const { skipped } = await publishEntries(coordinator, drafts);

  assert.deepEqual(skipped, [{ id: drafts[1].id, reason: 'MEMBER_NOT_AVAILABLE' }]);
});

test('publishing skips the draft of someone who is not a member', async () => {
  const { organisation, coordinator } = await createRosterTeam();
  const draft = await createDraft(organisation, await createUser());

  assert.deepEqual(listSkipReasons(await publishEntries(coordinator, [draft])), ['MEMBER_NOT_ASSIGNABLE']);
});

test("publishing withdraws the GP's overlapping response", async () => {
  const { organisation, coordinator, holder } = await createRosterTeam();
  const draft = await createDraft(organisation, holder);
  const shift = await createShift(await createPoster(), { ...EVENING_TIMES, date: draft.date });
  const response = await createResponse(holder, shift);

  await publishEntries(coordinator, [draft]);

  assert.equal((await readResponse(response)).status, 'withdrawn');
});

test('deleting entries tells their GP of the published one only', async () => {
  const { organisation, coordinator, holder, entry } = await createRosterTeam();

  await deleteEntries(coordinator, [entry, await createDraft(organisation, holder)]);

  assert.deepEqual(await findRecords('rosterEntries', { orgId: organisation.id }), []);
  assert.deepEqual(await summariseInbox(holder), ['roster_changed:1']);
});

test('checkRosterConflicts returns only the ids of entries that overlap other work', async () => {
  const { organisation, coordinator, holder, entry } = await createRosterTeam();
  const busyEntry = await createDraft(organisation, null);
  await createMatchedShift(await createPoster(), holder, { ...EVENING_TIMES, date: busyEntry.date });

  const result = await callWithEntries(coordinator, 'checkRosterConflicts', [entry, busyEntry], { userId: holder.id });

  assert.deepEqual(result, { busyEntryIds: [busyEntry.id] });
});

test('checkRosterConflicts refuses a userId that is not a member', async () => {
  const { coordinator, entry } = await createRosterTeam();
  const options = { userId: (await createUser()).id };

  await assertRefusal(callWithEntries(coordinator, 'checkRosterConflicts', [entry], options), 'MEMBER_NOT_ASSIGNABLE');
});
