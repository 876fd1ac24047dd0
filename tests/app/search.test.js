import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { backend } from '../support/app/backend.js';
import { pressButton, pressControl, typeText, waitUntilTextIsGone } from '../support/app/interactions.js';
import { renderApp } from '../support/app/renderApp.js';

async function renderSearchWithTwoShifts() {
  const [locum, poster] = await Promise.all([backend.createUser(), backend.createPoster({ name: 'André Yılmaz' })]);
  const nearbyShift = await backend.createShift(poster, {
    practiceName: 'Dichtbij',
    ...backend.getPointNearHome(locum, 8),
  });
  await backend.createShift(poster, { practiceName: 'Verweg', ...backend.getPointNearHome(locum, 40) });
  await renderApp({ user: locum });
  await screen.findByText('Dichtbij');
  return { nearbyShift };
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

test('a result that turns out to be cancelled leaves the list', async () => {
  const { nearbyShift } = await renderSearchWithTwoShifts();
  await backend.updateRecord(`shifts/${nearbyShift.id}`, { status: 'cancelled' });

  await pressButton(/Dichtbij/);
  await pressButton('Aanbod bekijken');

  expect(await screen.findByText('Geen diensten binnen 25 km')).toBeOnTheScreen();
});

test('the agenda chip hides conflicting shifts and pages on to one that fits', async () => {
  const [locum, poster] = await Promise.all([backend.createUser(), backend.createPoster()]);
  const [bookedDate, busyDate, freeDate] = backend.listFutureDates(3);
  const point = backend.getPointNearHome(locum, 5);
  const conflictingDates = [bookedDate, ...Array(31).fill(busyDate)];
  await backend.createMatchedShift(poster, locum, { date: bookedDate });
  await backend.markDatesBusy(locum, [busyDate]);
  await backend.createSeries(poster, conflictingDates, { practiceName: 'Overlapt', ...point });
  await backend.createShift(poster, { date: freeDate, practiceName: 'Past wel', ...point });
  await renderApp({ user: locum });
  await screen.findByText('Je werkt dan al');

  fireEvent.press(screen.getByText('Past in mijn agenda'));

  expect(await screen.findByText('Past wel')).toBeOnTheScreen();
  expect(screen.queryAllByText(/Overlapt/)).toHaveLength(0);
});

async function renderSavedFilter(criteria) {
  const locum = await backend.createUser();
  const filter = await backend.createSavedFilter(locum, criteria);
  await renderApp({ user: locum, path: 'saved-filters' });
  return () => backend.readRecord(`savedFilters/${filter.id}`);
}

test('an edited filter runs in Search with its new radius', async () => {
  await renderSavedFilter({ types: ['night'] });
  await pressButton('Meer acties voor Binnen 30 km van huis');
  await pressButton('Filter wijzigen');
  await pressControl('radio', '75 km');
  await pressButton('Bewaren');
  await screen.findByText('Filter bewaard');

  await pressButton(/^Binnen 75 km van huis/);

  expect(await screen.findByText('Geen nachtdiensten binnen 75 km')).toBeOnTheScreen();
});

test("the switch turns a filter's notifications off", async () => {
  const readFilter = await renderSavedFilter();

  await pressControl('switch', /^Meldingen/);

  await waitFor(async () => expect((await readFilter()).notify).toBe(false));
});

async function createLocumWithTwentyFilters() {
  const locum = await backend.createUser();
  const radiiKm = Array.from({ length: 20 }, (_, index) => 30 + index);
  await Promise.all(radiiKm.map((radiusKm, index) => backend.createSavedFilter(locum, { index, radiusKm })));
  return locum;
}

test('a 21st filter is refused with the reason', async () => {
  await renderApp({ user: await createLocumWithTwentyFilters() });
  await screen.findByText('Geen diensten binnen 25 km');

  await pressButton('Filter bewaren');
  await pressButton('Bewaren');

  expect(await screen.findByText('Je hebt al 20 filters bewaard. Verwijder er eerst een.')).toBeOnTheScreen();
});

test('deleting one of 20 filters makes room for a new one', async () => {
  await renderApp({ user: await createLocumWithTwentyFilters(), path: 'saved-filters' });
  await pressButton('Meer acties voor Binnen 30 km van huis');
  await pressButton('Filter verwijderen');
  await pressButton('Verwijderen');
  await screen.findByText('19 van 20');

  await pressButton('Nieuw filter');
  await pressButton('Bewaren');

  expect(await screen.findByText('Binnen 25 km van huis')).toBeOnTheScreen();
});
