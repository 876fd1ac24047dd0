import { DAY_MS } from '../../domain/amsterdamTime.js';
import { deliverNotifications } from './deliverNotifications.js';
import { buildNotification } from './notifications.js';
import { getRecord } from './records.js';
import { runTransaction } from './runTransaction.js';

/**
 * Runs `performAction({ transaction, addNotification })` in one transaction and returns its result.
 *
 * - `addNotification({ id?, shouldPush?, ...fields })` stores an inbox row in that transaction. Its push is
 *   sent after the commit. `fields` are those of `buildNotification`.
 * - With `context.requestId`, the result is stored in that transaction too, and a repeated request returns
 *   it without running again. A handler that runs several actions passes each its own `requestId`, or null.
 */
export async function runAction(context, performAction) {
  const { firestore, now, user, requestId } = context;
  const receiptReference = requestId && user ? firestore.doc(`requestReceipts/${user.id}_${requestId}`) : null;

  const { result, pushes } = await runTransaction(firestore, async (transaction) => {
    const receipt = receiptReference && (await getRecord(receiptReference, transaction));
    if (receipt) {
      return { result: receipt.result, pushes: [] };
    }

    const queuedPushes = [];
    function addNotification({ id = firestore.collection('notifications').doc().id, shouldPush = true, ...fields }) {
      const notification = buildNotification(fields, now);
      transaction.set(firestore.collection('notifications').doc(id), notification);
      if (shouldPush) {
        queuedPushes.push({ id, ...notification });
      }
    }

    const actionResult = (await performAction({ transaction, addNotification })) ?? null;
    if (receiptReference) {
      transaction.set(receiptReference, { userId: user.id, result: actionResult, expiresAt: new Date(now + DAY_MS) });
    }
    return { result: actionResult, pushes: queuedPushes };
  });

  await deliverNotifications(context, pushes);
  return result;
}
