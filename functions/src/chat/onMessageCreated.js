import { ACCESS } from '../../domain/access.js';
import { defineTrigger } from '../infrastructure/defineTrigger.js';
import { getRecord } from '../infrastructure/records.js';
import { runAction } from '../infrastructure/runAction.js';
import { getLatestMessageSnapshot, getThreadNotificationId } from './threads.js';

const PREVIEW_LENGTH = 120;

async function countMessagesSince(threadReference, { senderId, lastReadAt }, transaction) {
  const query = threadReference
    .collection('messages')
    .where('senderId', '==', senderId)
    .where('createdAt', '>', lastReadAt);
  return (await transaction.get(query.count())).data().count;
}

function getPreviewFields({ text, senderId, createdAt }) {
  return {
    lastMessageText: [...text].slice(0, PREVIEW_LENGTH).join(''),
    lastSenderId: senderId,
    lastMessageAt: createdAt,
  };
}

/** Recounts from the stored messages instead of incrementing, so a repeated or late delivery changes nothing. */
export const onMessageCreated = defineTrigger({
  document: 'chatThreads/{threadId}/messages/{messageId}',
  handleEvent: (context, { senderId }, { threadId }) =>
    runAction(context, async ({ transaction, addNotification }) => {
      const threadReference = context.firestore.doc(`chatThreads/${threadId}`);
      const thread = await getRecord(threadReference, transaction);
      if (!thread) {
        return;
      }
      const recipientId = thread.memberIds.find((memberId) => memberId !== senderId);
      const [recipient, latestMessage, unreadCount] = await Promise.all([
        getRecord(context.firestore.doc(`users/${recipientId}`), transaction),
        getLatestMessageSnapshot(threadReference, transaction),
        countMessagesSince(threadReference, { senderId, lastReadAt: thread.lastReadAt[recipientId] }, transaction),
      ]);

      transaction.update(threadReference, {
        ...getPreviewFields(latestMessage.data()),
        unreadCounts: { ...thread.unreadCounts, [recipientId]: unreadCount },
      });
      if (unreadCount > thread.unreadCounts[recipientId] && ACCESS.verified(recipient)) {
        addNotification({
          id: getThreadNotificationId(threadId, recipientId),
          userId: recipientId,
          kind: 'chat_message',
          path: `chats/${senderId}`,
          actor: { id: senderId, name: thread.memberNames[senderId] },
          parameters: { count: unreadCount },
        });
      }
    }),
});
