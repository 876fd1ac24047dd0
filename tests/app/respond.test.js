import { screen } from '@testing-library/react-native';

import { backend } from '../support/app/backend.js';
import { pickValue, pressButton, pressTab, typeText } from '../support/app/interactions.js';
import { dropNextReply } from '../support/app/network.js';
import { renderApp } from '../support/app/renderApp.js';

async function openRespondSheet() {
  const shift = await backend.createShift(await backend.createPoster());
  await renderApp({ user: await backend.createUser(), path: `shifts/${shift.id}` });
  await pressButton('Reageren');
  return shift;
}

test('a partial response stores the chosen times and message', async () => {
  const shift = await openRespondSheet();

  await pressTab('Gedeeltelijk');
  await pickValue('Tot', '13:00');
  await typeText('Bericht (optioneel)', 'Alleen de ochtend');
  await pressButton('Reactie versturen');

  await screen.findByText('Reactie verstuurd');
  expect(await backend.findRecords('responses', { shiftId: shift.id })).toMatchObject([
    { availability: 'partial', availFrom: '08:00', availTo: '13:00', message: 'Alleen de ochtend' },
  ]);
});

test('Retry after a lost reply succeeds and notifies the poster once', async () => {
  const shift = await openRespondSheet();
  dropNextReply('respondToShifts');
  await pressButton('Reactie versturen');

  await pressButton('Opnieuw proberen');

  await screen.findByText('Reactie verstuurd');
  expect(await backend.findRecords('notifications', { userId: shift.posterId })).toHaveLength(1);
});
