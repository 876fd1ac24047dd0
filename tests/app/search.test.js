import { screen } from '@testing-library/react-native';

import { backend } from '../support/app/backend.js';
import { pressButton, pressControl, typeText, waitUntilTextIsGone } from '../support/app/interactions.js';
import { renderApp } from '../support/app/renderApp.js';

async function renderSearchWithTwoShifts() {
  const [locum, poster] = await Promise.all([backend.createUser(), backend.createPoster({ name: 'André Yılmaz' })]);
  await backend.createShift(poster, { practiceName: 'Dichtbij', ...backend.getPointNearHome(locum, 8) });
  await backend.createShift(poster, { practiceName: 'Verweg', ...backend.getPointNearHome(locum, 40) });
  await renderApp({ user: locum });
  await screen.findByText('Dichtbij');
}

test('acceptance check 5: a radius of 25 km lists the shift at 8 km and not the one at 40 km', async () => {
  await renderSearchWithTwoShifts();

  expect(screen.getByText('Binnen 25 km van Utrecht')).toBeOnTheScreen();
  expect(screen.getByText('Zeist · 8 km')).toBeOnTheScreen();
  expect(screen.queryByText('Verweg')).not.toBeOnTheScreen();
});

test('a radius of 50 km adds the shift at 40 km', async () => {
  await renderSearchWithTwoShifts();

  await pressButton('Filters');
  await pressControl('radio', '50 km');
  await pressButton('Diensten tonen');

  expect(await screen.findByText('Verweg')).toBeOnTheScreen();
});

test('the name field finds a poster without diacritics', async () => {
  await renderSearchWithTwoShifts();
  await typeText('Praktijk of huisarts', 'jansen');
  await waitUntilTextIsGone('Dichtbij');

  await typeText('Praktijk of huisarts', 'andre yilmaz');

  expect(await screen.findByText('Dichtbij')).toBeOnTheScreen();
});
