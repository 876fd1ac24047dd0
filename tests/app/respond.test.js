import { screen } from '@testing-library/react-native';

import { backend } from '../support/app/backend.js';
import { listRelativeDates } from '../support/app/dates.js';
import { countTaps, pickValue, pressButton, pressTab, typeText } from '../support/app/interactions.js';
import { dropNextReply } from '../support/app/network.js';
import { renderApp } from '../support/app/renderApp.js';

async function openRespondSheet() {
  const shift = await backend.createShift(await backend.createPoster());
  await renderApp({ user: await backend.createUser(), path: `shifts/${shift.id}` });
  await pressButton('Reageren');
  return shift;
}

async function createNearbySeries() {
  const [locum, poster] = await Promise.all([backend.createUser(), backend.createPoster()]);
  const shifts = await backend.createSeries(poster, listRelativeDates([3, 4, 5]), backend.getPointNearHome(locum, 5));
  return { locum, poster, shifts };
}

async function listRespondedDates(locum) {
  const responses = await backend.findRecords('responses', { userId: locum.id, status: 'sent' });
  return responses.map((response) => response.shift.date).sort();
}

async function openMatchedShift(dayCount) {
  const [locum, poster] = await Promise.all([backend.createUser(), backend.createPoster({ phone: '+31600000001' })]);
  const shift = await backend.createMatchedShift(poster, locum, {
    date: backend.getRelativeDate(dayCount),
    address: 'Laan 1',
  });
  const services = await renderApp({ user: locum, path: `shifts/${shift.id}` });
  return { shift, services };
}

test('responding from Search takes 3 taps', async () => {
  const { locum, shifts } = await createNearbySeries();
  await renderApp({ user: locum });

  const tapCount = await countTaps(async () => {
    await pressButton(/Reeks van 3/);
    await pressButton('Reageren');
    await pressButton('Reactie versturen');
  });

  await screen.findByText('Reactie verstuurd');
  expect(tapCount).toBe(3);
  expect(await listRespondedDates(locum)).toEqual([shifts[0].date]);
});

test('responding to a whole series from Search takes 4 taps', async () => {
  const { locum, shifts } = await createNearbySeries();
  await renderApp({ user: locum });

  const tapCount = await countTaps(async () => {
    await pressButton(/Reeks van 3/);
    await pressButton('Reageren');
    await pressButton('Alle 3');
    await pressButton('Op 3 diensten reageren');
  });

  await screen.findByText('Op 3 diensten gereageerd');
  expect(tapCount).toBe(4);
  expect(await listRespondedDates(locum)).toEqual(shifts.map((shift) => shift.date));
});

test('respondTo opens the sheet with its dates ticked, except one on which the locum already works', async () => {
  const { locum, poster, shifts } = await createNearbySeries();
  await backend.createMatchedShift(poster, locum, { date: shifts[1].date });
  await renderApp({ user: locum, path: `shifts/${shifts[0].id}?respondTo=${shifts.map((shift) => shift.id)}` });
  await screen.findByText(/werk je op deze tijden al/);

  await pressButton('Op 2 diensten reageren');

  await screen.findByText('Op 2 diensten gereageerd');
  expect(await listRespondedDates(locum)).toEqual([shifts[0].date, shifts[2].date]);
});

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

test('the responses to a series are withdrawn together from My shifts', async () => {
  const { locum, shifts } = await createNearbySeries();
  await Promise.all(shifts.map((shift) => backend.createResponse(locum, shift)));
  await renderApp({ user: locum, path: 'my-shifts' });

  await pressButton(/3 dagen/);
  await pressButton('Alle reacties intrekken');
  await pressButton('Intrekken');

  await screen.findByText('3 reacties ingetrokken');
  expect(await listRespondedDates(locum)).toEqual([]);
});

test('a matched shift is added to the calendar with its address', async () => {
  const { services } = await openMatchedShift(7);

  await pressButton('In agenda zetten');

  await screen.findByText('In je agenda gezet');
  expect(services.calendarService.listEvents()).toMatchObject([
    { title: 'Waarneming Praktijk De Linde', location: 'Laan 1, Zeist' },
  ]);
});

test('a locum who gives a shift back within 72 hours is asked to phone', async () => {
  await openMatchedShift(2);

  await pressButton('Ik kan toch niet');

  expect(await screen.findByText(/Bel Marieke daarom ook even/)).toBeOnTheScreen();
  expect(await screen.findByLabelText('Marieke de Vries bellen')).toBeOnTheScreen();
});

test('a shift that the locum gives back reopens', async () => {
  const { shift } = await openMatchedShift(7);

  await pressButton('Ik kan toch niet');
  await typeText('Reden', 'Ik ben ziek');
  await pressButton('Dienst teruggeven');

  await screen.findByText('Dienst teruggegeven');
  expect(await backend.readRecord(`shifts/${shift.id}`)).toMatchObject({ status: 'open', matchedUserId: null });
});
