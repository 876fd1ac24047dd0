/** A calendar in memory. Like the phone's service, it ignores an event with a known title and start. */
export function createFakeCalendarService() {
  const eventsByKey = new Map();

  return {
    listEvents: () => [...eventsByKey.values()],
    async addEvents(events) {
      const initialCount = eventsByKey.size;
      events.forEach((event) => eventsByKey.set(`${event.title}/${event.startInstant}`, event));
      return { calendarTitle: 'Testagenda', addedCount: eventsByKey.size - initialCount };
    },
  };
}
