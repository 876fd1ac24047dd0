import { groupByKey, removeDuplicates } from '../../../domain/arrays.js';
import { comparePeriods, hasOverlap } from '../../../domain/periods.js';

/** Kinds that change when the recipient works come first. */
const KINDS_BY_PRIORITY = [
  'roster_published',
  'roster_changed',
  'response_matched',
  'match_cancelled',
  'match_undone',
  'match_returned',
  'match_released',
  'roster_vacated',
  'roster_match_undone',
  'offer_cancelled',
  'offer_filled',
  'shift_reopened',
  'shift_cancelled',
  'shift_changed',
  'response_declined',
  'roster_taken_over',
  'response_received',
];

function compareEvents(left, right) {
  const priorityOrder = KINDS_BY_PRIORITY.indexOf(left.kind) - KINDS_BY_PRIORITY.indexOf(right.kind);
  return priorityOrder || comparePeriods(left.parameters, right.parameters);
}

/** The text counts the events of the most important kind, and describes and opens the earliest of them. */
function mergeEvents(events, remarks) {
  const [{ variant, parameters, ...firstEvent }] = events.toSorted(compareEvents);
  const mainEvents = events.filter((event) => event.kind === firstEvent.kind);
  const hasSharedVariant = mainEvents.every((event) => event.variant === variant);
  const hasOtherPeriods = events
    .filter((event) => event.kind !== firstEvent.kind)
    .some((event) => !mainEvents.some((mainEvent) => hasOverlap(mainEvent.parameters, event.parameters)));
  const remarkKeys = removeDuplicates(remarks.map((remark) => remark.key));

  return {
    ...firstEvent,
    parameters: {
      ...parameters,
      ...Object.assign({}, ...remarks.map((remark) => remark.parameters)),
      count: mainEvents.length,
      // i18next appends `context` to the key of the text.
      context: hasSharedVariant ? variant : null,
      remarks: hasOtherPeriods ? [...remarkKeys, 'moreChanges'] : remarkKeys,
    },
  };
}

/** Returns one notification for each user who has events. */
export function buildNotifications({ events, remarks }) {
  const remarksByUserId = groupByKey(remarks, (remark) => remark.userId);
  const eventsByUserId = groupByKey(events, (event) => event.userId);
  return [...eventsByUserId].map(([userId, userEvents]) => mergeEvents(userEvents, remarksByUserId.get(userId) ?? []));
}
