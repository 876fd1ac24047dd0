import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { backend } from '../support/app/backend.js';
import { setAirplaneMode } from '../support/app/network.js';
import { renderApp } from '../support/app/renderApp.js';

async function restartOfflineWithPostedShift() {
  const poster = await backend.createPoster();
  const shift = await backend.createShift(poster, { placeName: 'Bunnik' });
  await renderApp({ user: poster });
  await waitFor(async () => expect(await AsyncStorage.getItem('queryCache')).toContain(shift.id));
  setAirplaneMode(true);
  await renderApp();
  return poster;
}

test('acceptance check 11: after a restart in airplane mode, My shifts shows from cache and New shift is disabled', async () => {
  await restartOfflineWithPostedShift();

  expect(await screen.findByText('Bunnik')).toBeOnTheScreen();
  expect(screen.getByText(/^Je bent offline. Je ziet de stand van/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Nieuwe dienst' })).toBeDisabled();
});

test('reconnecting refreshes the list without a tap', async () => {
  const poster = await restartOfflineWithPostedShift();
  await screen.findByText('Bunnik');
  await backend.createShift(poster, { placeName: 'Odijk' });

  setAirplaneMode(false);

  expect(await screen.findByText('Odijk')).toBeOnTheScreen();
});
