import {
  deleteDocument,
  downloadDocument,
  fetchDocumentVersions,
  updateDocumentDetails,
  uploadDocument,
  watchOwnDocuments,
} from '../lib/api/documents.js';
import { useUserId } from '../providers/SessionProvider.js';
import { queryKeys } from './queryKeys.js';
import { useFetchQuery } from './useFetchQuery.js';
import { useLiveQuery } from './useLiveQuery.js';
import { useWriteMutation } from './useWriteMutation.js';

export function useOwnDocuments() {
  const userId = useUserId();
  return useLiveQuery({
    queryKey: queryKeys.documents(),
    subscribe: (firebase, observer) => watchOwnDocuments(firebase, userId, observer),
  });
}

/** Lists the versions of an own document, newest first. Versions never change, so only a new one refetches. */
export function useDocumentVersions({ id, currentVersion }) {
  return useFetchQuery({
    queryKey: queryKeys.documentVersions(id, currentVersion),
    fetchData: (firebase) => fetchDocumentVersions(firebase, id),
    staleTime: Infinity,
  });
}

/** Downloads one version. Its bytes leave memory with the last screen that shows them. */
export function useDocumentFile({ documentId, version }) {
  return useFetchQuery({
    queryKey: queryKeys.documentFile(documentId, version),
    fetchData: (firebase) => downloadDocument(firebase, { documentId, version }),
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useUploadDocument() {
  return useWriteMutation({ write: uploadDocument });
}

export function useUpdateDocumentDetails() {
  return useWriteMutation({ write: updateDocumentDetails });
}

export function useDeleteDocument() {
  return useWriteMutation({ write: deleteDocument });
}
