import { useCallback } from 'react';

import { requestPasswordReset, signInUser, signOutUser } from '../lib/api/session.js';
import { useServices } from '../providers/ServicesProvider.js';
import { useWriteMutation } from './useWriteMutation.js';

export function useSignIn() {
  return useWriteMutation({ write: signInUser });
}

export function usePasswordReset() {
  return useWriteMutation({ write: requestPasswordReset });
}

/** Returns a function that signs out, with or without a network. */
export function useSignOut() {
  const { firebase } = useServices();
  return useCallback(() => signOutUser(firebase), [firebase]);
}
