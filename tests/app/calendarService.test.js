import { getCalendars, presentPicker, requestCalendarPermissions } from 'expo-calendar';
import { Platform } from 'react-native';

import { buildCalendarEvent } from '../../lib/format/shifts.js';
import { createCalendarService } from '../../lib/services/calendarService.js';

jest.mock('expo-calendar', () => ({
  getCalendars: jest.fn(),
  presentPicker: jest.fn(),
  requestCalendarPermissions: jest.fn(),
}));

function createCalendar(fields) {
  const events = [];
  return {
    title: 'Werk',
    allowsModifications: true,
    isVisible: true,
    events,
    createEvent: async (event) => events.push(JSON.parse(JSON.stringify(event))),
    listEvents: async () => events,
    ...fields,
  };
}

function setUpPhone({ os = 'ios', granted = true, pickedCalendar = null, calendars = [] }) {
  jest.replaceProperty(Platform, 'OS', os);
  requestCalendarPermissions.mockResolvedValue({ granted, status: granted ? 'granted' : 'denied' });
  presentPicker.mockResolvedValue(pickedCalendar);
  getCalendars.mockResolvedValue(calendars);
}

function addNights(...dates) {
  const night = { start: '23:00', end: '08:00', practiceName: 'Spoedpost Eemzicht', placeName: 'Amersfoort' };
  return createCalendarService().addEvents(dates.map((date) => buildCalendarEvent({ ...night, date })));
}

test.each([
  ['2027-03-27', '2027-03-27T22:00:00.000Z', '2027-03-28T06:00:00.000Z'],
  ['2027-10-30', '2027-10-30T21:00:00.000Z', '2027-10-31T07:00:00.000Z'],
])('the clock-change night of %s runs from %s to %s', async (date, startDate, endDate) => {
  const pickedCalendar = createCalendar();
  setUpPhone({ pickedCalendar });

  await addNights(date);

  expect(pickedCalendar.events).toMatchObject([{ startDate, endDate, timeZone: 'Europe/Amsterdam' }]);
});

test('a shift that is already in the calendar is not added again', async () => {
  setUpPhone({ pickedCalendar: createCalendar() });
  await addNights('2027-07-05');

  expect(await addNights('2027-07-05', '2027-07-12')).toEqual({ calendarTitle: 'Werk', addedCount: 1 });
});

test('cancelling the calendar picker returns null', async () => {
  setUpPhone({ pickedCalendar: null });

  expect(await addNights('2027-07-05')).toBeNull();
});

test('a denied permission rejects with its reason', async () => {
  setUpPhone({ granted: false });

  await expect(addNights('2027-07-05')).rejects.toMatchObject({ details: { reason: 'CALENDAR_PERMISSION_DENIED' } });
});

test('Android uses the primary calendar', async () => {
  setUpPhone({ os: 'android', calendars: [createCalendar(), createCalendar({ title: 'Privé', isPrimary: true })] });

  expect(await addNights('2027-07-05')).toEqual({ calendarTitle: 'Privé', addedCount: 1 });
});

test('Android with only read-only calendars rejects with its reason', async () => {
  setUpPhone({ os: 'android', calendars: [createCalendar({ allowsModifications: false })] });

  await expect(addNights('2027-07-05')).rejects.toMatchObject({ details: { reason: 'NO_WRITABLE_CALENDAR' } });
});
