import { getCoverage } from './responses.js';

/** True for a response to the whole shift that no longer covers it, because the poster changed the times. */
export function canReplaceResponse(response, shift) {
  return (
    response.status === 'sent' && response.availability === 'full' && !getCoverage(response, shift).hasFullCoverage
  );
}
