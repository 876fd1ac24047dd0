import { randomInt } from 'node:crypto';

import { buildInvite, canInvite, INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '../../domain/invites.js';
import { MAX_OPEN_INVITE_COUNT } from '../../domain/limits.js';
import { createInviteSchema } from '../../domain/schemas/invites.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { listRecords } from '../infrastructure/records.js';
import { createRefusal } from '../infrastructure/refusals.js';
import { runAction } from '../infrastructure/runAction.js';

export function generateInviteCode() {
  const pickCharacter = () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)];
  return Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join('');
}

/** Returns `{ code, expiresAt }`. */
export const createInvite = defineCallable({
  access: canInvite,
  schema: createInviteSchema,
  handleRequest: (context, { email }) =>
    runAction(context, async ({ transaction }) => {
      const { firestore, user, now } = context;
      const openInvitesQuery = firestore
        .collection('invites')
        .where('inviterId', '==', user.id)
        .where('status', '==', 'open')
        .where('expiresAt', '>', new Date(now));
      const openInvites = await listRecords(openInvitesQuery, transaction);
      if (openInvites.length >= MAX_OPEN_INVITE_COUNT) {
        const message = `userId=${user.id} has openInviteCount=${openInvites.length}, max=${MAX_OPEN_INVITE_COUNT}`;
        throw createRefusal('resource-exhausted', 'TOO_MANY_INVITES', message, { max: MAX_OPEN_INVITE_COUNT });
      }

      const invite = buildInvite({ code: generateInviteCode(), inviterId: user.id, email }, now);
      transaction.create(firestore.doc(`invites/${invite.code}`), invite);
      return { code: invite.code, expiresAt: invite.expiresAt.getTime() };
    }),
});
