import { screen } from '@testing-library/react-native';

import { backend } from '../support/app/backend.js';
import { listRelativeDates } from '../support/app/dates.js';
import { pressButton } from '../support/app/interactions.js';
import { dropNextReply, dropNextRequest } from '../support/app/network.js';
import { renderApp } from '../support/app/renderApp.js';

// A cover plan is computed from live data, which the first attempt itself can change.
test.each([
  { fault: 'a failed request', injectFault: dropNextRequest },
  { fault: 'a lost reply', injectFault: dropNextReply },
])('after $fault, Retry sends the same cover plan and reports its result', async ({ injectFault }) => {
  const [poster, locum] = await Promise.all([backend.createPoster(), backend.createUser()]);
  const shifts = await backend.createSeries(poster, listRelativeDates([7, 8]));
  await Promise.all(shifts.map((shift) => backend.createResponse(locum, shift)));
  await renderApp({ user: poster, path: `shifts/${shifts[0].id}/plan` });
  injectFault('matchResponses');
  await pressButton('2 diensten toewijzen');

  await pressButton('Opnieuw proberen');

  expect(await screen.findByText('2 diensten toegewezen')).toBeOnTheScreen();
});
