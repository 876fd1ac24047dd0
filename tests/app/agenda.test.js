import { screen } from '@testing-library/react-native';

import { getWeekNumber } from '../../functions/domain/dates.js';
import { formatDateTitle } from '../../lib/format/dates.js';
import { backend } from '../support/app/backend.js';
import { getFirstMondayOfNextMonth, listRelativeDates } from '../support/app/dates.js';
import { countTaps, pressButton, pressCalendarDate, pressControl, pressTab } from '../support/app/interactions.js';
import { openLink, renderApp } from '../support/app/renderApp.js';

async function selectWeek() {
  await pressButton('Volgende maand');
  await pressButton(`Week ${getWeekNumber(getFirstMondayOfNextMonth())}`);
}

async function markWeekAsAvailable(locum) {
  await renderApp({ user: locum, path: 'availability' });
  await pressButton(/Je bent niet vindbaar/);
  await pressControl('switch', 'Vindbaar voor collega’s');
  await pressButton('Opslaan');
  await selectWeek();
  await pressButton('5 dagen opslaan');
  await screen.findByText('5 dagen opgeslagen');
}

async function postWeekAndAskLocum(poster) {
  await renderApp({ user: poster, path: 'new-shift' });
  await selectWeek();
  await pressButton('5 diensten plaatsen');
  await pressButton('Waarnemers zoeken');
  await pressButton('Vragen om te reageren');
  await screen.findByText('Sanne Bakker is gevraagd');
}

async function matchWeek(poster) {
  await renderApp({ user: poster });
  await pressButton(/Reacties op alle dagen/);
  await pressButton('Reeks toewijzen');
  await pressButton('5 diensten toewijzen');
  await screen.findByText('5 diensten toegewezen');
}

test('a marked week is posted, asked for, answered in 2 taps and matched, and ends up in the agenda', async () => {
  const poster = await backend.createPoster();
  const locum = await backend.createUser({ homeLat: poster.homeLat + 0.1, homeLon: poster.homeLon });
  await markWeekAsAvailable(locum);
  await postWeekAndAskLocum(poster);

  await renderApp({ user: locum, path: 'inbox' });
  const tapCount = await countTaps(async () => {
    await pressButton(/Marieke de Vries vraagt of je kunt/);
    await pressButton('Op 5 diensten reageren');
  });
  await screen.findByText('Op 5 diensten gereageerd');
  await matchWeek(poster);
  await renderApp({ user: locum, path: 'agenda' });
  await pressButton('Volgende maand');

  expect(tapCount).toBe(2);
  expect(await screen.findByLabelText(/^Uren \D+: 45$/)).toBeOnTheScreen();
});

test('a date that is marked as busy shows as a conflict in Search', async () => {
  const locum = await backend.createUser();
  const shift = await backend.createShift(await backend.createPoster(), backend.getPointNearHome(locum, 5));
  await renderApp({ user: locum, path: 'availability' });

  await pressTab('Elders bezet');
  await pressCalendarDate(shift.date);
  await pressButton('1 dag opslaan');
  await screen.findByText('1 dag opgeslagen');
  openLink('search');

  expect(await screen.findByText('Je bent dan bezet')).toBeOnTheScreen();
});

test('a free date in the agenda opens Search for that date only', async () => {
  const [locum, poster] = await Promise.all([backend.createUser(), backend.createPoster()]);
  const dates = listRelativeDates([3, 4]);
  await backend.createSeries(poster, dates, backend.getPointNearHome(locum, 5));
  await renderApp({ user: locum, path: 'agenda' });
  await pressCalendarDate(dates[1]);

  await pressButton(/Aanbod op deze dag/);

  expect(await screen.findByText(formatDateTitle(dates[1]))).toBeOnTheScreen();
  expect(screen.queryByText(formatDateTitle(dates[0]))).not.toBeOnTheScreen();
});

test('an available locum who has responded cannot be asked', async () => {
  const poster = await backend.createPoster();
  const locum = await backend.createNeighbour(poster);
  const shift = await backend.createShift(poster);
  await backend.updateRecord(`users/${locum.id}`, {
    'settings.isFindable': true,
    'settings.travelGeohashes': shift.geohashes,
  });
  await backend.storeRecord('availability', {
    userId: locum.id,
    date: shift.date,
    status: 'available',
    dayParts: ['day'],
  });
  await backend.createResponse(locum, shift);

  await renderApp({ user: poster, path: `shifts/${shift.id}/locums` });

  expect(await screen.findByText('Heeft al gereageerd.')).toBeOnTheScreen();
  expect(screen.queryByText('Vragen om te reageren')).not.toBeOnTheScreen();
});
