import { object, string } from 'yup';

import { findPlaceByPostcode } from '../places.js';
import { removeSeparators } from '../text.js';
import { GP_ROLES, LANGUAGES } from '../users.js';
import { personNameSchema, registerNumberSchema } from './accounts.js';
import { fileSchema } from './documents.js';
import { createTextSchema, emailSchema } from './fields.js';
import { inviteCodeSchema } from './invites.js';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_ADDRESS_PART_LENGTH = 12;
const POSTCODE_PATTERN = /^(\d{4})([A-Z]{2})?$/;

function findPostcodeError(postcode) {
  if (!POSTCODE_PATTERN.test(removeSeparators(postcode))) {
    return 'PRACTICE_POSTCODE_INVALID';
  }
  return findPlaceByPostcode(postcode) ? null : 'PRACTICE_POSTCODE_UNKNOWN';
}

const postcodeSchema = createTextSchema(MAX_ADDRESS_PART_LENGTH)
  .uppercase()
  .transform((text) => text && removeSeparators(text).replace(POSTCODE_PATTERN, '$1 $2').trim())
  .test('postcode', (postcode, { createError }) => {
    const reason = postcode && findPostcodeError(postcode);
    return !reason || createError({ message: reason });
  });

export const redeemInviteSchema = inviteCodeSchema.shape({
  name: personNameSchema,
  email: emailSchema,
  password: string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH).required(),
  role: string().oneOf(GP_ROLES).required('GP_ROLE_REQUIRED'),
  registerNumber: registerNumberSchema,
  postcode: postcodeSchema,
  houseNumber: createTextSchema(MAX_ADDRESS_PART_LENGTH).matches(/^\d/, 'HOUSE_NUMBER_INVALID'),
  proof: fileSchema.required('PROOF_REQUIRED'),
  locale: string().oneOf(LANGUAGES).default('nl'),
});

/** Without a `proof`, the stored one is reviewed again. */
export const resubmitAccountSchema = object({
  name: personNameSchema,
  registerNumber: registerNumberSchema,
  proof: fileSchema.notRequired().default(null),
});
