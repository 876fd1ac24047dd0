import assert from 'node:assert/strict';
import { test } from 'node:test';

import { callFunction } from '../../support/backend.js';
import { createUser } from '../../support/factories.js';
import { createActiveUser } from '../../support/privacy.js';

async function exportText(user) {
  const { base64 } = await callFunction(user, 'exportAccountData');
  return Buffer.from(base64, 'base64').toString();
}

const { user, colleague } = await createActiveUser();
const exportedText = await exportText(user);
const exportedData = JSON.parse(exportedText);

test('the export of a user who has used every feature has no empty section', () => {
  const emptySections = Object.entries(exportedData).filter(([, section]) => !section || section.length === 0);

  assert.deepEqual(emptySections, []);
});

test('the export holds only the messages that the user sent', () => {
  const texts = exportedData.chats.flatMap((chat) => chat.sentMessages).map((message) => message.text);

  assert.deepEqual(texts, ['Dat lukt.']);
});

test('the export writes instants in ISO 8601', () => {
  assert.equal(exportedData.account.createdAt, new Date(user.createdAt).toISOString());
});

test('the export omits the push token', () => {
  assert.equal(exportedText.includes(user.pushToken), false);
});

test("the export omits a colleague's e-mail address", () => {
  assert.equal(exportedText.includes(colleague.email), false);
});

test('a suspended user can export their data', async () => {
  const suspendedUser = await createUser({ status: 'suspended' });

  assert.equal(JSON.parse(await exportText(suspendedUser)).account.email, suspendedUser.email);
});
