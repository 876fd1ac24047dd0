import { boolean, object, string } from 'yup';

import { MAX_NOTE_LENGTH, MAX_RATE_TEXT_LENGTH, MAX_SERIES_SIZE } from '../limits.js';
import {
  createIdListSchema,
  createOptionalTextSchema,
  idSchema,
  makeOptional,
  shiftTypeSchema,
  timeSchema,
} from './fields.js';

/** The most shifts, responses or roster entries that one call changes. A month's roster has about 400. */
export const MAX_BULK_SIZE = 500;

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

const repostRemainderSchema = boolean().default(true);

export const shiftIdSchema = object({ shiftId: idSchema });

export const shiftIdsSchema = object({ shiftIds: createIdListSchema(MAX_BULK_SIZE) });

export const matchResponseSchema = object({ responseId: idSchema, repostRemainder: repostRemainderSchema });

export const matchResponsesSchema = object({
  responseIds: createIdListSchema(MAX_BULK_SIZE),
  repostRemainder: repostRemainderSchema,
});

export const undoMatchSchema = shiftIdSchema.shape({ reason: createOptionalTextSchema(MAX_NOTE_LENGTH) });

/** An omitted field keeps its value. A null or blank `rateText` or `notes` clears it. */
const shiftChangesSchema = object({
  type: shiftTypeSchema.optional(),
  start: timeSchema.optional(),
  end: timeSchema.optional(),
  rateText: createOptionalTextSchema(MAX_RATE_TEXT_LENGTH).default(undefined),
  notes: createOptionalTextSchema(MAX_NOTE_LENGTH).default(undefined),
}).test('nonEmpty', 'CHANGES_REQUIRED', (changes) => Object.values(changes).some((value) => value !== undefined));

export const updateShiftsSchema = shiftIdsSchema.shape({ changes: shiftChangesSchema });
