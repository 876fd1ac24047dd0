import { boolean, number, object, string } from 'yup';

import { MAX_EMAIL_LENGTH, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../limits.js';
import { removeSeparators } from '../text.js';
import { ACCOUNT_STATUSES, REGISTER_NUMBER_LENGTH } from '../users.js';
import { createOptionalTextSchema, createTextSchema, emailSchema, idSchema, makeOptional } from './fields.js';

const REGISTER_NUMBER_ERROR = { reason: 'REGISTER_NUMBER_INVALID', length: REGISTER_NUMBER_LENGTH };

export const personNameSchema = createTextSchema(MAX_NAME_LENGTH)
  .transform((name) => name && name.replace(/\s+/g, ' '))
  .matches(/\p{L}/u, { excludeEmptyString: true });

export const registerNumberSchema = string()
  .transform((text) => text && removeSeparators(text))
  .matches(/^\d*$/, { message: REGISTER_NUMBER_ERROR })
  .min(REGISTER_NUMBER_LENGTH, REGISTER_NUMBER_ERROR)
  .max(REGISTER_NUMBER_LENGTH, REGISTER_NUMBER_ERROR)
  .required();

export const listAccountsSchema = object({
  status: makeOptional(string().oneOf(ACCOUNT_STATUSES)),
  searchText: createOptionalTextSchema(MAX_EMAIL_LENGTH),
  cursor: makeOptional(idSchema),
});

export const getAccountReviewSchema = object({ userId: idSchema });

export const reviewAccountSchema = object({
  userId: idSchema,
  status: string().oneOf(['verified', 'rejected', 'suspended']).required(),
  reason: createOptionalTextSchema(MAX_NOTE_LENGTH).when('status', {
    is: 'rejected',
    then: (schema) => schema.required(),
  }),
  revision: number().integer().min(0).max(Number.MAX_SAFE_INTEGER).nullable().default(null),
});

/** Without a `registerNumber`, the stored one stays. */
export const correctAccountSchema = object({
  userId: idSchema,
  name: personNameSchema,
  registerNumber: makeOptional(registerNumberSchema),
});

export const correctGpAccountSchema = correctAccountSchema.shape({ registerNumber: registerNumberSchema });

export const createStaffSchema = object({
  name: personNameSchema,
  email: emailSchema,
  place: createTextSchema(MAX_NAME_LENGTH),
  isVerifier: boolean().default(false),
});
