import { addDoc, collection, doc, getDoc, getDocs, query, serverTimestamp, updateDoc, where } from 'firebase/firestore';
import { test } from 'node:test';

import { getThreadId } from '../../../functions/domain/ids.js';
import { callFunction } from '../../support/backend.js';
import { createUser, storeRecord } from '../../support/factories.js';
import { defineRuleTests } from '../../support/personas.js';
import { assertFails, assertSucceeds, getFirestoreAs } from '../../support/rules.js';

const personas = {
  sender: await createUser(),
  recipient: await createUser(),
  thirdUser: await createUser(),
  signedOut: null,
};
const { threadId } = await callFunction(personas.sender, 'openThread', { userId: personas.recipient.id });
const messagesPath = `chatThreads/${threadId}/messages`;
const storedMessage = await storeRecord(messagesPath, {
  senderId: personas.sender.id,
  text: 'Hallo',
  createdAt: new Date(),
});
const MEMBERS = ['sender', 'recipient'];

function addMessage(user, changes, collectionPath = messagesPath) {
  return addDoc(collection(getFirestoreAs(user), collectionPath), {
    senderId: user?.id ?? null,
    text: 'Hallo',
    createdAt: serverTimestamp(),
    ...changes,
  });
}

defineRuleTests('read the thread', {
  personas,
  allowed: MEMBERS,
  operation: (firestore) => getDoc(doc(firestore, 'chatThreads', threadId)),
});

defineRuleTests("list the sender's threads", {
  personas,
  allowed: ['sender'],
  operation: (firestore) =>
    getDocs(query(collection(firestore, 'chatThreads'), where('memberIds', 'array-contains', personas.sender.id))),
});

defineRuleTests('write the unread counts', {
  personas,
  allowed: [],
  operation: (firestore) => updateDoc(doc(firestore, 'chatThreads', threadId), { unreadCounts: {} }),
});

defineRuleTests('read the messages', {
  personas,
  allowed: MEMBERS,
  operation: (firestore) => getDocs(collection(firestore, messagesPath)),
});

defineRuleTests('send a message', { personas, allowed: MEMBERS, operation: (firestore, user) => addMessage(user) });

defineRuleTests('edit a message', {
  personas,
  allowed: [],
  operation: (firestore) => updateDoc(doc(firestore, messagesPath, storedMessage.id), { text: 'Anders' }),
});

test('a message of 4,000 characters is allowed', async () => {
  await assertSucceeds(addMessage(personas.sender, { text: 'é'.repeat(4000) }));
});

for (const [description, changes] of Object.entries({
  "the other member's id": { senderId: personas.recipient.id },
  'no text': { text: '' },
  '4,001 characters': { text: 'x'.repeat(4001) },
  'a backdated createdAt': { createdAt: new Date(0) },
  'an unknown field': { isPinned: true },
})) {
  test(`a message with ${description} is denied`, async () => {
    await assertFails(addMessage(personas.sender, changes));
  });
}

test('a message in a thread that was never opened is denied', async () => {
  const unopenedThreadId = getThreadId(personas.sender.id, personas.thirdUser.id);

  await assertFails(addMessage(personas.sender, {}, `chatThreads/${unopenedThreadId}/messages`));
});
