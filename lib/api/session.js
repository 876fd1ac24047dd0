import { onAuthStateChanged, sendPasswordResetEmail, signInWithEmailAndPassword, signOut } from 'firebase/auth';

import { awaitRequest } from './requests.js';

export function watchSignedInUserId(firebase, onChange) {
  return onAuthStateChanged(firebase.auth, (authUser) => onChange(authUser?.uid ?? null));
}

export async function signInUser(firebase, { email, password }) {
  await awaitRequest(signInWithEmailAndPassword(firebase.auth, email, password));
}

export function signOutUser(firebase) {
  return signOut(firebase.auth);
}

/** Succeeds for an unknown `email` too, so that the form does not reveal who has an account. */
export async function requestPasswordReset(firebase, { email, language }) {
  firebase.auth.languageCode = language;
  try {
    await awaitRequest(sendPasswordResetEmail(firebase.auth, email));
  } catch (error) {
    if (error.code !== 'auth/user-not-found') {
      throw error;
    }
  }
}
