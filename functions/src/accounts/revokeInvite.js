import { canInvite } from '../../domain/invites.js';
import { inviteCodeSchema } from '../../domain/schemas/invites.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { getRecord } from '../infrastructure/records.js';
import { createRefusal } from '../infrastructure/refusals.js';
import { runAction } from '../infrastructure/runAction.js';

/** Expires one of the caller's invites ahead of time. */
export const revokeInvite = defineCallable({
  access: canInvite,
  schema: inviteCodeSchema,
  handleRequest: (context, { code }) =>
    runAction(context, async ({ transaction }) => {
      const { firestore, user, now } = context;
      const reference = firestore.doc(`invites/${code}`);
      const invite = await getRecord(reference, transaction);
      if (invite?.inviterId !== user.id) {
        throw createRefusal('not-found', 'INVITE_INVALID', `code matches no invite of userId=${user.id}`);
      }
      if (invite.status === 'used') {
        throw createRefusal('failed-precondition', 'INVITE_ALREADY_USED', `invite has usedBy=${invite.usedBy}`);
      }
      if (invite.status === 'open') {
        transaction.update(reference, { status: 'expired', revokedAt: new Date(now) });
      }
    }),
});
