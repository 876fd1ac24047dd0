import { useIsMutating } from '@tanstack/react-query';

import { changePassword, deleteAccount, exportAccountData } from '../lib/api/privacy.js';
import { useUserId } from '../providers/SessionProvider.js';
import { useShareFile } from './useShareFile.js';
import { useWriteMutation } from './useWriteMutation.js';

const DELETION_MUTATION_KEY = ['deleteAccount'];

export function useChangePassword() {
  return useWriteMutation({ write: changePassword });
}

export function useExportAccountData() {
  return useShareFile(exportAccountData);
}

/** Takes `onDeleted` because a deletion unmounts its caller, after which `mutate` calls no `onSuccess`. */
export function useDeleteAccount({ onDeleted }) {
  const userId = useUserId();
  return useWriteMutation({
    mutationKey: DELETION_MUTATION_KEY,
    write: (firebase, input) => deleteAccount(firebase, { ...input, userId }).then(onDeleted),
  });
}

export function useIsDeletingAccount() {
  return useIsMutating({ mutationKey: DELETION_MUTATION_KEY }) > 0;
}
