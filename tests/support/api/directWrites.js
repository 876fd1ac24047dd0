import { getThreadId } from '../../../functions/domain/ids.js';
import { createNotification, createSavedFilter, listFutureDates, markDatesBusy } from '../alerts.js';
import { callFunction } from '../backend.js';
import { createDocument } from '../documents.js';
import { createPoster, createShift, createUser, generateTestId } from '../factories.js';
import { createCoordinatedOrganisation } from '../organisations.js';
import { EVENING_TIMES } from '../planning.js';
import { FORM_ANSWERS, LAST_YEAR } from '../reregForms.js';

const PLACE = { placeName: 'Zeist', postcode: '3701', lat: 52.08, lon: 5.24 };
const CRITERIA = { nameText: null, place: null, radiusKm: 30, dateFrom: null, dateTo: null, types: [] };

export async function createThread() {
  const [poster, locum] = await Promise.all([createPoster(), createUser()]);
  const shift = await createShift(poster);
  await callFunction(locum, 'openThread', { userId: poster.id, shiftId: shift.id });
  return { poster, locum, threadId: getThreadId(poster.id, locum.id) };
}

/** A scenario for a new user, whose `buildParameters(user)` returns the parameters that follow `firebase`. */
function defineUserScenario(buildParameters) {
  return async () => {
    const user = await createUser();
    return [user, ...(await buildParameters(user))];
  };
}

/** For each `lib/api` function that writes to Firestore itself, a scenario that returns `[user, ...parameters]`. */
export const DIRECT_WRITES = {
  createShifts: defineUserScenario((poster) => [
    {
      formId: generateTestId(),
      poster,
      dates: listFutureDates(2),
      place: PLACE,
      practiceName: 'Praktijk De Linde',
      ...EVENING_TIMES,
    },
  ]),
  deleteFilter: defineUserScenario(async (user) => [{ filterId: (await createSavedFilter(user)).id }]),
  markInboxRead: defineUserScenario(async (user) => [(await createNotification(user)).userId]),
  markNotificationsRead: defineUserScenario(async (user) => [
    { notificationIds: [(await createNotification(user)).id] },
  ]),
  saveAvailability: defineUserScenario(async (user) => {
    const dates = listFutureDates(2);
    await markDatesBusy(user, dates);
    return [{ userId: user.id, dates, status: null }];
  }),
  saveFilter: defineUserScenario((account) => [{ account, criteria: CRITERIA, notify: true }]),
  saveReregDraft: async () => {
    const { organisation, coordinator: user } = await createCoordinatedOrganisation();
    const draft = { orgId: organisation.id, year: LAST_YEAR, hoursWorked: 120, answers: FORM_ANSWERS };
    return [user, { user, draft, isStored: false }];
  },
  sendMessage: async () => {
    const { locum, threadId } = await createThread();
    return [locum, { threadId, id: generateTestId(), senderId: locum.id, text: 'Hallo' }];
  },
  setFilterNotify: defineUserScenario(async (user) => [
    { filterId: (await createSavedFilter(user)).id, notify: false },
  ]),
  updateAccount: defineUserScenario((user) => [user.id, { locale: 'en' }]),
  updateDocumentDetails: defineUserScenario(async (user) => [
    { documentId: (await createDocument(user)).id, title: 'VOG 2027', expiresOn: null },
  ]),
  updateHomeLocation: defineUserScenario((user) => [user, PLACE]),
  updateProfile: defineUserScenario((user) => [user.id, { bio: 'Waarnemer sinds 2020' }]),
};
