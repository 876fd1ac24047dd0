import { ACCESS } from '../../domain/access.js';
import { findConflictingBooking } from '../../domain/bookings.js';
import { checkRosterConflictsSchema } from '../../domain/schemas/roster.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { getRecordsByIds } from '../infrastructure/records.js';
import { createRefusal } from '../infrastructure/refusals.js';
import { listBookings } from '../matching/listBookings.js';
import { getAcceptedMembership, requireCoordinator } from '../organisations/memberships.js';

function hasConflict(bookings, entry) {
  const otherBookings = bookings.filter((booking) => booking.source !== 'roster' || booking.id !== entry.id);
  return findConflictingBooking(otherBookings, entry) !== null;
}

/** Returns `{ busyEntryIds }`: the entries during which the member has other work. It never says what or where. */
export const checkRosterConflicts = defineCallable({
  access: ACCESS.verified,
  schema: checkRosterConflictsSchema,
  async handleRequest(context, { orgId, userId, entryIds }) {
    const { firestore } = context;
    await requireCoordinator(context, orgId);
    const [membership, records] = await Promise.all([
      getAcceptedMembership(firestore, { orgId, userId }),
      getRecordsByIds(firestore.collection('rosterEntries'), entryIds),
    ]);
    if (!membership) {
      const message = `userId=${userId} has no accepted membership of orgId=${orgId}`;
      throw createRefusal('failed-precondition', 'MEMBER_NOT_ASSIGNABLE', message);
    }

    const entries = records.filter((entry) => entry?.orgId === orgId);
    const bookings = await listBookings(firestore, { userId, periods: entries });
    return { busyEntryIds: entries.filter((entry) => hasConflict(bookings, entry)).map((entry) => entry.id) };
  },
});
