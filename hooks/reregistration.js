import { summariseRosteredWork } from '../functions/domain/reregistration.js';
import {
  fetchReregStatementPdf,
  fetchReviewedFormsPage,
  reviewReregForm,
  saveReregDraft,
  submitReregForm,
  watchOwnReregForms,
  watchReregForm,
  watchSubmittedForms,
} from '../lib/api/reregistration.js';
import { fetchPublishedEntries } from '../lib/api/roster.js';
import { useUserId } from '../providers/SessionProvider.js';
import { useAccount } from './account.js';
import { queryKeys } from './queryKeys.js';
import { useFetchQuery } from './useFetchQuery.js';
import { useLiveQuery } from './useLiveQuery.js';
import { usePagedQuery } from './usePagedQuery.js';
import { useShareFile } from './useShareFile.js';
import { useWriteMutation } from './useWriteMutation.js';

export function useOwnReregForms(orgId) {
  const userId = useUserId();
  return useLiveQuery({
    queryKey: queryKeys.reregForms(orgId),
    subscribe: (firebase, observer) => watchOwnReregForms(firebase, { orgId, userId }, observer),
  });
}

/** What a member has worked in `year` according to the roster, as `summariseRosteredWork` returns it. */
export function useRosteredWork({ orgId, userId, year }) {
  const range = { orgId, userId, dateFrom: `${year}-01-01`, dateTo: `${year}-12-31` };
  return useFetchQuery({
    queryKey: queryKeys.rosteredWork(range),
    fetchData: async (firebase) => summariseRosteredWork(await fetchPublishedEntries(firebase, range), Date.now()),
  });
}

/** The forms that await a coordinator, oldest first. */
export function useSubmittedForms(orgId) {
  return useLiveQuery({
    queryKey: queryKeys.reregReviews('submitted', orgId),
    subscribe: (firebase, observer) => watchSubmittedForms(firebase, orgId, observer),
  });
}

export function useReviewedForms(orgId) {
  return usePagedQuery({
    queryKey: queryKeys.reregReviews('reviewed', orgId),
    fetchPage: (firebase, cursor) => fetchReviewedFormsPage(firebase, orgId, cursor),
  });
}

export function useFormUnderReview(formId) {
  return useLiveQuery({
    queryKey: queryKeys.reregReviews('form', formId),
    subscribe: (firebase, observer) => watchReregForm(firebase, formId, observer),
  });
}

export function useSaveReregDraft() {
  const user = useAccount();
  return useWriteMutation({ write: (firebase, input) => saveReregDraft(firebase, { ...input, user }) });
}

export function useSubmitReregForm() {
  return useWriteMutation({ write: submitReregForm });
}

export function useReviewReregForm() {
  return useWriteMutation({ write: reviewReregForm, invalidates: [queryKeys.reregReviews('reviewed')] });
}

export function useShareStatement() {
  return useShareFile(fetchReregStatementPdf);
}
