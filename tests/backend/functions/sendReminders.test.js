import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS, getInstant } from '../../../functions/domain/amsterdamTime.js';
import { getSeriesFields } from '../../../functions/domain/shifts.js';
import { listInbox, listPushPayloads } from '../../support/alerts.js';
import { runSchedule } from '../../support/backend.js';
import {
  createMatchedShift,
  createOrganisation,
  createPoster,
  createResponse,
  createRosterEntry,
  createShift,
  createUser,
  generateTestId,
  storeRecord,
  storeRecords,
  updateRecord,
} from '../../support/factories.js';

const NOW = getInstant('2030-06-03', '17:00');
const TOMORROW = '2030-06-04';
const IN_THREE_DAYS = '2030-06-06';
const IN_THIRTY_DAYS = '2030-07-03';

const poster = await createPoster();
const organisation = await createOrganisation();

function createRecipient(fields) {
  return createUser({ pushToken: generateTestId(), ...fields });
}

function createExpiringDocument(user, expiresOn) {
  return storeRecord('documents', { userId: user.id, kind: 'vog', title: 'VOG', expiresOn, currentVersion: 1 });
}

/** Runs the job, and returns the text of every push that `user` has had. */
async function collectReminders(user, now = NOW) {
  await runSchedule('sendReminders', now);
  return listPushPayloads(user).map((payload) => payload.body);
}

test("a locum is reminded once of tomorrow's shift", async () => {
  const locum = await createRecipient();
  await createMatchedShift(poster, locum, { date: TOMORROW });
  await createMatchedShift(poster, locum, { date: IN_THREE_DAYS });
  await runSchedule('sendReminders', NOW);

  assert.deepEqual(await collectReminders(locum), ['Praktijk De Linde, di 4 jun 08:00–17:00.']);
});

test('a roster entry and its shift give one reminder', async () => {
  const member = await createRecipient();
  const entry = await createRosterEntry(organisation, member, { date: TOMORROW });
  await createMatchedShift(poster, member, {
    date: TOMORROW,
    organisationId: organisation.id,
    rosterEntryId: entry.id,
  });

  assert.deepEqual(await collectReminders(member), ['Spoedpost Testdam, di 4 jun 17:00–23:00.']);
});

test('draft and vacant roster entries give no reminder', async () => {
  const member = await createRecipient();
  await createRosterEntry(organisation, member, { date: TOMORROW, status: 'draft' });
  await createRosterEntry(organisation, null, { date: TOMORROW });

  assert.deepEqual(await collectReminders(member), []);
});

test('a poster is reminded once of a shift that is still open three days ahead', async () => {
  const holder = await createRecipient();
  await createResponse(await createUser(), await createShift(holder, { date: IN_THREE_DAYS }));
  await runSchedule('sendReminders', NOW);

  assert.deepEqual(await collectReminders(holder), ['Er wacht 1 reactie op je keuze.']);
});

test('the open shifts of one series on one date share a reminder', async () => {
  const holder = await createRecipient();
  const ids = [generateTestId(), generateTestId()];
  await Promise.all(ids.map((id) => createShift(holder, { id, date: IN_THREE_DAYS, ...getSeriesFields(ids) })));

  assert.deepEqual(await collectReminders(holder), ['Er zijn nog geen reacties. Kijk wie er beschikbaar is.']);
});

test('a cancelled shift gives its poster no reminder', async () => {
  const holder = await createRecipient();
  await createShift(holder, { date: IN_THREE_DAYS, status: 'cancelled' });

  assert.deepEqual(await collectReminders(holder), []);
});

test('a document that expires within 30 days gives one reminder over several days', async () => {
  const user = await createRecipient();
  await createExpiringDocument(user, IN_THIRTY_DAYS);

  assert.equal((await collectReminders(user)).length, 1);
  assert.equal((await collectReminders(user, NOW + DAY_MS)).length, 1);
});

test('documents that expire later, never or in the past give no reminder', async () => {
  const user = await createRecipient();
  await Promise.all(['2030-07-04', null, '2030-06-02'].map((expiresOn) => createExpiringDocument(user, expiresOn)));

  assert.deepEqual(await collectReminders(user), []);
});

test('a renewed document gives a reminder for its new expiry date', async () => {
  const user = await createRecipient();
  const document = await createExpiringDocument(user, IN_THIRTY_DAYS);
  await runSchedule('sendReminders', NOW);
  await updateRecord(`documents/${document.id}`, { expiresOn: '2031-07-03' });

  assert.equal((await collectReminders(user, getInstant('2031-06-20', '17:00'))).length, 2);
});

test('a suspended user gets no reminder', async () => {
  const user = await createRecipient({ status: 'suspended' });
  await createExpiringDocument(user, IN_THIRTY_DAYS);

  assert.deepEqual(await collectReminders(user), []);
});

test('reminders continue beyond the first page of 200', async () => {
  const user = await createUser();
  await storeRecords('documents', Array(201).fill({ userId: user.id, title: 'VOG', expiresOn: '2033-01-10' }));

  await runSchedule('sendReminders', getInstant('2033-01-01', '17:00'));

  assert.equal((await listInbox(user)).length, 201);
});
