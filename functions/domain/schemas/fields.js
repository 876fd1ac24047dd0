// Field schemas for forms and callables alike. A validation message is an error reason, or an object with a
// `reason` and its parameters; the app translates it.
import { array, number, object, setLocale, string } from 'yup';

import { isValidDate } from '../dates.js';
import { MAX_EMAIL_LENGTH, MAX_ID_LENGTH, MAX_RADIUS_KM, MIN_RADIUS_KM } from '../limits.js';
import { findTimesError } from '../periods.js';
import { SHIFT_TYPES } from '../shifts.js';
import { removeInvisibleCharacters } from '../text.js';

setLocale({
  mixed: {
    default: 'VALUE_INVALID',
    defined: 'VALUE_REQUIRED',
    required: 'VALUE_REQUIRED',
    notNull: 'VALUE_REQUIRED',
    notType: 'VALUE_INVALID',
    oneOf: 'VALUE_INVALID',
  },
  string: {
    email: 'EMAIL_INVALID',
    matches: 'VALUE_INVALID',
    min: ({ min }) => ({ reason: 'TEXT_TOO_SHORT', min }),
    max: ({ max }) => ({ reason: 'TEXT_TOO_LONG', max }),
  },
  number: {
    integer: 'NUMBER_NOT_INTEGER',
    min: ({ min }) => ({ reason: 'NUMBER_TOO_SMALL', min }),
    max: ({ max }) => ({ reason: 'NUMBER_TOO_LARGE', max }),
  },
  array: {
    min: ({ min }) => ({ reason: 'LIST_TOO_SHORT', min }),
    max: ({ max }) => ({ reason: 'LIST_TOO_LONG', max }),
  },
});

/** Makes a string schema optional. A missing or blank value becomes null. */
export function makeOptional(stringSchema) {
  return stringSchema
    .transform((value) => (value === '' ? null : value))
    .notRequired()
    .default(null);
}

export function createTextSchema(maxLength) {
  return string().trim().max(maxLength).required();
}

export function createOptionalTextSchema(maxLength) {
  return makeOptional(createTextSchema(maxLength));
}

/** Excludes slashes, dots and the `__name__` form, which Firestore reads as paths or reserves. */
export const idSchema = string()
  .max(MAX_ID_LENGTH)
  .matches(/^[A-Za-z0-9][\w-]*$/)
  .required();

export function createIdListSchema(maxLength) {
  return array(idSchema)
    .min(1)
    .max(maxLength)
    .test('unique', 'VALUE_INVALID', (ids) => !ids || new Set(ids).size === ids.length)
    .required();
}

// Stricter than yup: the domain needs a dot, and in the local part a dot must be between other characters.
const EMAIL_PATTERN = /^[^.@]+(\.[^.@]+)*@.+\.[^.]{2,}$/;

export const emailSchema = createTextSchema(MAX_EMAIL_LENGTH)
  .transform((text) => text && removeInvisibleCharacters(text).trim())
  .lowercase()
  .email()
  .matches(EMAIL_PATTERN, { message: 'EMAIL_INVALID', excludeEmptyString: true });

export const dateSchema = string()
  .test('date', 'DATE_INVALID', (date) => !date || isValidDate(date))
  .required();

export const timeSchema = string()
  .matches(/^([01]\d|2[0-3]):[0-5]\d$/, 'TIME_INVALID')
  .required();

/** An `end` time that is checked against its sibling fields `type` and `start`. */
export const endTimeSchema = timeSchema.test('times', (end, { parent, createError }) => {
  const reason = findTimesError({ type: parent.type, start: parent.start, end });
  return reason === null || createError({ message: reason });
});

export const radiusSchema = number().integer().min(MIN_RADIUS_KM).max(MAX_RADIUS_KM).required();

export const shiftTypeSchema = string().oneOf(SHIFT_TYPES).required();

/** The value of a place field: null when empty, and without coordinates while its text names no place. */
export const placeSchema = object({ placeName: string(), postcode: string().nullable(), lat: number(), lon: number() })
  .test('resolved', 'PLACE_UNRESOLVED', (place) => !place || place.lat !== undefined)
  .default(null)
  .required();
