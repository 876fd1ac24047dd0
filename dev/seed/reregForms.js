import { DAY_MS, getInstant, HOUR_MS } from '../../functions/domain/amsterdamTime.js';
import {
  buildReregForm,
  getReregFormId,
  listFormYears,
  summariseRosteredWork,
} from '../../functions/domain/reregistration.js';
import { listRecords } from '../../functions/src/infrastructure/records.js';

const ORG_ID = 'rijnstreek';
const ANSWERS = { standbyHours: 24, trainingHours: 42.5, hasPeerReview: true, remarks: null, isDeclared: true };

/** `extraHours` is stated on top of what the seeded roster holds for that member and year. */
const FORMS = [
  { userId: 'sanne', yearsAgo: 2, status: 'approved', extraHours: 284 },
  { userId: 'sanne', yearsAgo: 3, status: 'approved', extraHours: 196 },
  { userId: 'marieke', yearsAgo: 2, status: 'approved', extraHours: 118 },
  { userId: 'femke', yearsAgo: 2, status: 'approved', extraHours: 96 },
  { userId: 'eva', yearsAgo: 1, status: 'submitted', extraHours: 0 },
  {
    userId: 'lotte',
    yearsAgo: 1,
    status: 'submitted',
    extraHours: 12,
    answers: { ...ANSWERS, remarks: 'Twee avonden ingevallen voor een zieke collega, buiten het rooster om.' },
  },
  {
    userId: 'joost',
    yearsAgo: 1,
    status: 'returned',
    extraHours: 24,
    reviewRemark: 'Je achterwachturen lijken ook bij de gewerkte uren te staan. Wil je dat nakijken?',
  },
];

export async function seedReregForms({ firestore }, people) {
  const now = Date.now();
  const entriesQuery = firestore
    .collection('rosterEntries')
    .where('orgId', '==', ORG_ID)
    .where('status', '==', 'published');

  await Promise.all(
    FORMS.map(async ({ userId, yearsAgo, extraHours, ...fields }) => {
      const year = listFormYears(now)[yearsAgo];
      const entries = await listRecords(entriesQuery.where('userId', '==', userId));
      const { hours } = summariseRosteredWork(
        entries.filter((entry) => entry.date.startsWith(year)),
        now,
      );
      const submittedAt = yearsAgo === 1 ? now - DAY_MS : getInstant(`${year + 1}-01-14`, '10:00');
      const form = buildReregForm({
        orgId: ORG_ID,
        user: people[userId],
        year,
        hoursWorked: hours + extraHours,
        answers: ANSWERS,
        submittedAt: new Date(submittedAt),
        reviewedAt: fields.status === 'submitted' ? null : new Date(submittedAt + 6 * HOUR_MS),
        ...fields,
      });
      await firestore.doc(`reregForms/${getReregFormId(form)}`).set(form);
    }),
  );
}
