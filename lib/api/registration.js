import { FILE_REQUEST_OPTIONS } from './documents.js';
import { getErrorReason, isRetryableError } from './errors.js';
import { callFunction } from './requests.js';
import { signInUser } from './session.js';

export function validateInviteCode(firebase, code) {
  return callFunction(firebase, 'validateInviteCode', { code });
}

/** An earlier request with other input may have used the invite and lost its reply. Its account then signs in. */
async function resumeRegistration(firebase, credentials, inviteError) {
  try {
    await signInUser(firebase, credentials);
  } catch (signInError) {
    throw isRetryableError(signInError) ? signInError : inviteError;
  }
}

/** Redeems the invite and signs the new account in. */
export async function registerAccount(firebase, input) {
  try {
    await callFunction(firebase, 'redeemInvite', input, FILE_REQUEST_OPTIONS);
  } catch (error) {
    if (getErrorReason(error) === 'INVITE_INVALID') {
      return resumeRegistration(firebase, input, error);
    }
    throw error;
  }
  return signInUser(firebase, input);
}

export function resubmitAccount(firebase, input) {
  return callFunction(firebase, 'resubmitAccount', input, FILE_REQUEST_OPTIONS);
}
