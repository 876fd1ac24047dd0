import { ACCESS } from '../../domain/access.js';
import { getShiftSummary } from '../../domain/responses.js';
import { matchResponseSchema } from '../../domain/schemas/matching.js';
import { getEffectiveStatus } from '../../domain/shifts.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { getRecord, listRecords } from '../infrastructure/records.js';
import { createRefusal } from '../infrastructure/refusals.js';
import { runAction } from '../infrastructure/runAction.js';

export const matchResponse = defineCallable({
  access: ACCESS.verified,
  schema: matchResponseSchema,
  handleRequest: (context, { responseId }) =>
    runAction(context, async ({ transaction, addNotification }) => {
      const { firestore, user, now } = context;
      const response = await getRecord(firestore.doc(`responses/${responseId}`), transaction);
      if (response?.posterId !== user.id) {
        throw createRefusal(
          'permission-denied',
          'NOT_ALLOWED',
          `userId=${user.id} cannot match responseId=${responseId}`,
        );
      }
      const shiftReference = firestore.doc(`shifts/${response.shiftId}`);
      const shift = await getRecord(shiftReference, transaction);
      const status = getEffectiveStatus(shift, now);
      if (status !== 'open') {
        throw createRefusal(
          'failed-precondition',
          'SHIFT_NOT_OPEN',
          `shiftId=${shift.id} has status=${status}, expected open`,
        );
      }
      if (response.status !== 'sent') {
        const message = `responseId=${responseId} has status=${response.status}, expected sent`;
        throw createRefusal('failed-precondition', 'LOCUM_NOT_AVAILABLE', message);
      }
      const sentResponses = await listRecords(
        firestore.collection('responses').where('shiftId', '==', shift.id).where('status', '==', 'sent'),
        transaction,
      );

      transaction.update(shiftReference, {
        status: 'filled',
        matchedUserId: response.userId,
        matchedUserName: response.userName,
        updatedAt: new Date(now),
      });
      for (const { id, userId } of sentResponses) {
        const isMatched = id === responseId;
        transaction.update(firestore.doc(`responses/${id}`), { status: isMatched ? 'matched' : 'declined' });
        addNotification({
          userId,
          kind: isMatched ? 'response_matched' : 'response_declined',
          path: `shifts/${shift.id}`,
          shiftId: shift.id,
          parameters: { count: 1, ...getShiftSummary(shift) },
        });
      }
      return { shiftId: shift.id };
    }),
});
