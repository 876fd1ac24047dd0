import { DocumentReference } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { backend, CALLABLE_NAMES, callFunction } from '../../support/backend.js';
import { buildCallableInputs } from '../../support/callableInputs.js';
import { countOperations } from '../../support/countOperations.js';
import { createMembership, createOrganisation, createUser } from '../../support/factories.js';
import { listInvalidInputs, listSparseInputs } from '../../support/invalidInputs.js';

// The default caller passes every access check. As the only coordinator, they also survive `deleteAccount`.
const organisation = await createOrganisation();
const callers = {
  privileged: await createUser({ isVerifier: true }),
  rejected: await createUser({ status: 'rejected' }),
  signedOut: null,
};
await createMembership(organisation, callers.privileged, { role: 'coordinator' });

const rows = buildCallableInputs(organisation.id);
const missingOrganisationRows = buildCallableInputs('missing');

/** Answers the access check from memory, which saves a round trip for each of some 2,000 calls. */
async function cacheAccount(testContext, user) {
  const snapshot = user && (await backend.firestore.doc(`users/${user.id}`).get());
  const readDocument = DocumentReference.prototype.get;
  testContext.mock.method(DocumentReference.prototype, 'get', function readCachedDocument() {
    return this.path === snapshot?.ref.path ? snapshot : readDocument.call(this);
  });
}

test('every callable has a row', () => {
  assert.deepEqual(Object.keys(rows).sort(), CALLABLE_NAMES.toSorted());
});

for (const [name, { input, optionalFields = [], callerName = 'privileged' }] of Object.entries(rows)) {
  const invalidInputs = listInvalidInputs(input, optionalFields);

  /** Returns the status that a client receives: any error other than an `HttpsError` becomes `internal`. */
  async function getStatus(data) {
    try {
      await callFunction(callers[callerName], name, data);
      return 'ok';
    } catch (error) {
      return error instanceof HttpsError ? error.code : `internal: ${error.stack}`;
    }
  }

  test(`${name} refuses invalid input before it accesses anything but the caller's account`, async (testContext) => {
    await cacheAccount(testContext, callers[callerName]);

    const { readCount, writeCount } = await countOperations(() =>
      Promise.all(
        invalidInputs.map(async ({ description, data }) => {
          const status = await getStatus(data);
          assert.equal(status, 'invalid-argument', `${description} gave status=${status}`);
        }),
      ),
    );

    assert.deepEqual({ readCount, writeCount }, { readCount: 0, writeCount: 0 });
  });

  test(`${name} handles valid input that names no stored record`, async () => {
    for (const data of [input, missingOrganisationRows[name].input]) {
      assert.doesNotMatch(await getStatus(data), /^(internal|invalid-argument)/);
    }
  });

  test(`${name} handles null data and absent optional fields`, async () => {
    for (const data of [null, ...listSparseInputs(input, optionalFields)]) {
      assert.doesNotMatch(await getStatus(data), /^internal/);
    }
  });
}
