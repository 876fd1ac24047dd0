import { screen } from '@testing-library/react-native';

import { backend } from '../support/app/backend.js';
import { pressButton, pressCalendarDate } from '../support/app/interactions.js';
import { renderApp } from '../support/app/renderApp.js';

test('acceptance check 3: quick add with five dates lists five open shifts under Posted', async () => {
  const poster = await backend.createPoster();
  const dates = [3, 4, 5, 6, 7].map((dayCount) => backend.getRelativeDate(dayCount));
  await renderApp({ user: poster });

  await pressButton('Nieuwe dienst');
  for (const date of dates) {
    await pressCalendarDate(date);
  }
  await pressButton('5 diensten plaatsen');

  expect(await screen.findByLabelText('Open: 5')).toBeOnTheScreen();
  const shifts = await backend.findRecords('shifts', { posterId: poster.id, status: 'open' });
  expect(shifts.map((shift) => shift.date).sort()).toEqual(dates);
});

test('closing a changed form asks first', async () => {
  await renderApp({ user: await backend.createPoster(), path: 'new-shift' });
  await pressCalendarDate(backend.getRelativeDate(3));

  await pressButton('Sluiten');

  expect(await screen.findByText('Wijzigingen weggooien?')).toBeOnTheScreen();
});
