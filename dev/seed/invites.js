import { DAY_MS, HOUR_MS } from '../../functions/domain/amsterdamTime.js';
import { buildInvite } from '../../functions/domain/invites.js';
import { addAuditEntry } from '../../functions/src/accounts/auditLog.js';
import { getTestEmail, TEST_INVITE_CODE } from '../testLogins.js';

const UNUSED_INVITES = [
  { code: TEST_INVITE_CODE, inviteeId: 'fleur', ageDays: 1 },
  { code: 'B3TW9HNC', inviteeId: 'karim', ageDays: 11 },
  { code: 'P6ZD2VGE', inviteeId: 'maartje', ageDays: 20, status: 'expired' },
];

/** `decisions` maps an audit action to the hours between the registration and that decision. */
const REGISTRATIONS = [
  { userId: 'tim', code: 'T4MB8RKS', decisions: {} },
  { userId: 'iris', code: 'R5VN7QXA', decisions: {} },
  { userId: 'daan', code: 'D2PT6WYH', decisions: { account_rejected: 5 } },
  { userId: 'bram', code: 'W9BM3CFU', decisions: { account_approved: 3, account_suspended: 1900 } },
];

/** Marieke's invites, and the audit log of those who used one. */
export async function seedInvites({ firestore }, people) {
  const batch = firestore.batch();

  function addInvite({ code, inviteeId, createdAt, ...changes }) {
    const invite = buildInvite({ code, inviterId: 'marieke', email: getTestEmail(inviteeId) }, createdAt);
    batch.set(firestore.doc(`invites/${code}`), { ...invite, ...changes });
  }

  UNUSED_INVITES.forEach(({ ageDays, ...fields }) =>
    addInvite({ ...fields, createdAt: Date.now() - ageDays * DAY_MS }),
  );

  for (const { userId, code, decisions } of REGISTRATIONS) {
    const user = people[userId];
    const registeredAt = user.createdAt.getTime();
    const usage = { status: 'used', usedBy: userId, usedByName: user.name };
    addInvite({ code, inviteeId: userId, createdAt: registeredAt - DAY_MS, ...usage });
    addAuditEntry({ firestore, user, now: registeredAt }, { action: 'account_registered', userId }, batch);
    for (const [action, delayHours] of Object.entries(decisions)) {
      addAuditEntry(
        { firestore, user: people.vera, now: registeredAt + delayHours * HOUR_MS },
        { action, userId },
        batch,
      );
    }
  }
  await batch.commit();
}
