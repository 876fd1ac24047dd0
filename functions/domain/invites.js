import { ACCESS } from './access.js';
import { DAY_MS } from './amsterdamTime.js';

/** Without 0, O, 1, I and L, which are easily misread. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 8;
export const INVITE_VALIDITY_DAYS = 14;

const CODE_GROUP_LENGTH = 4;
const LINK_PATTERN = /\/invite\/([a-z0-9-]+)/i;

/** An access level like those in `ACCESS`: verified GPs and verifiers, but no other staff. */
export function canInvite(account) {
  return ACCESS.verifiedGp(account) || ACCESS.verifier(account);
}

/** Returns `K7QM4XRD` for `k7qm 4xrd`, `K7QM-4XRD` and any text that contains the link to that invite. */
export function parseInviteCode(text) {
  const codeText = text.match(LINK_PATTERN)?.[1] ?? text;
  return codeText.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

/** `K7QM-4XRD`. `code` may be incomplete. */
export function formatInviteCode(code) {
  return [code.slice(0, CODE_GROUP_LENGTH), code.slice(CODE_GROUP_LENGTH)].filter(Boolean).join('-');
}

export function getInviteLink(code) {
  return `dienstkring://invite/${code}`;
}

/** Returns a complete, open `invites` document. */
export function buildInvite({ code, inviterId, email }, now) {
  return {
    code,
    inviterId,
    email,
    status: 'open',
    usedBy: null,
    usedByName: null,
    redeemRequestId: null,
    createdAt: new Date(now),
    expiresAt: new Date(now + INVITE_VALIDITY_DAYS * DAY_MS),
    revokedAt: null,
  };
}

/** Returns `open`, `used`, `expired` or `revoked`, without waiting for the job that stores an expiry. */
export function getInviteStatus(invite, now) {
  if (invite.revokedAt) {
    return 'revoked';
  }
  return invite.status === 'open' && invite.expiresAt <= now ? 'expired' : invite.status;
}
