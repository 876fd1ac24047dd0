import { getCalendars, presentPicker, requestCalendarPermissions } from 'expo-calendar';
import { Platform } from 'react-native';

import { ReasonError } from '../../functions/domain/errors.js';

const TIME_ZONE = 'Europe/Amsterdam';

/** Android has neither a calendar picker nor a default calendar, so an account's primary one is used. */
async function findPrimaryCalendar() {
  const calendars = (await getCalendars()).filter((calendar) => calendar.allowsModifications && calendar.isVisible);
  if (calendars.length === 0) {
    throw new ReasonError('NO_WRITABLE_CALENDAR', 'No visible calendar has allowsModifications=true');
  }
  return calendars.find((calendar) => calendar.isPrimary) ?? calendars[0];
}

async function listMissingEvents(calendar, events) {
  const storedEvents = await calendar.listEvents(
    new Date(Math.min(...events.map((event) => event.startInstant))),
    new Date(Math.max(...events.map((event) => event.endInstant))),
  );
  const isStored = (event) =>
    storedEvents.some(
      ({ title, startDate }) => title === event.title && new Date(startDate).getTime() === event.startInstant,
    );
  return events.filter((event) => !isStored(event));
}

/**
 * Adds `events` (`{ title, location, notes, startInstant, endInstant }`) that the calendar does not have yet.
 * Returns `{ calendarTitle, addedCount }`, or null if the user cancels the calendar picker.
 */
async function addEvents(events) {
  const { granted, status } = await requestCalendarPermissions();
  if (!granted) {
    throw new ReasonError('CALENDAR_PERMISSION_DENIED', `Calendar permission has status=${status}`);
  }
  const calendar = await (Platform.OS === 'ios' ? presentPicker() : findPrimaryCalendar());
  if (!calendar) {
    return null;
  }
  const missingEvents = await listMissingEvents(calendar, events);
  for (const { startInstant, endInstant, ...details } of missingEvents) {
    await calendar.createEvent({
      ...details,
      startDate: new Date(startInstant),
      endDate: new Date(endInstant),
      timeZone: TIME_ZONE,
    });
  }
  return { calendarTitle: calendar.title, addedCount: missingEvents.length };
}

export function createCalendarService() {
  return { addEvents };
}
