import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import * as ShiftCardModule from '../../components/ShiftCard.js';
import * as recordsApi from '../../lib/api/records.js';
import * as shiftsApi from '../../lib/api/shifts.js';
import { formatDateTitle } from '../../lib/format/dates.js';
import { backend } from '../support/app/backend.js';
import { listRelativeDates } from '../support/app/dates.js';
import { pickValue, pressButton } from '../support/app/interactions.js';
import { renderApp } from '../support/app/renderApp.js';

function readShifts(shifts) {
  return Promise.all(shifts.map((shift) => backend.readRecord(`shifts/${shift.id}`)));
}

test('acceptance check 4: bulk edit changes the three open shifts and names the skipped filled one', async () => {
  const poster = await backend.createPoster();
  const openShifts = await backend.createSeries(poster, listRelativeDates([3, 4, 5]));
  const filledShift = await backend.createMatchedShift(poster, await backend.createUser());
  await renderApp({ user: poster });
  await screen.findByLabelText('Open: 3');

  await pressButton('Selecteren');
  await pressButton('Alles');
  await pressButton('3 wijzigen');
  await pickValue('Begin', '09:00');
  await pressButton('Opslaan');

  await screen.findByText('1 dienst overgeslagen');
  expect(screen.getByText(formatDateTitle(filledShift.date))).toBeOnTheScreen();
  const storedShifts = await readShifts([...openShifts, filledShift]);
  expect(storedShifts.map((shift) => shift.start)).toEqual(['09:00', '09:00', '09:00', '08:00']);
});

test('bulk edit clears a rate that differs between the shifts', async () => {
  const poster = await backend.createPoster();
  const shifts = await Promise.all(['€ 80', '€ 90'].map((rateText) => backend.createShift(poster, { rateText })));
  await renderApp({ user: poster });
  await pressButton('Selecteren');
  await pressButton('Alles');
  await pressButton('2 wijzigen');

  await pressButton('Tarief overal wissen');
  await pressButton('Opslaan');

  await screen.findByText('2 diensten gewijzigd');
  expect(await readShifts(shifts)).toMatchObject([{ rateText: null }, { rateText: null }]);
});

if (Platform.OS === 'android') {
  test('the back button leaves selection and stays on My shifts', async () => {
    const poster = await backend.createPoster();
    await backend.createShift(poster);
    await renderApp({ user: poster });
    await pressButton('Selecteren');

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(await screen.findByLabelText('Open: 1')).toBeOnTheScreen();
  });
}

describe('with one record per page', () => {
  const { fetchPage } = recordsApi;

  beforeEach(() => {
    jest
      .spyOn(recordsApi, 'fetchPage')
      .mockImplementation((query, options) => fetchPage(query, { ...options, pageSize: 1 }));
  });

  afterEach(() => {
    recordsApi.fetchPage.mockRestore();
  });

  test('reaching the end of the history loads its second page', async () => {
    const poster = await backend.createPoster();
    const [, olderShift] = await backend.createSeries(poster, listRelativeDates([-3, -4]), { status: 'past' });

    await renderApp({ user: poster });

    expect(await screen.findByText(formatDateTitle(olderShift.date))).toBeOnTheScreen();
  });
});

test('a long press on a series selects its shifts, and only those are cancelled', async () => {
  const poster = await backend.createPoster();
  const seriesShifts = await backend.createSeries(poster, listRelativeDates([3, 4]));
  const otherShift = await backend.createShift(poster);
  await renderApp({ user: poster });

  fireEvent(await screen.findByText(/Reeks van 2/), 'longPress');
  await pressButton('2 annuleren');
  await pressButton('2 diensten annuleren');

  await screen.findByText('2 diensten geannuleerd');
  const storedShifts = await readShifts([...seriesShifts, otherShift]);
  expect(storedShifts.map((shift) => shift.status)).toEqual(['cancelled', 'cancelled', 'open']);
});

test('ticking one of 500 shifts re-renders only that row', async () => {
  const poster = await backend.createPoster();
  const shift = { ...(await backend.createShift(poster)), createdAt: 0, updatedAt: 0 };
  // Storing 500 shifts would run 500 triggers, so the listener is given copies of one.
  const shifts = Array.from({ length: 500 }, (_, index) => ({ ...shift, id: `copy-${index}` }));
  jest
    .spyOn(shiftsApi, 'watchPostedShifts')
    .mockImplementationOnce((firebase, range, observer) => observer.next(shifts));
  const renderCard = jest.spyOn(ShiftCardModule, 'ShiftCard');
  await renderApp({ user: poster });
  await pressButton('Selecteren');
  const [firstRow] = await screen.findAllByRole('checkbox');
  // The list mounts further rows in steps, and a first render is not a re-render.
  const listRenderedIds = () => renderCard.mock.calls.map(([props]) => props.shift.id);
  const mountedIds = listRenderedIds();
  renderCard.mockClear();

  fireEvent.press(firstRow);

  expect(screen.getByText('1 geselecteerd')).toBeOnTheScreen();
  expect(listRenderedIds().filter((id) => mountedIds.includes(id))).toEqual(['copy-0']);
});
