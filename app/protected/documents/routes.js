import { ACCESS } from '../../../functions/domain/access.js';
import { DocumentsScreen } from './DocumentsScreen.js';
import { DocumentViewerScreen } from './DocumentViewerScreen.js';

export const DOCUMENT_ROUTES = [
  { name: 'Documents', component: DocumentsScreen, access: ACCESS.notSuspended, path: 'documents' },
  {
    name: 'DocumentViewer',
    component: DocumentViewerScreen,
    access: ACCESS.notSuspended,
    path: 'documents/:documentId/versions/:version',
  },
];
