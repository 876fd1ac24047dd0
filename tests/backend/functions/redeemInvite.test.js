import { CollectionReference } from 'firebase-admin/firestore';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { hashText } from '../../../functions/src/accounts/hashText.js';
import {
  buildRegistration,
  callSignedOut,
  createVerifier,
  listAuthUserIds,
  storeInvite,
} from '../../support/accounts.js';
import { assertRefusal } from '../../support/assertions.js';
import { backend } from '../../support/backend.js';
import { createPoster, createUser, findRecords, readRecord, storeRecord } from '../../support/factories.js';

const REGISTRATION_COLLECTIONS = ['users', 'profiles', 'registerNumbers', 'documents', 'files', 'chunks', 'emailLocks'];
const inviter = await createPoster();

async function createRegistration(fields) {
  return buildRegistration(await storeInvite(inviter), fields);
}

function redeemInvite(registration) {
  return callSignedOut('redeemInvite', registration);
}

async function registerUser(fields) {
  const { userId } = await redeemInvite(await createRegistration(fields));
  return readRecord(`users/${userId}`);
}

async function readRegistrationState({ code, email }) {
  const snapshots = await Promise.all(
    REGISTRATION_COLLECTIONS.map((name) => backend.firestore.collectionGroup(name).count().get()),
  );
  return {
    documentCounts: snapshots.map((snapshot) => snapshot.data().count),
    authUserIds: await listAuthUserIds([email]),
    inviteStatus: (await readRecord(`invites/${code}`)).status,
  };
}

/** The first transaction locks the e-mail address; the second stores the registration. */
function mockRegistrationCommit(testContext, implementation) {
  testContext.mock.method(backend.firestore, 'runTransaction').mock.mockImplementationOnce(implementation, 1);
}

async function rejectAsUnavailable() {
  throw new Error('Service unavailable');
}

test('a registration creates a pending account', async () => {
  assert.equal((await registerUser()).status, 'pending');
});

test('the home place follows from the postcode', async () => {
  assert.equal((await registerUser({ postcode: '3701ab' })).homePlace, 'Zeist');
});

test('the profile holds no e-mail or address', async () => {
  const { id, registerNumber } = await registerUser();

  const expectedProfile = { id, name: 'Tim de Boer', role: 'locum', registerNumber, placeName: 'Utrecht' };
  assert.deepEqual(await readRecord(`profiles/${id}`), { ...expectedProfile, practiceName: null, bio: null });
});

test('the proof becomes a document with a title in the language of the registrant', async () => {
  const user = await registerUser({ locale: 'en' });

  const [proof] = await findRecords('documents', { userId: user.id, kind: 'register_proof' });
  assert.equal(proof.title, 'BIG register extract');
});

test('a registration notifies the verifiers', async () => {
  const verifier = await createVerifier();

  const user = await registerUser();

  const [notification] = await findRecords('notifications', { userId: verifier.id });
  assert.equal(notification.path, `verifier/accounts/${user.id}`);
});

test('an invite registers one account only', async () => {
  const invite = await storeInvite(inviter);
  await redeemInvite(buildRegistration(invite));

  await assertRefusal(redeemInvite(buildRegistration(invite)), 'INVITE_INVALID');
});

test('a repeated request returns the same account', async () => {
  const registration = await createRegistration({ requestId: 'request' });
  const firstResult = await redeemInvite(registration);

  assert.deepEqual(await redeemInvite(registration), firstResult);
});

for (const [description, field, value, reason] of [
  ['an e-mail address in use', 'email', `${inviter.email.toUpperCase()} `, 'EMAIL_IN_USE'],
  ['a register number in use', 'registerNumber', inviter.registerNumber, 'REGISTER_NUMBER_IN_USE'],
  ['text renamed to PDF', 'proof', { mime: 'application/pdf', base64: btoa('plain text') }, 'FILE_TYPE_UNSUPPORTED'],
  ['a status of its own', 'status', 'verified', 'VALUE_INVALID'],
  ['the staff role', 'role', 'staff', 'VALUE_INVALID'],
]) {
  test(`a registration with ${description} is refused at that field`, async () => {
    await assert.rejects(registerUser({ [field]: value }), { details: { reason, field } });
  });
}

for (const [stepName, injectFailure] of [
  [
    'creating the Auth account',
    (testContext) => testContext.mock.method(backend.auth, 'createUser', rejectAsUnavailable),
  ],
  [
    'storing the proof',
    (testContext) => testContext.mock.method(CollectionReference.prototype, 'add', rejectAsUnavailable),
  ],
  ['the commit', (testContext) => mockRegistrationCommit(testContext, rejectAsUnavailable)],
]) {
  test(`a failure in ${stepName} leaves the invite open and nothing stored`, async (testContext) => {
    const registration = await createRegistration();
    const initialState = await readRegistrationState(registration);
    injectFailure(testContext);

    await assert.rejects(redeemInvite(registration), /Service unavailable/);

    assert.deepEqual(await readRegistrationState(registration), initialState);
  });
}

test('a commit that is applied but reports a failure keeps its Auth account', async (testContext) => {
  const runTransaction = backend.firestore.runTransaction.bind(backend.firestore);
  mockRegistrationCommit(testContext, (updateFunction) => runTransaction(updateFunction).then(rejectAsUnavailable));

  const user = await registerUser();

  assert.deepEqual(await listAuthUserIds([user.email]), [user.id]);
});

test('the lock of a crashed registration expires', async () => {
  const email = 'crashed@example.com';
  await storeRecord('emailLocks', { id: hashText(email), expiresAt: new Date(Date.now() - 1) });

  assert.equal((await registerUser({ email })).email, email);
});

test('the owner of an address that has an uninvited Auth account registers with a new uid', async () => {
  const { uid, email } = await backend.auth.createUser({ email: 'owner@example.com', password: 'uninvited' });

  const user = await registerUser({ email });

  assert.notEqual(user.id, uid);
  assert.deepEqual(await listAuthUserIds([email]), [user.id]);
});

test('an invalid code does not reveal that an e-mail address is in use', async () => {
  const { email } = await createUser();

  await assertRefusal(redeemInvite(buildRegistration({ code: 'AAAAAAAA' }, { email })), 'INVITE_INVALID');
});
