import * as logger from 'firebase-functions/logger';

import { removeDuplicates } from '../../domain/arrays.js';
import { formatNotification } from '../../domain/notifications/formatNotification.js';
import { NOTIFICATION_KINDS } from '../../domain/notifications/kinds.js';
import { applyTimeout } from '../../domain/timeout.js';
import { getRecordsByIds } from './records.js';

const PUSH_TIMEOUT_MS = 3000;

/**
 * Returns a complete `notifications` document. `path` is the deep-link path that it opens. A person's name
 * belongs in `actor` only, never in `parameters`, so that it can be rewritten later.
 */
export function buildNotification({ userId, kind, path, actor, parameters = {}, shiftId, filterId }, now) {
  if (!NOTIFICATION_KINDS[kind]) {
    throw new Error(`kind=${kind} is not in NOTIFICATION_KINDS`);
  }
  return {
    userId,
    kind,
    path,
    parameters,
    actorId: actor?.id ?? null,
    actorName: actor?.name ?? null,
    shiftId: shiftId ?? null,
    filterId: filterId ?? null,
    sentAt: new Date(now),
    readAt: null,
  };
}

async function sendPush(pushSender, notification, recipient) {
  const { category } = NOTIFICATION_KINDS[notification.kind];
  if (!recipient?.pushToken || recipient.settings.notifications[category] === false) {
    return;
  }
  const payload = {
    ...formatNotification(notification, recipient.locale),
    data: { notificationId: notification.id, path: notification.path },
  };
  await applyTimeout(pushSender.send(recipient.pushToken, payload), PUSH_TIMEOUT_MS);
}

/** Pushes stored notifications. Never rejects: the inbox has them, and a failed push must not fail an action. */
export async function sendPushes({ firestore, pushSender }, notifications) {
  const userIds = removeDuplicates(notifications.map((notification) => notification.userId));
  const recipientsPromise = getRecordsByIds(firestore.collection('users'), userIds);
  await Promise.all(
    notifications.map(async (notification) => {
      try {
        const recipients = await recipientsPromise;
        await sendPush(pushSender, notification, recipients[userIds.indexOf(notification.userId)]);
      } catch (error) {
        logger.warn(`Push failed for notificationId=${notification.id}: ${error.message}`);
      }
    }),
  );
}
