import { array, number, object } from 'yup';

import { MAX_NAME_LENGTH, MAX_RADIUS_KM, MIN_RADIUS_KM } from '../limits.js';
import { createOptionalTextSchema, dateSchema, makeOptional, placeSchema, shiftTypeSchema } from './fields.js';

/** A null `place` stands for the user's home location. */
export const searchFilterSchema = object({
  nameText: createOptionalTextSchema(MAX_NAME_LENGTH),
  place: placeSchema.nullable(),
  radiusKm: number().integer().min(MIN_RADIUS_KM).max(MAX_RADIUS_KM).required(),
  dateFrom: makeOptional(dateSchema),
  dateTo: makeOptional(dateSchema).test(
    'range',
    'DATE_RANGE_REVERSED',
    (dateTo, { parent }) => !dateTo || !parent.dateFrom || dateTo >= parent.dateFrom,
  ),
  types: array(shiftTypeSchema).required(),
});
