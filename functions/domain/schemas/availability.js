import { array, boolean, object, string } from 'yup';

import { DAY_PARTS } from '../availability.js';
import { MAX_SERIES_SIZE } from '../limits.js';
import { createIdListSchema, dateSchema, idSchema, makeOptional, radiusSchema } from './fields.js';

/** A null `status` clears the dates. */
export const availabilitySchema = object({
  dates: array(dateSchema).min(1, 'DATES_REQUIRED').required(),
  status: string().oneOf(['available', 'busy']).nullable(),
  dayParts: array(string().oneOf(DAY_PARTS)).when('status', {
    is: 'available',
    then: (schema) => schema.min(1, 'DAY_PARTS_REQUIRED'),
  }),
});

export const findabilitySchema = object({ isFindable: boolean().required(), travelRadiusKm: radiusSchema });

export const listAvailableLocumsSchema = object({
  shiftIds: createIdListSchema(MAX_SERIES_SIZE),
  cursor: makeOptional(idSchema),
});

export const inviteLocumToShiftsSchema = object({ shiftIds: createIdListSchema(MAX_SERIES_SIZE), userId: idSchema });
