import { composeIBAN } from 'ibantools';

import { getInstant, getToday, MINUTE_MS } from '../../functions/domain/amsterdamTime.js';
import { addDaysToDate, addMonthsToMonth, getMonth, getWeekStart } from '../../functions/domain/dates.js';
import { buildInvoiceDraft } from '../../functions/domain/invoiceProposals.js';
import { DEFAULT_TIMES_BY_TYPE } from '../../functions/domain/shifts.js';

const ORG_ID = 'rijnstreek';
const BILLED_USER_IDS = ['pieter', 'marieke', 'sanne', 'joost', 'lotte', 'eva', 'andre', 'alexandra'];
const BILLING_OVERRIDES = { sanne: { businessName: 'Bakker Waarneming' }, eva: { iban: null } };

// In the order of their names, which is the order of a run's invoices.
const INVOICED_USER_IDS = ['andre', 'joost', 'lotte', 'sanne'];
const WORKED_SHIFTS = [
  { post: 'Visitearts', type: 'evening', weekday: 2 },
  { post: 'Consultarts', type: 'night', weekday: 4 },
  { post: 'Consultarts', type: 'weekend', weekday: 6 },
];

/** The bank code and the KvK numbers do not exist. */
function buildBilling(user, index) {
  const serialNumber = String(index + 1);
  return {
    businessName: null,
    address: `Proefstraat ${user.houseNumber}`,
    postcode: user.postcode,
    place: user.homePlace,
    kvkNumber: serialNumber.padStart(8, '0'),
    iban: composeIBAN({ countryCode: 'NL', bban: `TEST${serialNumber.padStart(10, '0')}` }),
    ...BILLING_OVERRIDES[user.id],
  };
}

/** The roster seed starts last month, so the months that are already invoiced get their entries here. */
function listWorkedEntries(people, month, monthIndex) {
  return INVOICED_USER_IDS.flatMap((userId, userIndex) => {
    const weekStart = addDaysToDate(getWeekStart(`${month}-07`), 7 * (userIndex % 3));
    return WORKED_SHIFTS.slice(0, 1 + ((userIndex + monthIndex) % 3)).map(({ post, type, weekday }) => ({
      orgId: ORG_ID,
      userId,
      userName: people[userId].name,
      post,
      type,
      date: addDaysToDate(weekStart, weekday - 1),
      ...DEFAULT_TIMES_BY_TYPE[type],
      status: 'published',
      shiftId: null,
      isOffered: false,
      invoiceId: null,
    }));
  });
}

function storeBillingAndEntries(firestore, people, months) {
  const batch = firestore.batch();
  for (const [index, userId] of BILLED_USER_IDS.entries()) {
    batch.update(firestore.doc(`users/${userId}`), { billing: buildBilling(people[userId], index) });
  }
  for (const entry of months.flatMap((month, index) => listWorkedEntries(people, month, index))) {
    batch.set(firestore.doc(`rosterEntries/invoiced-${entry.userId}-${entry.date}`), entry);
  }
  return batch.commit();
}

/** Leaves only the notifications of the latest run in the inboxes. */
async function deleteInvoiceNotifications(firestore) {
  const kinds = ['invoice_issued', 'invoice_paid', 'invoice_credited'];
  const snapshot = await firestore.collection('notifications').where('kind', 'in', kinds).get();
  await Promise.all(snapshot.docs.map((notification) => notification.ref.delete()));
}

/** Invoices three months: two paid, with one credited invoice, and one outstanding. Last month is left to do. */
export async function seedInvoices({ firestore, clock, callFunction }, people) {
  const today = getToday(Date.now());
  const months = [-4, -3, -2].map((offset) => addMonthsToMonth(getMonth(today), offset));
  await storeBillingAndEntries(firestore, people, months);
  // The clock never goes back from here, so the current year has invoices on any date.
  clock.now = getInstant(`${today.slice(0, 4)}-01-01`, '00:00');

  function callAsCoordinator(name, input) {
    clock.now += MINUTE_MS;
    return callFunction(people.pieter, name, { orgId: ORG_ID, ...input });
  }

  async function issueMonth(month) {
    clock.now = Math.max(clock.now, getInstant(`${addMonthsToMonth(month, 1)}-03`, '10:00'));
    const { proposals } = await callAsCoordinator('listInvoiceProposals', { month });
    const { invoiceIds } = await callAsCoordinator('issueInvoices', { invoices: proposals.map(buildInvoiceDraft) });
    return invoiceIds;
  }

  const firstIds = await issueMonth(months[0]);
  await callAsCoordinator('creditInvoice', { invoiceId: firstIds.at(-1), reason: 'Te vroeg uitgereikt' });
  const laterIds = [...(await issueMonth(months[0])), ...(await issueMonth(months[1]))];
  await callAsCoordinator('markInvoicesPaid', { invoiceIds: [...firstIds.slice(0, -1), ...laterIds] });
  await deleteInvoiceNotifications(firestore);
  await issueMonth(months[2]);
}
