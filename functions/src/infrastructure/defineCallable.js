import { GrpcStatus } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';

import { ACCESS } from '../../domain/access.js';
import { idSchema, makeOptional } from '../../domain/schemas/fields.js';
import { DEFAULT_FUNCTION_OPTIONS } from './functionOptions.js';
import { getRecord } from './records.js';
import { createRefusal } from './refusals.js';
import { validateInput } from './validateInput.js';

function createAccessRefusal(userId, user) {
  if (!userId) {
    return createRefusal('unauthenticated', 'NOT_SIGNED_IN', 'request.auth is missing');
  }
  const reason = ACCESS.verified(user) ? 'NOT_ALLOWED' : 'ACCOUNT_NOT_VERIFIED';
  const message = `userId=${userId} with status=${user?.status} and role=${user?.role} has no access`;
  return createRefusal('permission-denied', reason, message);
}

/**
 * Defines a callable that checks `access` against `users/{uid}` and the request data against `schema`.
 * `handleRequest(context, input)` receives `{ firestore, auth, pushSender, now, user, requestId, request }`.
 * Every callable accepts an optional `requestId`; see `runAction`.
 */
export function defineCallable({ access, schema, options, handleRequest }) {
  const requestSchema = schema.shape({ requestId: makeOptional(idSchema) });

  return (dependencies) =>
    onCall({ ...DEFAULT_FUNCTION_OPTIONS, ...options }, async (request) => {
      const userId = request.auth?.uid;
      const user = userId ? await getRecord(dependencies.firestore.collection('users').doc(userId)) : null;
      if (!access(user)) {
        throw createAccessRefusal(userId, user);
      }
      const { requestId, ...input } = validateInput(requestSchema, request.data);
      try {
        return await handleRequest({ ...dependencies, now: dependencies.getNow(), user, requestId, request }, input);
      } catch (error) {
        if (error.code === GrpcStatus.ABORTED) {
          throw createRefusal('aborted', 'TRANSACTION_CONTENTION', `Transaction aborted for userId=${userId}`);
        }
        throw error;
      }
    });
}
