import { HOUR_MS } from '../../functions/domain/amsterdamTime.js';
import { countDaysBetween } from '../../functions/domain/dates.js';
import { getRecord, listRecords } from '../../functions/src/infrastructure/records.js';
import { seedRosterMembers } from './rosterMembers.js';
import { getDateFromToday, getSeedEntryId, planRosterEntries } from './rosterPlan.js';

const ORG_ID = 'rijnstreek';

/** Each of `slots` is `[days from today, slot name]`. */
const OFFERS = [
  {
    posterId: 'pieter',
    slots: [
      [0, 'nightVisits'],
      [9, 'nightClinic'],
    ],
    terms: { rateText: '€ 140,53 per uur' },
    responses: [],
  },
  {
    posterId: 'pieter',
    slots: [[4, 'eveningVisits']],
    terms: { rateText: '€ 107,46 per uur', notes: 'Je rijdt met een chauffeur van de post.' },
    responses: [{ userId: 'eva' }, { userId: 'lotte', availability: 'partial', availFrom: '19:00', availTo: '23:00' }],
  },
  {
    posterId: 'marieke',
    slots: [[5, 'eveningClinic']],
    terms: { notes: 'Ik heb die avond nascholing.' },
    responses: [{ userId: 'joost', message: 'Ik neem hem graag over.' }],
  },
  { posterId: 'andre', slots: [[8, 'eveningClinic']], terms: { rateText: 'NZa-tarief' }, responses: [] },
];

function listOfferResponseDays() {
  return OFFERS.flatMap(({ slots, responses }) =>
    slots.flatMap(([dayCount]) => responses.map(({ userId }) => ({ userId, date: getDateFromToday(dayCount) }))),
  );
}

/** Nobody is rostered within a day of a shift that they respond to. */
async function storeEntries({ firestore }) {
  const [memberships, responses] = await Promise.all([
    listRecords(firestore.collection('memberships').where('orgId', '==', ORG_ID).where('status', '==', 'accepted')),
    listRecords(firestore.collection('responses')),
  ]);
  const namesByUserId = new Map(memberships.map(({ userId, userName }) => [userId, userName]));
  const responseDays = [
    ...responses.map(({ userId, availDate }) => ({ userId, date: availDate })),
    ...listOfferResponseDays(),
  ];
  const isAvailable = (userId, date) =>
    !responseDays.some((day) => day.userId === userId && Math.abs(countDaysBetween(day.date, date)) <= 1);

  const batch = firestore.batch();
  for (const { id, ...entry } of planRosterEntries([...namesByUserId.keys()], isAvailable)) {
    batch.set(firestore.doc(`rosterEntries/${id}`), {
      ...entry,
      orgId: ORG_ID,
      userName: namesByUserId.get(entry.userId) ?? null,
      previousUserId: null,
      shiftId: null,
      isOffered: false,
      invoiceId: null,
    });
  }
  await batch.commit();
}

export async function seedRoster(backend, people) {
  await seedRosterMembers(backend, await getRecord(backend.firestore.doc(`organisations/${ORG_ID}`)));
  await storeEntries(backend);

  for (const { posterId, slots, terms, responses } of OFFERS) {
    const entryIds = slots.map(([dayCount, slotName]) => getSeedEntryId(dayCount, slotName));
    backend.clock.now = Date.now() - 30 * HOUR_MS;
    const { shiftIds } = await backend.callFunction(people[posterId], 'offerRosterEntries', {
      orgId: ORG_ID,
      entryIds,
      ...terms,
    });
    backend.clock.now = Date.now() - 6 * HOUR_MS;
    for (const { userId, ...response } of responses) {
      await backend.callFunction(people[userId], 'respondToShifts', { shiftIds, availability: 'full', ...response });
    }
  }
}
