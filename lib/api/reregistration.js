import { collection, doc, limit, orderBy, query, setDoc, updateDoc, where } from 'firebase/firestore';

import { buildReregForm, getReregFormId } from '../../functions/domain/reregistration.js';
import { QUEUE_WINDOW_SIZE } from './members.js';
import { fetchPage, watchRecord, watchRecords } from './records.js';
import { awaitRequest, callFunction } from './requests.js';

function createFormsQuery(firebase, orgId, ...constraints) {
  return query(collection(firebase.firestore, 'reregForms'), where('orgId', '==', orgId), ...constraints);
}

export function watchOwnReregForms(firebase, { orgId, userId }, observer) {
  return watchRecords(createFormsQuery(firebase, orgId, where('userId', '==', userId)), observer);
}

export function watchSubmittedForms(firebase, orgId, observer) {
  const constraints = [where('status', '==', 'submitted'), orderBy('submittedAt'), limit(QUEUE_WINDOW_SIZE)];
  return watchRecords(createFormsQuery(firebase, orgId, ...constraints), observer);
}

export function fetchReviewedFormsPage(firebase, orgId, cursor) {
  const formsQuery = createFormsQuery(firebase, orgId, where('status', 'in', ['approved', 'returned']));
  return fetchPage(formsQuery, { orderFields: ['reviewedAt'], direction: 'desc', cursor });
}

export function watchReregForm(firebase, formId, observer) {
  return watchRecord(doc(firebase.firestore, 'reregForms', formId), observer);
}

/** Creates the draft, or with `isStored` changes only its answers, so that a returned form keeps its remark. */
export function saveReregDraft(firebase, { user, draft, isStored }) {
  const reference = doc(firebase.firestore, 'reregForms', getReregFormId({ ...draft, userId: user.id }));
  const { hoursWorked, answers } = draft;
  return awaitRequest(
    isStored ? updateDoc(reference, { hoursWorked, answers }) : setDoc(reference, buildReregForm({ ...draft, user })),
  );
}

export function submitReregForm(firebase, input) {
  return callFunction(firebase, 'submitReregForm', input);
}

export function reviewReregForm(firebase, input) {
  return callFunction(firebase, 'reviewReregForm', input);
}

export function fetchReregStatementPdf(firebase, input) {
  return callFunction(firebase, 'getReregStatementPdf', input);
}
