export { getReregStatementPdf } from './getReregStatementPdf.js';
export { reviewReregForm } from './reviewReregForm.js';
export { submitReregForm } from './submitReregForm.js';
