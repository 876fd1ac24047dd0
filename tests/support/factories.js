// Test data. Ids and locations are random, so tests share one database without clearing it.
import { randomInt, randomUUID } from 'node:crypto';

import { createAccount } from '../../dev/createAccount.js';
import { getToday } from '../../functions/domain/amsterdamTime.js';
import { addDaysToDate } from '../../functions/domain/dates.js';
import { getMembershipId, getResponseId } from '../../functions/domain/ids.js';
import { buildMembership } from '../../functions/domain/organisations.js';
import { buildResponse, resolveResponseWindow } from '../../functions/domain/responses.js';
import { buildShift, getSeriesFields } from '../../functions/domain/shifts.js';
import { getRecord, listRecords } from '../../functions/src/infrastructure/records.js';
import { backend } from './backend.js';

const KM_PER_DEGREE_LATITUDE = 111.195;

export function generateTestId() {
  return randomUUID().replaceAll('-', '').slice(0, 20);
}

export function generateRegisterNumber() {
  return String(randomInt(1e3, 1e9)).padStart(11, '0');
}

/** Returns the date `dayCount` days from today in Amsterdam. */
export function getRelativeDate(dayCount) {
  return addDaysToDate(getToday(Date.now()), dayCount);
}

/** Returns the point `distanceKm` north of the user's home. */
export function getPointNearHome(user, distanceKm) {
  return { lat: user.homeLat + distanceKm / KM_PER_DEGREE_LATITUDE, lon: user.homeLon };
}

/** Returns the record at `path`, or null. */
export function readRecord(path) {
  return getRecord(backend.firestore.doc(path));
}

/** Returns the records in `collectionPath` whose fields equal `filters`. */
export function findRecords(collectionPath, filters = {}) {
  const collection = backend.firestore.collection(collectionPath);
  return listRecords(
    Object.entries(filters).reduce((query, [field, value]) => query.where(field, '==', value), collection),
  );
}

/** Stores `records` in one commit. */
export async function storeRecords(collectionPath, records) {
  const batch = backend.firestore.batch();
  const storedRecords = records.map(({ id = generateTestId(), ...fields }) => {
    batch.set(backend.firestore.collection(collectionPath).doc(id), fields);
    return { ...fields, id };
  });
  await batch.commit();
  return storedRecords;
}

export async function storeRecord(collectionPath, record) {
  return (await storeRecords(collectionPath, [record]))[0];
}

export function updateRecord(path, changes) {
  return backend.firestore.doc(path).update(changes);
}

/** A verified locum by default, at a random home in the southern hemisphere, far from real postcodes. */
export function createUser(fields = {}) {
  return createAccount(backend, {
    id: generateTestId(),
    name: 'Sanne Bakker',
    role: 'locum',
    registerNumber: fields.role === 'staff' ? null : generateRegisterNumber(),
    homePlace: 'Utrecht',
    homeLat: randomInt(-5500, -500) / 100,
    homeLon: randomInt(-17000, 17000) / 100,
    ...fields,
  });
}

export function createPoster(fields = {}) {
  return createUser({
    name: 'Marieke de Vries',
    role: 'practice_holder',
    profile: { practiceName: 'Praktijk De Linde' },
    ...fields,
  });
}

function buildTestShift(poster, fields) {
  const shift = buildShift({
    posterId: poster.id,
    posterName: poster.name,
    practiceName: 'Praktijk De Linde',
    placeName: 'Zeist',
    ...getPointNearHome(poster, 0),
    type: 'practice_day',
    date: getRelativeDate(7),
    start: '08:00',
    end: '17:00',
    createdAt: new Date(),
    ...fields,
  });
  return { ...shift, ...fields };
}

/** An open practice day at the poster's home, a week from today, unless `fields` say otherwise. */
export function createShift(poster, fields = {}) {
  return storeRecord('shifts', buildTestShift(poster, fields));
}

export function createSeries(poster, dates, fields = {}) {
  const ids = dates.map(generateTestId);
  const shifts = dates.map((date, index) =>
    buildTestShift(poster, { id: ids[index], date, ...getSeriesFields(ids), ...fields }),
  );
  return storeRecords('shifts', shifts);
}

/** Stores a response without notifying anyone. It is partial if `availFrom` and `availTo` are given. */
export async function createResponse(responder, shift, { availFrom, availTo, ...fields } = {}) {
  const response = buildResponse({
    shift,
    responder: { ...responder, placeName: responder.homePlace },
    window: resolveResponseWindow(shift, { availability: availFrom ? 'partial' : 'full', availFrom, availTo }),
    message: null,
    createdAt: new Date(),
  });
  const record = await storeRecord('responses', { id: getResponseId(shift.id, responder.id), ...response, ...fields });
  const sentResponses = await findRecords('responses', { shiftId: shift.id, status: 'sent' });
  await updateRecord(`shifts/${shift.id}`, { responseCount: sentResponses.length });
  return record;
}

/** A filled shift with its matched response. */
export async function createMatchedShift(poster, locum, fields = {}) {
  const shift = await createShift(poster, {
    status: 'filled',
    matchedUserId: locum.id,
    matchedUserName: locum.name,
    ...fields,
  });
  await createResponse(locum, shift, { status: 'matched' });
  return shift;
}

export function createOrganisation(fields = {}) {
  return storeRecord('organisations', {
    name: 'Spoedpost Testdam',
    address: 'Voorbeeldweg 1',
    postcode: '3431 AB',
    place: 'Nieuwegein',
    lat: -60,
    lon: 5,
    kvkNumber: '00000001',
    posts: ['Regiearts', 'Visitearts', 'Consultarts'],
    createdAt: new Date(),
    ...fields,
  });
}

/** An accepted membership with role `member`, unless `fields` say otherwise. */
export function createMembership(organisation, user, fields = {}) {
  return storeRecord('memberships', {
    id: getMembershipId(organisation.id, user.id),
    ...buildMembership({ organisation, user, createdAt: new Date(), decidedAt: new Date(), status: 'accepted' }),
    ...fields,
  });
}

/** A new user with a membership of `organisation`. */
export async function createMember(organisation, membershipFields, userFields) {
  const user = await createUser(userFields);
  await createMembership(organisation, user, membershipFields);
  return user;
}

/** A published evening entry a week from today, held by `user`, or vacant if `user` is null. */
export function createRosterEntry(organisation, user, fields = {}) {
  return storeRecord('rosterEntries', {
    orgId: organisation.id,
    userId: user?.id ?? null,
    userName: user?.name ?? null,
    post: 'Visitearts',
    type: 'evening',
    date: getRelativeDate(7),
    start: '17:00',
    end: '23:00',
    status: 'published',
    shiftId: null,
    isOffered: false,
    previousUserId: null,
    invoiceId: null,
    ...fields,
  });
}
