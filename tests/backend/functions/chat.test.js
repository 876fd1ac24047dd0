import assert from 'node:assert/strict';
import { test } from 'node:test';

import { FieldValue } from 'firebase-admin/firestore';

import { assertRefusal } from '../../support/assertions.js';
import { backend, callFunction, deliverTrigger } from '../../support/backend.js';
import { createUser, findRecords, generateTestId, readRecord, storeRecord } from '../../support/factories.js';

async function createChat() {
  const [sender, recipient] = await Promise.all([createUser(), createUser({ pushToken: generateTestId() })]);
  const { threadId } = await callFunction(sender, 'openThread', { userId: recipient.id });
  const messagesPath = `chatThreads/${threadId}/messages`;
  return {
    sender,
    recipient,
    threadId,
    storeMessage: (text) =>
      storeRecord(messagesPath, { senderId: sender.id, text, createdAt: FieldValue.serverTimestamp() }),
    deliverMessage: (message) => deliverTrigger('onMessageCreated', `${messagesPath}/${message.id}`, { threadId }),
    readThread: () => readRecord(`chatThreads/${threadId}`),
    listPushes: () => backend.push.sends.filter((send) => send.token === recipient.pushToken),
  };
}

test('both members of a pair open the same thread', async () => {
  const { sender, recipient, threadId } = await createChat();

  assert.deepEqual(await callFunction(recipient, 'openThread', { userId: sender.id }), { threadId });
});

test('opening a thread from a shift makes that shift its context', async () => {
  const chat = await createChat();

  await callFunction(chat.sender, 'openThread', { userId: chat.recipient.id, shiftId: 'shift' });

  assert.equal((await chat.readThread()).shiftId, 'shift');
});

test('openThread refuses a colleague who is not verified', async () => {
  const colleague = await createUser({ status: 'pending' });

  await assertRefusal(callFunction(await createUser(), 'openThread', { userId: colleague.id }), 'CHAT_UNAVAILABLE');
});

test("openThread refuses the caller's own id", async () => {
  const user = await createUser();

  await assertRefusal(callFunction(user, 'openThread', { userId: user.id }), 'CHAT_UNAVAILABLE');
});

test('a trigger that is delivered twice counts one unread message, for the recipient only', async () => {
  const chat = await createChat();
  const message = await chat.storeMessage('Hallo');

  await chat.deliverMessage(message);
  await chat.deliverMessage(message);

  assert.deepEqual((await chat.readThread()).unreadCounts, { [chat.sender.id]: 0, [chat.recipient.id]: 1 });
});

test('a trigger that is delivered twice pushes once', async () => {
  const chat = await createChat();
  const message = await chat.storeMessage('Hallo');

  await chat.deliverMessage(message);
  await chat.deliverMessage(message);

  assert.equal(chat.listPushes().length, 1);
});

test('triggers that arrive out of order leave the newest message as the preview', async () => {
  const chat = await createChat();
  const firstMessage = await chat.storeMessage('Eerste');

  await chat.deliverMessage(await chat.storeMessage('Tweede'));
  await chat.deliverMessage(firstMessage);

  assert.equal((await chat.readThread()).lastMessageText, 'Tweede');
});

test('a push names the sender and carries no chat text', async () => {
  const chat = await createChat();

  await chat.deliverMessage(await chat.storeMessage('Vertrouwelijk'));

  const [{ payload }] = chat.listPushes();
  assert.equal(payload.title, chat.sender.name);
  assert.doesNotMatch(JSON.stringify(payload), /Vertrouwelijk/);
});

test('a message that is read before its trigger runs leaves the count at 0', async () => {
  const chat = await createChat();
  const message = await chat.storeMessage('Hallo');

  await callFunction(chat.recipient, 'markThreadRead', { threadId: chat.threadId });
  await chat.deliverMessage(message);

  assert.equal((await chat.readThread()).unreadCounts[chat.recipient.id], 0);
});

test("markThreadRead marks the thread's inbox row as read", async () => {
  const chat = await createChat();
  await chat.deliverMessage(await chat.storeMessage('Hallo'));

  await callFunction(chat.recipient, 'markThreadRead', { threadId: chat.threadId });

  const [notification] = await findRecords('notifications', { userId: chat.recipient.id });
  assert.notEqual(notification.readAt, null);
});

test('markThreadRead refuses a third user', async () => {
  const { threadId } = await createChat();

  await assertRefusal(callFunction(await createUser(), 'markThreadRead', { threadId }), 'NOT_ALLOWED');
});
