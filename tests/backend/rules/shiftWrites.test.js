import { deleteDoc, doc, serverTimestamp, setDoc, updateDoc, writeBatch } from 'firebase/firestore';
import { test } from 'node:test';

import { buildShift } from '../../../functions/domain/shifts.js';
import { createPoster, createShift, createUser, generateTestId, getRelativeDate } from '../../support/factories.js';
import { assertFails, assertSucceeds, getFirestoreAs } from '../../support/rules.js';

function buildValidShift(poster) {
  return buildShift({
    posterId: poster.id,
    posterName: poster.name,
    practiceName: 'De Linde',
    placeName: 'Zeist',
    lat: 52.08,
    lon: 5.24,
    type: 'practice_day',
    date: getRelativeDate(7),
    start: '08:00',
    end: '17:00',
    createdAt: serverTimestamp(),
  });
}

function postShift(poster, changes) {
  return setDoc(doc(getFirestoreAs(poster), 'shifts', generateTestId()), { ...buildValidShift(poster), ...changes });
}

const ALLOWED_CHANGES = {
  'a date of today': { date: getRelativeDate(0) },
  'an end at midnight': { type: 'evening', start: '17:00', end: '00:00' },
  'every optional field at its limit': {
    type: 'night',
    start: '23:00',
    end: '08:00',
    seriesId: 'series-0',
    seriesSize: 60,
    postcode: '3701',
    address: 'é'.repeat(100),
    rateText: '€'.repeat(60),
    notes: 'ë'.repeat(1000),
  },
};

const DENIED_CHANGES = {
  'status filled': { status: 'filled' },
  'another poster': { posterId: 'other' },
  'another name': { posterName: 'Other Name' },
  'an organisation': { organisationId: 'organisation' },
  'a matched user': { matchedUserId: 'other' },
  'a response count': { responseCount: 3 },
  'a backdated createdAt': { createdAt: new Date(0) },
  'an unknown field': { isPromoted: true },
  'an unknown type': { type: 'holiday' },
  'a past date': { date: getRelativeDate(-2) },
  'a date beyond two years': { date: getRelativeDate(740) },
  'a date that does not exist': { date: `${new Date().getFullYear() + 1}-02-30` },
  'an end before the start': { start: '17:00', end: '08:00' },
  'an end equal to the start': { type: 'night', end: '08:00' },
  'an invalid time': { end: '24:00' },
  'oversized notes': { notes: 'x'.repeat(1001) },
  'more than three geohashes': { geohashes: ['u17', 'u178', 'u178x', 'u15'] },
  'a latitude that is not a number': { lat: NaN },
};

for (const [description, changes] of Object.entries(ALLOWED_CHANGES)) {
  test(`a verified user posts a shift with ${description}`, async () => {
    await assertSucceeds(postShift(await createPoster(), changes));
  });
}

for (const [description, changes] of Object.entries(DENIED_CHANGES)) {
  test(`a shift with ${description} is denied`, async () => {
    await assertFails(postShift(await createPoster(), changes));
  });
}

for (const status of ['pending', 'rejected', 'suspended']) {
  test(`a ${status} user cannot post`, async () => {
    await assertFails(postShift(await createPoster({ status })));
  });
}

test('sixty shifts pass in one batch', async () => {
  const poster = await createPoster();
  const firestore = getFirestoreAs(poster);
  const batch = writeBatch(firestore);
  for (let index = 0; index < 60; index += 1) {
    batch.set(doc(firestore, 'shifts', generateTestId()), buildValidShift(poster));
  }
  await assertSucceeds(batch.commit());
});

test('the poster cannot mark their shift as filled', async () => {
  const poster = await createPoster();
  const shift = await createShift(poster);
  await assertFails(updateDoc(doc(getFirestoreAs(poster), 'shifts', shift.id), { status: 'filled' }));
});

test('the poster cannot delete their shift', async () => {
  const poster = await createPoster();
  const shift = await createShift(poster);
  await assertFails(deleteDoc(doc(getFirestoreAs(poster), 'shifts', shift.id)));
});

test("a user cannot overwrite another's shift", async () => {
  const shift = await createShift(await createPoster());
  const user = await createUser();
  await assertFails(setDoc(doc(getFirestoreAs(user), 'shifts', shift.id), buildValidShift(user)));
});
