import { screen } from '@testing-library/react-native';

import { backend } from '../support/app/backend.js';
import { listRelativeDates } from '../support/app/dates.js';
import { countTaps, pressButton } from '../support/app/interactions.js';
import { renderApp } from '../support/app/renderApp.js';

/** Three dates, with a response to each from every locum in `windowsByName`. */
async function createAnsweredSeries(windowsByName) {
  const poster = await backend.createPoster();
  const shifts = await backend.createSeries(poster, listRelativeDates([3, 4, 5]));
  for (const [name, window] of Object.entries(windowsByName)) {
    const locum = await backend.createUser({ name });
    await Promise.all(shifts.map((shift) => backend.createResponse(locum, shift, window)));
  }
  return { poster, planPath: `shifts/${shifts[0].id}/plan` };
}

async function countShiftsMatchedTo(poster, matchedUserName) {
  return (await backend.findRecords('shifts', { posterId: poster.id, matchedUserName })).length;
}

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

test('matching a whole series from My shifts takes 3 taps', async () => {
  const { poster } = await createAnsweredSeries({ 'Sanne Bakker': {} });
  await renderApp({ user: poster });

  const tapCount = await countTaps(async () => {
    await pressButton(/Reacties op alle dagen/);
    await pressButton('Reeks toewijzen');
    await pressButton('3 diensten toewijzen');
  });

  await screen.findByText('3 diensten toegewezen');
  expect(tapCount).toBe(3);
  expect(await countShiftsMatchedTo(poster, 'Sanne Bakker')).toBe(3);
});

test('leaving the proposed locum out matches the next one', async () => {
  const { poster, planPath } = await createAnsweredSeries({ 'Sanne Bakker': {}, 'Joost Hendriks': {} });
  await renderApp({ user: poster, path: planPath });

  await pressButton('Sanne Bakker, 3 dagen');
  await pressButton('Weglaten');
  await pressButton('3 diensten toewijzen');

  await screen.findByText('3 diensten toegewezen');
  expect(await countShiftsMatchedTo(poster, 'Joost Hendriks')).toBe(3);
});

test('a plan of mornings is followed by the plan for the remaining afternoons', async () => {
  const { poster, planPath } = await createAnsweredSeries({
    'Youssef El Amrani': { availFrom: '08:00', availTo: '13:00' },
    'Lotte Smit': { availFrom: '13:00', availTo: '17:00' },
  });
  await renderApp({ user: poster, path: planPath });

  await pressButton('3 diensten toewijzen');

  expect(await screen.findByLabelText('Lotte Smit, 3 dagen')).toBeSelected();
});

test('a coordinator sees the responses to a shift that a member offers', async () => {
  const organisation = await backend.createOrganisation();
  const coordinator = await backend.createUser({ role: 'staff' });
  await backend.createMembership(organisation, coordinator, { role: 'coordinator' });
  const shift = await backend.createShift(await backend.createPoster(), { organisationId: organisation.id });
  await backend.createResponse(await backend.createUser({ name: 'Lotte Smit' }), shift);

  await renderApp({ user: coordinator, path: `shifts/${shift.id}/responses` });

  expect(await screen.findByLabelText('Toewijzen aan Lotte Smit')).toBeOnTheScreen();
});

test('a colleague’s profile counts their past shifts for the user, not upcoming ones', async () => {
  const [poster, locum] = await Promise.all([backend.createPoster(), backend.createUser()]);
  await Promise.all(listRelativeDates([-9, -2, 5]).map((date) => backend.createMatchedShift(poster, locum, { date })));

  await renderApp({ user: poster, path: `colleagues/${locum.id}` });

  expect(await screen.findByLabelText('Werkte bij jou: 2×')).toBeOnTheScreen();
});
