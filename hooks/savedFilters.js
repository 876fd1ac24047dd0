import { deleteFilter, saveFilter, setFilterNotify, watchSavedFilters } from '../lib/api/savedFilters.js';
import { useUserId } from '../providers/SessionProvider.js';
import { useAccount } from './account.js';
import { queryKeys } from './queryKeys.js';
import { useLiveQuery } from './useLiveQuery.js';
import { useWriteMutation } from './useWriteMutation.js';

export function useSavedFilters() {
  const userId = useUserId();
  return useLiveQuery({
    queryKey: queryKeys.savedFilters(),
    subscribe: (firebase, observer) => watchSavedFilters(firebase, userId, observer),
  });
}

export function useSaveFilter() {
  const account = useAccount();
  return useWriteMutation({ write: (firebase, input) => saveFilter(firebase, { ...input, account }) });
}

export function useSetFilterNotify() {
  return useWriteMutation({ write: setFilterNotify });
}

export function useDeleteFilter() {
  return useWriteMutation({ write: deleteFilter });
}
