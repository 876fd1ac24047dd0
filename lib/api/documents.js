import { collection, doc, orderBy, query, updateDoc, where } from 'firebase/firestore';

import { fetchRecords, watchRecords } from './records.js';
import { awaitRequest, callFunction } from './requests.js';

/** Long enough for 10 MB on a slow mobile connection. */
export const FILE_REQUEST_OPTIONS = { timeoutMs: 180_000 };

export function watchOwnDocuments(firebase, userId, observer) {
  return watchRecords(query(collection(firebase.firestore, 'documents'), where('userId', '==', userId)), observer);
}

export function fetchDocumentVersions(firebase, documentId) {
  const versions = collection(firebase.firestore, 'documents', documentId, 'versions');
  return fetchRecords(query(versions, orderBy('version', 'desc')));
}

export function updateDocumentDetails(firebase, { documentId, title, expiresOn }) {
  return awaitRequest(updateDoc(doc(firebase.firestore, 'documents', documentId), { title, expiresOn }));
}

export function uploadDocument(firebase, input) {
  return callFunction(firebase, 'uploadDocument', input, FILE_REQUEST_OPTIONS);
}

export function downloadDocument(firebase, input) {
  return callFunction(firebase, 'downloadDocument', input, FILE_REQUEST_OPTIONS);
}

export function deleteDocument(firebase, input) {
  return callFunction(firebase, 'deleteDocument', input);
}
