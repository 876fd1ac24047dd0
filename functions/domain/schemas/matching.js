import { boolean, object, string } from 'yup';

import { MAX_NOTE_LENGTH, MAX_SERIES_SIZE } from '../limits.js';
import { createIdListSchema, createOptionalTextSchema, idSchema, makeOptional, timeSchema } from './fields.js';

const windowTimeSchema = makeOptional(timeSchema).when('availability', {
  is: 'partial',
  then: (schema) => schema.required(),
});

export const respondToShiftsSchema = object({
  shiftIds: createIdListSchema(MAX_SERIES_SIZE).min(1, 'DATES_REQUIRED'),
  availability: string().oneOf(['full', 'partial']).required(),
  availFrom: windowTimeSchema,
  availTo: windowTimeSchema,
  message: createOptionalTextSchema(MAX_NOTE_LENGTH),
});

export const matchResponseSchema = object({ responseId: idSchema, repostRemainder: boolean().default(true) });
