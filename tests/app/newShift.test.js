import { screen } from '@testing-library/react-native';

import { addDaysToDate, getWeekNumber } from '../../functions/domain/dates.js';
import { formatDate } from '../../lib/format/dates.js';
import { backend } from '../support/app/backend.js';
import { getFirstMondayOfNextMonth, listRelativeDates } from '../support/app/dates.js';
import { countTaps, pickValue, pressButton, pressCalendarDate } from '../support/app/interactions.js';
import { renderApp } from '../support/app/renderApp.js';
import { dropNextWriteReply } from '../support/app/writeFaults.js';

// The tap counts are for dates in the month shown, but only next month is certain to have free weeks.
const PAGING_TAP_COUNT = 1;

async function listPostedDates(poster) {
  const shifts = await backend.findRecords('shifts', { posterId: poster.id, status: 'open' });
  return shifts.map((shift) => shift.date).sort();
}

async function openNewShift() {
  const poster = await backend.createPoster();
  await renderApp({ user: poster, path: 'new-shift' });
  return poster;
}

async function postWithLostReply(date) {
  const poster = await openNewShift();
  await pressCalendarDate(date);
  dropNextWriteReply();
  await pressButton('Dienst plaatsen');
  await screen.findByText('Opnieuw proberen');
  return poster;
}

test('acceptance check 3: quick add with five dates lists five open shifts under Posted', async () => {
  const poster = await backend.createPoster();
  const dates = listRelativeDates([3, 4, 5, 6, 7]);
  await renderApp({ user: poster });

  await pressButton('Nieuwe dienst');
  for (const date of dates) {
    await pressCalendarDate(date);
  }
  await pressButton('5 diensten plaatsen');

  expect(await screen.findByLabelText('Open: 5')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Reeks van 5/ })).toBeExpanded();
  expect(await listPostedDates(poster)).toEqual(dates);
});

test('repeating the last shift on one date takes 3 taps', async () => {
  const poster = await backend.createPoster();
  const terms = { type: 'evening', start: '18:00', end: '22:00', rateText: '€ 99 per uur' };
  await backend.createShift(poster, { ...terms, date: backend.getRelativeDate(-3) });
  const date = getFirstMondayOfNextMonth();
  await renderApp({ user: poster });

  const tapCount = await countTaps(async () => {
    await pressButton('Nieuwe dienst');
    await pressCalendarDate(date);
    await pressButton('Dienst plaatsen');
  });

  await screen.findByText('Dienst geplaatst');
  expect(tapCount - PAGING_TAP_COUNT).toBe(3);
  expect(await backend.findRecords('shifts', { posterId: poster.id, date })).toMatchObject([terms]);
});

test('posting two working weeks takes 4 taps', async () => {
  const poster = await backend.createPoster();
  const dates = [0, 1, 2, 3, 4, 7, 8, 9, 10, 11].map((dayCount) =>
    addDaysToDate(getFirstMondayOfNextMonth(), dayCount),
  );
  await renderApp({ user: poster });

  const tapCount = await countTaps(async () => {
    await pressButton('Nieuwe dienst');
    await pressButton('Volgende maand');
    await pressButton(`Week ${getWeekNumber(dates[0])}`);
    await pressButton(`Week ${getWeekNumber(dates[5])}`);
    await pressButton('10 diensten plaatsen');
  });

  await screen.findByText('10 diensten geplaatst');
  expect(tapCount - PAGING_TAP_COUNT).toBe(4);
  expect(await listPostedDates(poster)).toEqual(dates);
});

test('after repeating a weekday 60 times, the 61st date is refused with the reason', async () => {
  const monday = getFirstMondayOfNextMonth();
  const tuesday = addDaysToDate(monday, 1);
  await openNewShift();
  await pressButton('Volgende maand');
  await pressButton('Elke maandag');
  await pickValue('Tot en met', addDaysToDate(monday, 59 * 7));
  await pressButton('60 dagen toevoegen');

  await pressCalendarDate(tuesday);

  expect(await screen.findByText('Je kunt hoogstens 60 dagen tegelijk kiezen.')).toBeOnTheScreen();
  expect(screen.getByLabelText(new RegExp(`^${formatDate(tuesday, 'longDate')}`))).not.toBeSelected();
});

test('an end before the start offers a night shift with the same times', async () => {
  await openNewShift();
  await pickValue('Einde', '07:00');

  await pressButton('Er een nachtdienst van maken');

  expect(await screen.findByRole('radio', { name: 'Nacht', checked: true })).toBeOnTheScreen();
  expect(screen.getByLabelText('Einde, 07:00')).toBeOnTheScreen();
});

test('Retry after a lost reply succeeds without a duplicate', async () => {
  const date = backend.getRelativeDate(3);
  const poster = await postWithLostReply(date);

  await pressButton('Opnieuw proberen');

  await screen.findByText('Dienst geplaatst');
  expect(await listPostedDates(poster)).toEqual([date]);
});

test('a date added after a lost reply is reported as not posted, and can then be posted alone', async () => {
  const dates = listRelativeDates([3, 4]);
  const poster = await postWithLostReply(dates[0]);
  await pressCalendarDate(dates[1]);

  await pressButton('Opnieuw proberen');
  await screen.findByText(/^Je eerdere poging is toch aangekomen: er staat 1 dienst online/);
  await pressButton('Dienst plaatsen');

  await screen.findByText('Dienst geplaatst');
  expect(await listPostedDates(poster)).toEqual(dates);
});

test('closing a changed form asks first', async () => {
  await openNewShift();
  await pressCalendarDate(backend.getRelativeDate(3));

  await pressButton('Sluiten');

  expect(await screen.findByText('Wijzigingen weggooien?')).toBeOnTheScreen();
});
