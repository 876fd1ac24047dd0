import { array, object } from 'yup';

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_RATE_TEXT_LENGTH, MAX_SERIES_SIZE } from '../limits.js';
import { findDateError, hasEnded } from '../periods.js';
import {
  createOptionalTextSchema,
  createTextSchema,
  dateSchema,
  endTimeSchema,
  placeSchema,
  shiftTypeSchema,
  timeSchema,
} from './fields.js';

export const shiftLocationSchema = object({
  practiceName: createTextSchema(MAX_NAME_LENGTH),
  place: placeSchema,
  address: createOptionalTextSchema(MAX_NAME_LENGTH),
});

export const shiftTermsSchema = object({
  rateText: createOptionalTextSchema(MAX_RATE_TEXT_LENGTH),
  notes: createOptionalTextSchema(MAX_NOTE_LENGTH),
});

function findNewPeriodError(period, now) {
  return findDateError(period.date, now) ?? (hasEnded(period, now) ? 'SHIFT_ALREADY_ENDED' : null);
}

export function createNewShiftSchema(now) {
  return shiftLocationSchema.concat(shiftTermsSchema).shape({
    type: shiftTypeSchema,
    start: timeSchema,
    end: endTimeSchema,
    dates: array(dateSchema)
      .min(1, 'DATES_REQUIRED')
      .max(MAX_SERIES_SIZE, ({ max }) => ({ reason: 'TOO_MANY_DATES', max }))
      .test('range', (dates, { parent: { start, end }, createError }) => {
        const reason = dates.map((date) => findNewPeriodError({ date, start, end }, now)).find(Boolean);
        return !reason || createError({ message: reason });
      }),
  });
}
