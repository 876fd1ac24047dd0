import { array, boolean, object } from 'yup';

import { countDaysBetween } from '../dates.js';
import { MAX_SERIES_SIZE } from '../limits.js';
import { dateSchema } from './fields.js';
import { rosterEntrySchema } from './roster.js';

/** The longest quarter of a year. */
const MAX_COPY_DAY_COUNT = 92;

export const newEntriesFormSchema = rosterEntrySchema.pick(['type', 'start', 'end']).shape({
  posts: array(rosterEntrySchema.fields.post).min(1, 'ENTRY_POSTS_REQUIRED'),
  dates: array(dateSchema).min(1, 'DATES_REQUIRED').max(MAX_SERIES_SIZE),
});

export const weekCopyFormSchema = object({
  keepsMembers: boolean().required(),
  dateFrom: dateSchema,
  dateTo: dateSchema
    .test('order', 'DATE_RANGE_REVERSED', (dateTo, { parent }) => dateTo >= parent.dateFrom)
    .test(
      'length',
      { reason: 'COPY_PERIOD_TOO_LONG', max: MAX_COPY_DAY_COUNT },
      (dateTo, { parent }) => countDaysBetween(parent.dateFrom, dateTo) < MAX_COPY_DAY_COUNT,
    ),
});
