import { canInvite, getInviteStatus } from '../../domain/invites.js';
import { getRecord } from '../infrastructure/records.js';
import { createRefusal } from '../infrastructure/refusals.js';

/**
 * Returns `{ invite, inviter }`. Unknown, used, expired and revoked codes get the same refusal, and so does the
 * invite of someone who has been suspended since.
 */
export async function requireOpenInvite({ firestore, now }, code, transaction) {
  const invite = await getRecord(firestore.doc(`invites/${code}`), transaction);
  const isOpen = invite !== null && getInviteStatus(invite, now) === 'open';
  const inviter = isOpen ? await getRecord(firestore.doc(`users/${invite.inviterId}`), transaction) : null;
  if (!canInvite(inviter)) {
    throw createRefusal('not-found', 'INVITE_INVALID', 'code matches no open invite');
  }
  return { invite, inviter };
}
