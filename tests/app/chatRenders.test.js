import { fireEvent, screen } from '@testing-library/react-native';

import * as amsterdamTime from '../../functions/domain/amsterdamTime.js';
import { getThreadId } from '../../functions/domain/ids.js';
import { backend } from '../support/app/backend.js';
import { renderApp } from '../support/app/renderApp.js';

test('typing in a chat re-renders no message row', async () => {
  const [locum, poster] = await Promise.all([backend.createUser(), backend.createPoster()]);
  const createdAt = new Date(Date.now() - amsterdamTime.HOUR_MS);
  await backend.callFunction(locum, 'openThread', { userId: poster.id });
  const messagesPath = `chatThreads/${getThreadId(locum.id, poster.id)}/messages`;
  await backend.storeRecord(messagesPath, { senderId: locum.id, text: 'Welkom', createdAt });
  // A memoised component cannot be spied on, but a row formats the time of its message on every render.
  const getWallClock = jest.spyOn(amsterdamTime, 'getWallClock');
  await renderApp({ user: locum, path: `chats/${poster.id}` });
  await screen.findByText('Welkom');
  expect(getWallClock).toHaveBeenCalledWith(createdAt.getTime());
  getWallClock.mockClear();

  fireEvent.changeText(screen.getByLabelText('Bericht'), 'Tot morgen');

  expect(screen.getByDisplayValue('Tot morgen')).toBeOnTheScreen();
  expect(getWallClock).not.toHaveBeenCalledWith(createdAt.getTime());
});
