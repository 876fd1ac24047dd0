import { buildInvite } from '../../functions/domain/invites.js';
import { generateInviteCode } from '../../functions/src/accounts/createInvite.js';
import { backend, callFunction } from './backend.js';
import { buildPdfFile } from './documents.js';
import { createUser, generateRegisterNumber, generateTestId, storeRecord } from './factories.js';

export function createVerifier(fields = {}) {
  return createUser({ name: 'Vera Janssen', role: 'staff', isVerifier: true, ...fields });
}

/** An open invite from `inviter`, unless `fields` say otherwise. */
export function storeInvite(inviter, fields = {}) {
  const invite = buildInvite(
    { code: generateInviteCode(), inviterId: inviter.id, email: 'tim@example.com' },
    Date.now(),
  );
  return storeRecord('invites', { id: invite.code, ...invite, ...fields });
}

/** Returns valid input for `redeemInvite`, with an e-mail address and register number that are not in use. */
export function buildRegistration(invite, fields = {}) {
  return {
    code: invite.code,
    name: 'Tim de Boer',
    email: `${generateTestId()}@example.com`,
    password: 'correct horse battery',
    role: 'locum',
    registerNumber: generateRegisterNumber(),
    postcode: '3511 AB',
    houseNumber: '12a',
    proof: buildPdfFile(),
    ...fields,
  };
}

/** Calls `name` while signed out. Without `forwardedFor`, each call has its own rate limit. */
export function callSignedOut(name, input, forwardedFor = generateTestId()) {
  return callFunction(null, name, input, { rawRequest: { headers: { 'x-forwarded-for': forwardedFor } } });
}

export async function listAuthUserIds(emails) {
  const { users } = await backend.auth.getUsers(emails.map((email) => ({ email })));
  return users.map((authUser) => authUser.uid);
}
