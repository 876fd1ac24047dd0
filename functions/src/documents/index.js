export { deleteDocument } from './deleteDocument.js';
export { deleteOrphanedFiles } from './deleteOrphanedFiles.js';
export { downloadDocument } from './downloadDocument.js';
export { uploadDocument } from './uploadDocument.js';
