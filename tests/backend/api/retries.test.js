// Retries every write of `lib/api` as `useWriteMutation` does: with the same input and the same `requestId`.
import { initializeApp } from 'firebase/app';
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { afterEach, test } from 'node:test';

import { isAccessError, isRetryableError } from '../../../lib/api/errors.js';
import { getFunctionsAs, setNextCallFault } from '../../support/api/callableTransport.js';
import { CALLABLE_WRITES } from '../../support/api/callableWrites.js';
import { DIRECT_WRITES } from '../../support/api/directWrites.js';
import { backend } from '../../support/backend.js';
import { generateTestId } from '../../support/factories.js';
import { getFirestoreAs } from '../../support/rules.js';

const MODULES_WITHOUT_WRITES = ['connection.js', 'errors.js', 'records.js', 'requests.js', 'search.js'];
const READ_NAME_PATTERN = /^(count|download|export|fetch|validate|watch)|Query$/;
// These need a real sign-in, and are in authRetries.test.js. Signing out sends no request.
const AUTH_WRITE_NAMES = [
  'changePassword',
  'deleteAccount',
  'registerAccount',
  'requestPasswordReset',
  'signInUser',
  'signOutUser',
];
const SUBCOLLECTION_IDS = ['chunks', 'messages', 'private', 'versions'];

const app = initializeApp({ projectId: 'demo-client' });
const moduleNames = readdirSync('lib/api').filter((name) => !MODULES_WITHOUT_WRITES.includes(name));
const api = Object.assign({}, ...(await Promise.all(moduleNames.map((name) => import(`../../../lib/api/${name}`)))));

/** Returns every document by path. Of `readAt` only the presence counts, because marking again renews it. */
async function readDatabase() {
  const subcollections = SUBCOLLECTION_IDS.map((id) => backend.firestore.collectionGroup(id));
  const collections = [...(await backend.firestore.listCollections()), ...subcollections];
  const snapshots = (await Promise.all(collections.map((collection) => collection.get()))).flatMap(({ docs }) => docs);
  return Object.fromEntries(
    snapshots.map((snapshot) => [snapshot.ref.path, { ...snapshot.data(), readAt: Boolean(snapshot.get('readAt')) }]),
  );
}

// Keeps `readDatabase` fast.
afterEach(async () => {
  const batch = backend.firestore.batch();
  Object.keys(await readDatabase()).forEach((path) => batch.delete(backend.firestore.doc(path)));
  await batch.commit();
});

test('every function of lib/api that is not a read has a scenario', () => {
  const writeNames = Object.keys(api).filter(
    (name) => typeof api[name] === 'function' && !READ_NAME_PATTERN.test(name),
  );
  const testedNames = [...Object.keys(CALLABLE_WRITES), ...Object.keys(DIRECT_WRITES), ...AUTH_WRITE_NAMES];

  assert.deepEqual(testedNames.sort(), writeNames.sort());
});

for (const [name, createScenario] of Object.entries(CALLABLE_WRITES)) {
  test(`${name} succeeds with one result after a refusal and a lost reply`, async () => {
    const [user, input] = await createScenario();
    const request = { ...input, requestId: generateTestId() };
    const sendWrite = () => api[name]({ functions: getFunctionsAs(app, user) }, request);
    setNextCallFault('refusal');
    await assert.rejects(sendWrite, isRetryableError);
    const initialDocuments = await readDatabase();
    setNextCallFault('lostReply');
    await assert.rejects(sendWrite, isRetryableError);
    const expectedDocuments = await readDatabase();
    assert.notDeepEqual(expectedDocuments, initialDocuments, 'The scenario wrote nothing');

    const result = await sendWrite();

    assert.deepEqual(result?.skipped ?? [], []);
    assert.deepEqual(await readDatabase(), expectedDocuments);
  });
}

for (const [name, createScenario] of Object.entries(DIRECT_WRITES)) {
  test(`${name} succeeds with one result after a refusal and a lost reply`, async () => {
    const [user, ...parameters] = await createScenario();
    const sendWriteAs = (caller) => api[name]({ firestore: getFirestoreAs(caller) }, ...parameters);
    await assert.rejects(sendWriteAs(null), isAccessError);
    const initialDocuments = await readDatabase();
    // Each call has a client of its own, so the retry knows as little of this write as after a lost reply.
    await sendWriteAs(user);
    const expectedDocuments = await readDatabase();
    assert.notDeepEqual(expectedDocuments, initialDocuments, 'The scenario wrote nothing');

    await sendWriteAs(user);

    assert.deepEqual(await readDatabase(), expectedDocuments);
  });
}
