import { screen, waitFor } from '@testing-library/react-native';

import { getThreadId } from '../../functions/domain/ids.js';
import { backend } from '../support/app/backend.js';
import { pressButton, pressTab, typeText, waitUntilTextIsGone } from '../support/app/interactions.js';
import { dropNextWrite } from '../support/app/writeFaults.js';
import { openLink, renderApp } from '../support/app/renderApp.js';

async function sendText(text) {
  await typeText('Bericht', text);
  await pressButton('Versturen');
}

async function renderOpenThread() {
  const [locum, poster] = await Promise.all([backend.createUser(), backend.createPoster()]);
  await renderApp({ user: locum, path: `chats/${poster.id}` });
  await screen.findByText('Nog geen berichten');
  return { locum, poster, threadPath: `chatThreads/${getThreadId(locum.id, poster.id)}` };
}

test('acceptance check 8: a message from Shift detail lists the thread for both users, unread for the receiver', async () => {
  const [locum, poster] = await Promise.all([backend.createUser(), backend.createPoster()]);
  const shift = await backend.createShift(poster);
  await renderApp({ user: locum, path: `shifts/${shift.id}` });

  await pressButton('Chat openen');
  await sendText('Is er parkeerplek?');
  openLink('chats');
  expect(await screen.findByLabelText('Marieke de Vries, Jij: Is er parkeerplek?')).toBeOnTheScreen();

  await renderApp({ user: poster });
  await pressTab('Chats, 1 nieuw');
  expect(await screen.findByLabelText('Sanne Bakker, 1 nieuw, Is er parkeerplek?')).toBeOnTheScreen();
});

test('a message that arrives in an open thread leaves the unread count at 0', async () => {
  const { locum, poster, threadPath } = await renderOpenThread();

  await backend.storeRecord(`${threadPath}/messages`, { senderId: poster.id, text: 'Welkom', createdAt: new Date() });

  await screen.findByText('Welkom');
  await waitFor(async () =>
    expect(await backend.readRecord(threadPath)).toMatchObject({
      lastMessageText: 'Welkom',
      unreadCounts: { [locum.id]: 0 },
    }),
  );
});

test('a refused message stays, and Retry stores it once', async () => {
  const { threadPath } = await renderOpenThread();
  dropNextWrite();
  await sendText('Tot morgen');
  await screen.findByText('Niet verstuurd');

  await pressButton('Opnieuw proberen');

  await waitUntilTextIsGone(/Niet verstuurd|Versturen…/);
  expect(await backend.findRecords(`${threadPath}/messages`)).toMatchObject([{ text: 'Tot morgen' }]);
});
