import { EmailAuthProvider, reauthenticateWithCredential, updatePassword } from 'firebase/auth';

import { ReasonError } from '../../functions/domain/errors.js';
import { getErrorReason, isRetryableError } from './errors.js';
import { awaitRequest, callFunction } from './requests.js';
import { signOutUser } from './session.js';
import { fetchAccount } from './users.js';

// Both callables visit everything that an account has ever stored.
const LONG_REQUEST_OPTIONS = { timeoutMs: 120_000 };

async function reauthenticateUser({ auth }, password) {
  await awaitRequest(auth.authStateReady());
  const credential = EmailAuthProvider.credential(auth.currentUser.email, password);
  try {
    await awaitRequest(reauthenticateWithCredential(auth.currentUser, credential));
  } catch (error) {
    if (getErrorReason(error) === 'CREDENTIALS_INVALID') {
      throw new ReasonError('PASSWORD_INCORRECT', `Reauthentication failed with code=${error.code}`);
    }
    throw error;
  }
}

export async function changePassword(firebase, { currentPassword, password }) {
  try {
    await reauthenticateUser(firebase, currentPassword);
    await awaitRequest(updatePassword(firebase.auth.currentUser, password));
  } catch (error) {
    if (getErrorReason(error) !== 'PASSWORD_INCORRECT') {
      throw error;
    }
    // An earlier attempt may have set `password` and lost its reply. If not, this rejects with the same reason.
    await reauthenticateUser(firebase, password);
  }
}

export function exportAccountData(firebase) {
  return callFunction(firebase, 'exportAccountData', {}, LONG_REQUEST_OPTIONS);
}

export async function deleteAccount(firebase, { userId, currentPassword }) {
  try {
    await reauthenticateUser(firebase, currentPassword);
    await callFunction(firebase, 'deleteAccount', {}, LONG_REQUEST_OPTIONS);
  } catch (error) {
    // An earlier attempt may have deleted the account and lost its reply, after which both steps are refused.
    if (isRetryableError(error) || (await fetchAccount(firebase, userId))) {
      throw error;
    }
  }
  await signOutUser(firebase);
}
