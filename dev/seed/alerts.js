import { HOUR_MS, MINUTE_MS } from '../../functions/domain/amsterdamTime.js';
import { findPlaceByPostcode } from '../../functions/domain/places.js';
import { buildSavedFilter } from '../../functions/domain/savedFilters.js';
import { getSeedDate } from './dates.js';

const UNRESTRICTED_CRITERIA = { nameText: null, place: null, dateFrom: null, dateTo: null, types: [] };

const SAVED_FILTERS = {
  sanne_0: { radiusKm: 15, types: ['practice_day'] },
  sanne_1: { radiusKm: 30, types: ['evening', 'night', 'weekend'] },
  sanne_2: {
    radiusKm: 10,
    place: findPlaceByPostcode('1011'),
    dateFrom: getSeedDate(2, 1),
    dateTo: getSeedDate(2, 7),
    notify: false,
  },
  joost_0: { radiusKm: 20 },
};

/** The first shift of each offer that is alerted, with the age of its alerts. */
const ALERT_AGES_MS = {
  'mornings-0': 22 * HOUR_MS,
  'saturday-0': 21 * HOUR_MS,
  'sunday-0': 2 * HOUR_MS,
  'night-0': 12 * MINUTE_MS,
};

const READ_AFTER_MS = 3 * HOUR_MS;

async function seedFilters({ firestore }, people) {
  const batch = firestore.batch();
  for (const [filterId, { notify = true, ...fields }] of Object.entries(SAVED_FILTERS)) {
    const account = people[filterId.split('_')[0]];
    const criteria = { ...UNRESTRICTED_CRITERIA, ...fields };
    batch.set(firestore.doc(`savedFilters/${filterId}`), buildSavedFilter({ account, criteria, notify }));
  }
  await batch.commit();
}

async function markOlderNotificationsRead({ firestore }) {
  const readAt = new Date(Date.now() - READ_AFTER_MS);
  const snapshot = await firestore.collection('notifications').where('sentAt', '<', readAt).get();
  const batch = firestore.batch();
  snapshot.docs.forEach((document) => batch.update(document.ref, { readAt }));
  await batch.commit();
}

export async function seedAlerts(backend, people) {
  await seedFilters(backend, people);
  for (const [shiftId, ageMs] of Object.entries(ALERT_AGES_MS)) {
    backend.clock.now = Date.now() - ageMs;
    await backend.functions.onShiftCreated.run({ data: await backend.firestore.doc(`shifts/${shiftId}`).get() });
  }
  await markOlderNotificationsRead(backend);
}
