import { INVITE_CODE_LENGTH } from '../functions/domain/invites.js';
import { registerAccount, resubmitAccount, validateInviteCode } from '../lib/api/registration.js';
import { queryKeys } from './queryKeys.js';
import { useFetchQuery } from './useFetchQuery.js';
import { useWriteMutation } from './useWriteMutation.js';

/** Validates `code` once it is complete. It is not repeated on focus, because failed attempts are rate-limited. */
export function useInviteValidation(code) {
  return useFetchQuery({
    queryKey: queryKeys.invites('validation', code),
    fetchData: (firebase) => validateInviteCode(firebase, code),
    enabled: code.length === INVITE_CODE_LENGTH,
    staleTime: Infinity,
    gcTime: 0,
    refetchOnWindowFocus: false,
  });
}

export function useRegisterAccount() {
  return useWriteMutation({ write: registerAccount });
}

export function useResubmitAccount(onSuccess) {
  return useWriteMutation({ write: resubmitAccount, onSuccess });
}
