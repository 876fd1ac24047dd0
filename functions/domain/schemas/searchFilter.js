import { array, boolean, object } from 'yup';

import { MAX_NAME_LENGTH } from '../limits.js';
import {
  createOptionalTextSchema,
  dateSchema,
  makeOptional,
  placeSchema,
  radiusSchema,
  shiftTypeSchema,
} from './fields.js';

/** A null `place` stands for the user's home location. */
export const searchFilterSchema = object({
  nameText: createOptionalTextSchema(MAX_NAME_LENGTH),
  place: placeSchema.nullable(),
  radiusKm: radiusSchema,
  dateFrom: makeOptional(dateSchema),
  dateTo: makeOptional(dateSchema).test(
    'range',
    'DATE_RANGE_REVERSED',
    (dateTo, { parent }) => !dateTo || !parent.dateFrom || dateTo >= parent.dateFrom,
  ),
  types: array(shiftTypeSchema).required(),
});

export const savedFilterSchema = searchFilterSchema.shape({ notify: boolean().required() });
