import { ACCESS } from '../../domain/access.js';
import { markThreadReadSchema } from '../../domain/schemas/chat.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { getRecord } from '../infrastructure/records.js';
import { createRefusal } from '../infrastructure/refusals.js';
import { runAction } from '../infrastructure/runAction.js';
import { getLatestMessageSnapshot, getThreadNotificationId } from './threads.js';

/** Marks every stored message as read, also one whose trigger has not run yet. */
export const markThreadRead = defineCallable({
  access: ACCESS.verified,
  schema: markThreadReadSchema,
  handleRequest: (context, { threadId }) =>
    runAction(context, async ({ transaction }) => {
      const { firestore, user, now } = context;
      const threadReference = firestore.doc(`chatThreads/${threadId}`);
      const notificationReference = firestore.doc(`notifications/${getThreadNotificationId(threadId, user.id)}`);
      const [thread, notification, latestMessage] = await Promise.all([
        getRecord(threadReference, transaction),
        getRecord(notificationReference, transaction),
        getLatestMessageSnapshot(threadReference, transaction),
      ]);
      if (!thread?.memberIds.includes(user.id)) {
        throw createRefusal('permission-denied', 'NOT_ALLOWED', `userId=${user.id} is not in threadId=${threadId}`);
      }

      if (latestMessage) {
        transaction.update(threadReference, {
          lastReadAt: { ...thread.lastReadAt, [user.id]: latestMessage.get('createdAt') },
          unreadCounts: { ...thread.unreadCounts, [user.id]: 0 },
        });
      }
      if (notification?.readAt === null) {
        transaction.update(notificationReference, { readAt: new Date(now) });
      }
    }),
});
