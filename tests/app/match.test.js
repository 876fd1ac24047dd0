import { screen } from '@testing-library/react-native';

import { backend } from '../support/app/backend.js';
import { pressButton } from '../support/app/interactions.js';
import { renderApp } from '../support/app/renderApp.js';

test('acceptance check 7: matching the full candidate fills the shift, declines the other and notifies both', async () => {
  const poster = await backend.createPoster();
  const fullLocum = await backend.createUser({ name: 'Sanne Bakker', pushToken: backend.generateTestId() });
  const partialLocum = await backend.createUser({ name: 'Lotte Smit', pushToken: backend.generateTestId() });
  const shift = await backend.createShift(poster);
  const partialResponse = await backend.createResponse(partialLocum, shift, { availFrom: '08:00', availTo: '13:00' });
  await backend.createResponse(fullLocum, shift);
  await renderApp({ user: poster });

  await pressButton(/2 reacties/);
  await pressButton('Toewijzen aan Sanne Bakker');
  await pressButton('Toewijzen');

  await screen.findByText('Toegewezen aan Sanne Bakker');
  expect(await backend.readRecord(`shifts/${shift.id}`)).toMatchObject({
    status: 'filled',
    matchedUserId: fullLocum.id,
  });
  expect(await backend.readRecord(`responses/${partialResponse.id}`)).toMatchObject({ status: 'declined' });
  expect(await backend.findRecords('fakePushes', { token: fullLocum.pushToken })).toHaveLength(1);
  expect(await backend.findRecords('fakePushes', { token: partialLocum.pushToken })).toHaveLength(1);
});
