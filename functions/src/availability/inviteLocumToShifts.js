import { ACCESS } from '../../domain/access.js';
import { inviteLocumToShiftsSchema } from '../../domain/schemas/availability.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { getRecord } from '../infrastructure/records.js';
import { createRefusal } from '../infrastructure/refusals.js';
import { runAction } from '../infrastructure/runAction.js';
import { getRequestNotificationId } from './getRequestNotificationId.js';
import { listCoverableShifts } from './listCoverableShifts.js';
import { readOpenSeries } from './readOpenSeries.js';

/** Asks a locum to respond to the shifts that they could cover. Asking again for the same series does nothing. */
export const inviteLocumToShifts = defineCallable({
  access: ACCESS.verified,
  schema: inviteLocumToShiftsSchema,
  async handleRequest(context, { shiftIds, userId }) {
    const { firestore, user } = context;
    const [openShifts, locum] = await Promise.all([
      readOpenSeries(context, shiftIds),
      getRecord(firestore.doc(`users/${userId}`)),
    ]);
    const shifts = await listCoverableShifts(firestore, locum, openShifts);
    if (shifts.length === 0) {
      throw createRefusal(
        'failed-precondition',
        'LOCUM_NOT_AVAILABLE',
        `userId=${userId} can cover none of shiftIds=${shiftIds}`,
      );
    }

    const [firstShift] = shifts;
    const notificationId = getRequestNotificationId(firstShift, userId);
    return runAction(context, async ({ transaction, addNotification }) => {
      if (await getRecord(firestore.doc(`notifications/${notificationId}`), transaction)) {
        return;
      }
      addNotification({
        id: notificationId,
        userId,
        kind: 'locum_requested',
        path: `shifts/${firstShift.id}?respondTo=${shifts.map((shift) => shift.id).join(',')}`,
        shiftId: firstShift.id,
        actor: user,
        parameters: { count: shifts.length, date: firstShift.date, practiceName: firstShift.practiceName },
      });
    });
  },
});
