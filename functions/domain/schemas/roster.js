import { array, object } from 'yup';

import { removeDuplicates } from '../arrays.js';
import { MAX_NAME_LENGTH } from '../limits.js';
import {
  createIdListSchema,
  createTextSchema,
  dateSchema,
  endTimeSchema,
  idSchema,
  makeOptional,
  shiftTypeSchema,
  timeSchema,
} from './fields.js';
import { MAX_BULK_SIZE } from './matching.js';
import { shiftTermsSchema } from './newShift.js';

export const rosterEntrySchema = object({
  id: idSchema,
  post: createTextSchema(MAX_NAME_LENGTH),
  type: shiftTypeSchema,
  date: dateSchema,
  start: timeSchema,
  end: endTimeSchema,
  userId: makeOptional(idSchema),
});

function hasUniqueIds(entries) {
  return removeDuplicates(entries.map((entry) => entry?.id)).length === entries.length;
}

export const saveRosterEntriesSchema = object({
  orgId: idSchema,
  entries: array(rosterEntrySchema).min(1).max(MAX_BULK_SIZE).required().test('unique', 'VALUE_INVALID', hasUniqueIds),
});

export const rosterEntryIdsSchema = object({ orgId: idSchema, entryIds: createIdListSchema(MAX_BULK_SIZE) });

export const offerRosterEntriesSchema = rosterEntryIdsSchema.concat(shiftTermsSchema);

export const checkRosterConflictsSchema = rosterEntryIdsSchema.shape({ userId: idSchema });
