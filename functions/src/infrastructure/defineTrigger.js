import { onDocumentCreated } from 'firebase-functions/firestore';

import { DEFAULT_FUNCTION_OPTIONS } from './functionOptions.js';
import { convertSnapshot } from './records.js';

/**
 * Defines a trigger on the creation of `document`. `handleEvent(context, record, pathParameters)` may run
 * twice for one document, and out of order.
 */
export function defineTrigger({ document, options, handleEvent }) {
  return (dependencies) =>
    onDocumentCreated({ document, ...DEFAULT_FUNCTION_OPTIONS, retry: true, ...options }, (event) =>
      handleEvent({ ...dependencies, now: dependencies.getNow() }, convertSnapshot(event.data), event.params),
    );
}
