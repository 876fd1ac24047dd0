import { object, string } from 'yup';

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../limits.js';
import { normalisePhoneNumber, PHONE_NUMBER_PATTERN } from '../phoneNumbers.js';
import { createOptionalTextSchema, makeOptional, placeSchema } from './fields.js';
import { redeemInviteSchema } from './registration.js';

export const introductionSchema = object({
  practiceName: createOptionalTextSchema(MAX_NAME_LENGTH),
  bio: createOptionalTextSchema(MAX_NOTE_LENGTH),
});

export const phoneSchema = object({
  phone: makeOptional(
    string()
      .transform((text) => text && normalisePhoneNumber(text))
      .matches(PHONE_NUMBER_PATTERN, 'PHONE_INVALID'),
  ),
});

export const homeLocationSchema = object({ place: placeSchema });

export const reauthenticationSchema = object({ currentPassword: string().required() });

export const changePasswordSchema = reauthenticationSchema.concat(redeemInviteSchema.pick(['password']));
