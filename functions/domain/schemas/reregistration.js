import { boolean, number, object, string } from 'yup';

import { MAX_NOTE_LENGTH } from '../limits.js';
import { createHoursSchema } from './amounts.js';
import { createOptionalTextSchema, idSchema, makeOptional } from './fields.js';

const MIN_YEAR = 2000;
const MAX_YEAR = 9999;
const HOURS_PER_LEAP_YEAR = 366 * 24;

const hoursSchema = createHoursSchema(HOURS_PER_LEAP_YEAR);

const draftAnswersSchema = object({
  standbyHours: makeOptional(hoursSchema),
  trainingHours: makeOptional(hoursSchema),
  hasPeerReview: boolean().nullable().default(null),
  remarks: createOptionalTextSchema(MAX_NOTE_LENGTH),
  isDeclared: boolean().default(false),
});

/** A draft may be incomplete, but what it holds is valid. */
export const reregDraftSchema = object({
  orgId: idSchema,
  year: number().integer().min(MIN_YEAR).max(MAX_YEAR).required(),
  hoursWorked: makeOptional(hoursSchema.integer()),
  answers: draftAnswersSchema,
});

export const submitReregFormSchema = reregDraftSchema.shape({
  hoursWorked: hoursSchema.integer(),
  answers: draftAnswersSchema.shape({
    hasPeerReview: boolean().required('ANSWER_REQUIRED'),
    isDeclared: boolean().isTrue('DECLARATION_REQUIRED').required('DECLARATION_REQUIRED'),
  }),
});

export const reregFormReferenceSchema = object({ formId: idSchema });

export const reviewReregFormSchema = reregFormReferenceSchema.shape({
  status: string().oneOf(['approved', 'returned']).required(),
  remark: createOptionalTextSchema(MAX_NOTE_LENGTH).when('status', {
    is: 'returned',
    then: (schema) => schema.required(),
  }),
});
