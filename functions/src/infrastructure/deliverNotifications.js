import * as logger from 'firebase-functions/logger';

import { ACCESS } from '../../domain/access.js';
import { removeDuplicates } from '../../domain/arrays.js';
import { formatNotification } from '../../domain/notifications/formatNotification.js';
import { NOTIFICATION_KINDS } from '../../domain/notifications/kinds.js';
import { applyTimeout } from '../../domain/timeout.js';
import { getRecordsByIds } from './records.js';

const PUSH_TIMEOUT_MS = 3000;

/** A suspended user cannot read the inbox, so a push may tell them about their own account only. */
function canReceivePush(recipient, { kind }) {
  const { category } = NOTIFICATION_KINDS[kind];
  const isEnabled = ACCESS.notSuspended(recipient) && recipient.settings.notifications[category] !== false;
  return Boolean(recipient.pushToken) && (category === 'account' || isEnabled);
}

async function deliverNotification({ firestore, pushSender }, notification, recipient) {
  if (!recipient) {
    // Invoices and invitees keep the id of a deleted account, whose inbox must stay empty.
    await firestore.doc(`notifications/${notification.id}`).delete();
  } else if (canReceivePush(recipient, notification)) {
    const payload = {
      ...formatNotification(notification, recipient.locale),
      data: { notificationId: notification.id, path: notification.path },
    };
    await applyTimeout(pushSender.send(recipient.pushToken, payload), PUSH_TIMEOUT_MS);
  }
}

/** Pushes stored notifications. Never rejects: the inbox has them, and a failed push must not fail an action. */
export async function deliverNotifications(context, notifications) {
  const userIds = removeDuplicates(notifications.map((notification) => notification.userId));
  const recipientsPromise = getRecordsByIds(context.firestore.collection('users'), userIds);

  await Promise.all(
    notifications.map(async (notification) => {
      try {
        const recipients = await recipientsPromise;
        await deliverNotification(context, notification, recipients[userIds.indexOf(notification.userId)]);
      } catch (error) {
        logger.warn(`Delivery failed for notificationId=${notification.id}: ${error.message}`);
      }
    }),
  );
}
