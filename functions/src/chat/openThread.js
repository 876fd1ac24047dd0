import { ACCESS } from '../../domain/access.js';
import { getThreadId } from '../../domain/ids.js';
import { openThreadSchema } from '../../domain/schemas/chat.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { getRecord } from '../infrastructure/records.js';
import { createRefusal } from '../infrastructure/refusals.js';
import { runAction } from '../infrastructure/runAction.js';

function buildThread(members, shiftId) {
  const mapMembers = (getValue) => Object.fromEntries(members.map((member) => [member.id, getValue(member)]));
  return {
    memberIds: members.map((member) => member.id).sort(),
    memberNames: mapMembers((member) => member.name),
    unreadCounts: mapMembers(() => 0),
    lastReadAt: mapMembers(() => new Date(0)),
    lastMessageText: null,
    lastSenderId: null,
    lastMessageAt: null,
    shiftId,
  };
}

/** Creates the pair's one thread if needed. Only the id of the shift is stored, so its own rules decide who sees it. */
export const openThread = defineCallable({
  access: ACCESS.verified,
  schema: openThreadSchema,
  handleRequest: (context, { userId, shiftId }) =>
    runAction(context, async ({ transaction }) => {
      const { firestore, user } = context;
      const threadReference = firestore.doc(`chatThreads/${getThreadId(user.id, userId)}`);
      const [thread, colleague] = await Promise.all([
        getRecord(threadReference, transaction),
        getRecord(firestore.doc(`users/${userId}`), transaction),
      ]);
      if (userId === user.id || !ACCESS.verified(colleague)) {
        throw createRefusal('not-found', 'CHAT_UNAVAILABLE', `userId=${userId} is not another verified user`);
      }

      if (!thread) {
        transaction.create(threadReference, buildThread([user, colleague], shiftId));
      } else if (shiftId && shiftId !== thread.shiftId) {
        transaction.update(threadReference, { shiftId });
      }
      return { threadId: threadReference.id };
    }),
});
