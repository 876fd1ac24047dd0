import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getMembershipId } from '../../../functions/domain/ids.js';
import { releaseUserWork } from '../../../functions/src/matching/releaseUserWork.js';
import { backend } from '../../support/backend.js';
import {
  createMatchedShift,
  createOrganisation,
  createPoster,
  createRosterEntry,
  createShift,
  findRecords,
  getRelativeDate,
  updateRecord,
} from '../../support/factories.js';
import {
  createContestedShift,
  createMatch,
  createOffer,
  createRosterTeam,
  createTakeover,
  findNotification,
  MORNING,
  offerEntry,
  readEntry,
  readResponse,
  readShift,
  summariseInbox,
  undoMatch,
} from '../../support/planning.js';
import { assertFields } from '../../support/planningAssertions.js';

function releaseWork(user, orgId = null) {
  const context = { firestore: backend.firestore, pushSender: backend.push, now: Date.now() };
  return releaseUserWork(context, { userId: user.id, orgId });
}

async function suspendUser(user) {
  await updateRecord(`users/${user.id}`, { status: 'suspended' });
  await releaseWork(user);
}

async function leaveOrganisation(user, organisation) {
  await updateRecord(`memberships/${getMembershipId(organisation.id, user.id)}`, { status: 'left' });
  await releaseWork(user, organisation.id);
}

test("a poster's suspension cancels their open and filled shifts", async () => {
  const { poster } = await createMatch();
  await createShift(poster);

  await suspendUser(poster);

  assert.equal((await findRecords('shifts', { posterId: poster.id, status: 'cancelled' })).length, 2);
});

test("a locum's suspension withdraws their responses", async () => {
  const { locum, shift, response } = await createContestedShift();

  await suspendUser(locum);

  assert.equal((await readResponse(response)).status, 'withdrawn');
  assert.equal((await readShift(shift)).responseCount, 1);
});

test("a locum's suspension reopens their partial match in full for the other responders", async () => {
  const { locum, shift, otherResponse } = await createMatch({ window: MORNING });

  await suspendUser(locum);

  assertFields(await readShift(shift), { status: 'open', end: '17:00', matchedUserId: null, responseCount: 1 });
  assert.equal((await readResponse(otherResponse)).status, 'sent');
});

test('a poster hears once of all released matches, also when the release is repeated', async () => {
  const { poster, locum } = await createMatch();
  await createMatchedShift(poster, locum, { date: getRelativeDate(8) });

  await suspendUser(locum);
  await releaseWork(locum);

  assert.deepEqual(await summariseInbox(poster), ['match_released:2']);
});

test('work that has ended is not released', async () => {
  const { organisation, holder } = await createRosterTeam();
  const shift = await createMatchedShift(await createPoster(), holder, { date: getRelativeDate(-1) });
  const entry = await createRosterEntry(organisation, holder, { date: getRelativeDate(-1) });

  await suspendUser(holder);

  assert.equal((await readShift(shift)).matchedUserId, holder.id);
  assert.equal((await readEntry(entry)).userId, holder.id);
});

test('leaving vacates published and draft entries, and tells the coordinator of the published one', async () => {
  const { organisation, coordinator, holder } = await createRosterTeam();
  await createRosterEntry(organisation, holder, { status: 'draft', date: getRelativeDate(8) });

  await leaveOrganisation(holder, organisation);

  assert.equal((await findRecords('rosterEntries', { orgId: organisation.id, userId: null })).length, 2);
  assert.deepEqual(await summariseInbox(coordinator), ['roster_vacated:1']);
});

test("leaving cancels the member's open offer", async () => {
  const { organisation, holder, entry, shift } = await createOffer();

  await leaveOrganisation(holder, organisation);

  assert.equal((await readShift(shift)).status, 'cancelled');
  assertFields(await readEntry(entry), { userId: null, isOffered: false });
});

test('leaving keeps work outside the organisation', async () => {
  const { organisation, holder } = await createRosterTeam();
  const shift = await createMatchedShift(await createPoster(), holder);
  const entry = await createRosterEntry(await createOrganisation(), holder, { date: getRelativeDate(8) });

  await leaveOrganisation(holder, organisation);

  assert.equal((await readShift(shift)).status, 'filled');
  assert.equal((await readEntry(entry)).userId, holder.id);
});

test('an entry returns to its previous holder when the GP who took it over leaves', async () => {
  const { organisation, holder, colleague, entry } = await createTakeover();

  await leaveOrganisation(colleague, organisation);

  assertFields(await readEntry(entry), { userId: holder.id, isOffered: true });
});

test('an entry that was taken over and offered again becomes vacant when its new holder leaves', async () => {
  const { organisation, colleague, entry, shift } = await createTakeover();
  await offerEntry(colleague, entry);

  await leaveOrganisation(colleague, organisation);

  assertFields(await readEntry(entry), { userId: null, isOffered: false });
  assert.equal((await readShift(shift)).matchedUserId, null);
});

test('a takeover stands when the previous holder leaves', async () => {
  const { organisation, holder, colleague, entry } = await createTakeover();

  await leaveOrganisation(holder, organisation);

  assert.equal((await readEntry(entry)).userId, colleague.id);
});

test('undoing a takeover after the previous holder left makes the entry vacant and cancels the shift', async () => {
  const { organisation, holder, colleague, entry, shift } = await createTakeover();
  await leaveOrganisation(holder, organisation);

  await undoMatch(colleague, shift);

  assertFields(await readEntry(entry), { userId: null, isOffered: false });
  assert.equal((await readShift(shift)).status, 'cancelled');
});

test('the other coordinators hear that the offer of a vacant entry ends when its poster leaves', async () => {
  const { organisation, coordinator, addMember } = await createRosterTeam();
  const otherCoordinator = await addMember({}, { role: 'coordinator' });
  await offerEntry(coordinator, await createRosterEntry(organisation, null));

  await leaveOrganisation(coordinator, organisation);

  const { title } = await findNotification(otherCoordinator, 'offer_cancelled');
  assert.equal(title, 'A vacant shift is no longer on offer');
});
