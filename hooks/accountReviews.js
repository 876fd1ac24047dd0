import { keepPreviousData } from '@tanstack/react-query';

import { getSearchTerm, isSearchableText } from '../functions/domain/accountSearch.js';
import { correctAccount, fetchAccountPage, fetchAccountReview, reviewAccount } from '../lib/api/accountReviews.js';
import { queryKeys } from './queryKeys.js';
import { useDebouncedValue } from './useDebouncedValue.js';
import { useFetchQuery } from './useFetchQuery.js';
import { usePagedQuery } from './usePagedQuery.js';
import { useWriteMutation } from './useWriteMutation.js';

const SEARCH_DELAY_MS = 250;

/** The pending accounts, oldest first. */
export function useVerifierQueue() {
  return usePagedQuery({
    queryKey: queryKeys.accountReviews('queue'),
    fetchPage: (firebase, cursor) => fetchAccountPage(firebase, { status: 'pending', cursor }),
    staleTime: 0,
  });
}

/** Pages through the accounts that match `searchText` as typed, or through all of them while it is too short. */
export function useAccountSearch({ searchText, status = null }) {
  const searchTerm = useDebouncedValue(
    isSearchableText(searchText) ? getSearchTerm(searchText) : null,
    SEARCH_DELAY_MS,
  );
  return usePagedQuery({
    queryKey: queryKeys.accountReviews('search', searchTerm, status),
    fetchPage: (firebase, cursor) => fetchAccountPage(firebase, { searchText: searchTerm, status, cursor }),
    placeholderData: keepPreviousData,
  });
}

/** Not kept after its screen closes, so that a decision never starts from old details. */
export function useAccountReview(userId) {
  return useFetchQuery({
    queryKey: queryKeys.accountReviews('account', userId),
    fetchData: (firebase) => fetchAccountReview(firebase, userId),
    gcTime: 0,
  });
}

export function useReviewAccount() {
  return useWriteMutation({ write: reviewAccount, invalidates: [queryKeys.accountReviews()] });
}

export function useCorrectAccount() {
  return useWriteMutation({ write: correctAccount, invalidates: [queryKeys.accountReviews(), queryKeys.profile()] });
}
