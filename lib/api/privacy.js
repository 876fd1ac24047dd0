import { EmailAuthProvider, reauthenticateWithCredential, updatePassword } from 'firebase/auth';

import { ReasonError } from '../../functions/domain/errors.js';
import { getErrorReason } from './errors.js';
import { awaitRequest, callFunction } from './requests.js';
import { signOutUser } from './session.js';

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
  await reauthenticateUser(firebase, currentPassword);
  await awaitRequest(updatePassword(firebase.auth.currentUser, password));
}

export function exportAccountData(firebase) {
  return callFunction(firebase, 'exportAccountData', {}, LONG_REQUEST_OPTIONS);
}

export async function deleteAccount(firebase, { currentPassword }) {
  await reauthenticateUser(firebase, currentPassword);
  await callFunction(firebase, 'deleteAccount', {}, LONG_REQUEST_OPTIONS);
  await signOutUser(firebase);
}
