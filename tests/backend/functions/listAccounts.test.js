import { Query } from 'firebase-admin/firestore';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ACCOUNT_PAGE_SIZE } from '../../../functions/src/accounts/listAccounts.js';
import { createVerifier } from '../../support/accounts.js';
import { assertRefusal } from '../../support/assertions.js';
import { callFunction } from '../../support/backend.js';
import { createDocument } from '../../support/documents.js';
import { createMembership, createOrganisation, createUser } from '../../support/factories.js';
import { createCoordinatedOrganisation } from '../../support/organisations.js';
import { listIds } from '../../support/planning.js';

const verifier = await createVerifier();
const verifiedUser = await createUser({ name: 'André Yılmaz', pushToken: 'token' });
const suspendedUser = await createUser({ name: 'Berna Yılmaz', status: 'suspended' });
const queue = await Promise.all(
  Array.from({ length: ACCOUNT_PAGE_SIZE + 2 }, (_, index) =>
    createUser({ status: 'pending', createdAt: new Date(index) }),
  ),
);

function listAccounts(input) {
  return callFunction(verifier, 'listAccounts', input);
}

function getAccountReview({ id }) {
  return callFunction(verifier, 'getAccountReview', { userId: id });
}

test('the pages of the queue hold every pending account, oldest first', async () => {
  const firstPage = await listAccounts({ status: 'pending' });
  const secondPage = await listAccounts({ status: 'pending', cursor: firstPage.nextCursor });

  assert.deepEqual(listIds([...firstPage.items, ...secondPage.items]), listIds(queue));
});

for (const [description, input, expectedUsers] of [
  ['a surname without diacritics', { searchText: 'yilm' }, [verifiedUser, suspendedUser]],
  ['an e-mail address', { searchText: verifiedUser.email }, [verifiedUser]],
  ['a register number', { searchText: verifiedUser.registerNumber }, [verifiedUser]],
  ['a status', { status: 'suspended' }, [suspendedUser]],
  ['a name and a status', { searchText: 'yilmaz', status: 'verified' }, [verifiedUser]],
  ['punctuation only', { searchText: '...' }, []],
]) {
  test(`listAccounts filters on ${description}`, async () => {
    assert.deepEqual(listIds((await listAccounts(input)).items), listIds(expectedUsers));
  });
}

test('an account whose deletion has started is not listed', async () => {
  const { email } = await createUser({ status: 'suspended', deletionStartedAt: new Date() });

  assert.deepEqual((await listAccounts({ searchText: email })).items, []);
});

test('a search reads only the accounts that match', async (testContext) => {
  const { mock } = testContext.mock.method(Query.prototype, 'get');

  await listAccounts({ searchText: 'andre' });

  const snapshots = await Promise.all(mock.calls.map((call) => call.result));
  assert.deepEqual(
    snapshots.map((snapshot) => snapshot.size),
    [1],
  );
});

test('a review holds no private field beyond the registration details', async () => {
  const review = await getAccountReview(verifiedUser);

  const privateFields = ['pushToken', 'phone', 'homeLat', 'homeLon', 'billing', 'settings'];
  assert.deepEqual(
    privateFields.filter((field) => field in review),
    [],
  );
});

test('a review lists register proofs and no other document', async () => {
  await createDocument(verifiedUser, { id: 'proof', kind: 'register_proof' });
  await createDocument(verifiedUser, { kind: 'vog' });

  const { proofs } = await getAccountReview(verifiedUser);

  assert.deepEqual(
    proofs.map((proof) => proof.documentId),
    ['proof'],
  );
});

test('a review gives the position in the queue and the oldest other account', async () => {
  const review = await getAccountReview(queue[2]);

  assert.deepEqual(review.queue, { position: 3, size: queue.length, nextUserId: queue[0].id });
});

test('a review names who made the latest decision', async () => {
  const user = await createUser({ status: 'suspended' });
  await callFunction(verifier, 'reviewAccount', { userId: user.id, status: 'verified' });

  const { history } = await getAccountReview(user);

  assert.deepEqual([history[0].action, history[0].actorName], ['account_reinstated', verifier.name]);
});

test('a review lists only the organisations that the account coordinates', async () => {
  const { organisation, coordinator } = await createCoordinatedOrganisation();
  await createMembership(await createOrganisation(), coordinator);

  const { coordinatedOrganisations } = await getAccountReview(coordinator);

  assert.deepEqual(coordinatedOrganisations, [{ id: organisation.id, name: organisation.name }]);
});

test('a review of an unknown account is refused', () =>
  assertRefusal(getAccountReview({ id: 'unknown' }), 'ACCOUNT_NOT_FOUND'));
