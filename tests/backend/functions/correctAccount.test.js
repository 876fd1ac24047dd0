import { Query } from 'firebase-admin/firestore';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createVerifier } from '../../support/accounts.js';
import { assertRefusal } from '../../support/assertions.js';
import { callFunction } from '../../support/backend.js';
import {
  createUser,
  findRecords,
  generateRegisterNumber,
  readRecord,
  storeRecord,
  updateRecord,
} from '../../support/factories.js';

const NEW_NAME = 'Sanne de Bakker';
const verifier = await createVerifier();

function correctAccount(user, fields = {}) {
  return callFunction(verifier, 'correctAccount', { userId: user.id, name: NEW_NAME, ...fields });
}

test('a correction reaches the profile', async () => {
  const user = await createUser();
  const registerNumber = generateRegisterNumber();

  await correctAccount(user, { registerNumber });

  const profile = await readRecord(`profiles/${user.id}`);
  assert.deepEqual([profile.name, profile.registerNumber], [NEW_NAME, registerNumber]);
});

test('a corrected register number replaces the reserved one', async () => {
  const user = await createUser();
  const registerNumber = generateRegisterNumber();

  await correctAccount(user, { registerNumber });

  assert.deepEqual(await findRecords('registerNumbers', { userId: user.id }), [
    { id: registerNumber, userId: user.id },
  ]);
});

test('the corrected name finds the account', async () => {
  const user = await createUser();

  await correctAccount(user, { name: 'Sanne Zwartjes' });

  const { items } = await callFunction(verifier, 'listAccounts', { searchText: 'zwart' });
  assert.equal(items[0].id, user.id);
});

test("another account's register number is refused", async () => {
  const { registerNumber } = await createUser();

  await assertRefusal(correctAccount(await createUser(), { registerNumber }), 'REGISTER_NUMBER_IN_USE');
});

test('a staff account cannot be given a register number', async () => {
  const staffMember = await createUser({ role: 'staff' });

  await assertRefusal(correctAccount(staffMember, { registerNumber: generateRegisterNumber() }), 'VALUE_INVALID');
});

test('the name of a staff account can be corrected', async () => {
  const staffMember = await createUser({ role: 'staff' });

  await correctAccount(staffMember);

  assert.equal((await readRecord(`users/${staffMember.id}`)).name, NEW_NAME);
});

test('a verifier cannot correct their own account', () => assertRefusal(correctAccount(verifier), 'OWN_ACCOUNT'));

for (const [collectionName, idField, nameField] of [
  ['shifts', 'posterId', 'posterName'],
  ['shifts', 'matchedUserId', 'matchedUserName'],
  ['responses', 'userId', 'userName'],
  ['memberships', 'userId', 'userName'],
  ['rosterEntries', 'userId', 'userName'],
  ['reregForms', 'userId', 'userName'],
  ['notifications', 'actorId', 'actorName'],
  ['users', 'invitedBy', 'invitedByName'],
  ['invites', 'usedBy', 'usedByName'],
]) {
  test(`a correction rewrites ${collectionName}.${nameField}`, async () => {
    const user = await createUser();
    const { id } = await storeRecord(collectionName, { [idField]: user.id, [nameField]: user.name });

    await correctAccount(user);

    assert.equal((await readRecord(`${collectionName}/${id}`))[nameField], NEW_NAME);
  });
}

test("a correction rewrites only that member's name in a chat thread", async () => {
  const user = await createUser();
  const memberNames = { [user.id]: user.name, other: 'Joost Hendriks' };
  const { id } = await storeRecord('chatThreads', { memberIds: Object.keys(memberNames), memberNames });

  await correctAccount(user);

  assert.deepEqual((await readRecord(`chatThreads/${id}`)).memberNames, { ...memberNames, [user.id]: NEW_NAME });
});

test('a correction skips a roster entry that gets another holder meanwhile', async (testContext) => {
  const user = await createUser();
  const { id } = await storeRecord('rosterEntries', { userId: user.id, userName: user.name });
  const runQuery = Query.prototype.get;
  testContext.mock.method(Query.prototype, 'get', async function reassignAfterQuery() {
    const snapshot = await runQuery.call(this);
    if (snapshot.docs[0]?.id === id) {
      await updateRecord(`rosterEntries/${id}`, { userId: 'other', userName: 'Joost Hendriks' });
    }
    return snapshot;
  });

  await correctAccount(user);

  assert.equal((await readRecord(`rosterEntries/${id}`)).userName, 'Joost Hendriks');
});
