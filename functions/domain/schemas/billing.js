import { isValidIBAN } from 'ibantools';
import { object, string } from 'yup';

import { MAX_NAME_LENGTH } from '../limits.js';
import { removeSeparators } from '../text.js';
import { createOptionalTextSchema, makeOptional } from './fields.js';

const MAX_CODE_LENGTH = 34;

/** A code that people type in groups: separators are dropped and letters are capitalised. */
const groupedCodeSchema = string()
  .transform((text) => text && removeSeparators(text).toUpperCase())
  .max(MAX_CODE_LENGTH)
  .required();

export const ibanSchema = groupedCodeSchema
  .transform((text) => text && text.replace(/^IBAN:?/, ''))
  .test('iban', 'IBAN_INVALID', (iban) => !iban || isValidIBAN(iban));

export const kvkNumberSchema = groupedCodeSchema.matches(/^\d{8}$/, {
  message: 'KVK_NUMBER_INVALID',
  excludeEmptyString: true,
});

/** `3511ab` becomes `3511 AB`. */
export const addressPostcodeSchema = groupedCodeSchema
  .transform((text) => text?.replace(/^(\d{4})(?=[A-Z])/, '$1 ') ?? text)
  .matches(/^[1-9]\d{3} [A-Z]{2}$/, { message: 'ADDRESS_POSTCODE_INVALID', excludeEmptyString: true });

/** Every field is optional, so that details can be saved as they become known, and cleared again. */
export const billingSchema = object({
  businessName: createOptionalTextSchema(MAX_NAME_LENGTH),
  address: createOptionalTextSchema(MAX_NAME_LENGTH),
  postcode: makeOptional(addressPostcodeSchema),
  place: createOptionalTextSchema(MAX_NAME_LENGTH),
  kvkNumber: makeOptional(kvkNumberSchema),
  iban: makeOptional(ibanSchema),
});
