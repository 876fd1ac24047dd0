import { callFunction } from './requests.js';

// A suspension also releases the user's work, and a correction rewrites every copy of the name.
const REVIEW_OPTIONS = { timeoutMs: 60_000 };

export function fetchAccountPage(firebase, { status, searchText, cursor }) {
  return callFunction(firebase, 'listAccounts', { status, searchText, cursor });
}

export function fetchAccountReview(firebase, userId) {
  return callFunction(firebase, 'getAccountReview', { userId });
}

export function reviewAccount(firebase, input) {
  return callFunction(firebase, 'reviewAccount', input, REVIEW_OPTIONS);
}

export function correctAccount(firebase, input) {
  return callFunction(firebase, 'correctAccount', input, REVIEW_OPTIONS);
}
