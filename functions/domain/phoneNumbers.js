const DUTCH_PREFIX = '+31';
// Includes the invisible direction marks and non-breaking hyphens of a number pasted from the phone's contacts.
const SEPARATOR_PATTERN = /[\s.()/\u2010-\u2015\u202a-\u202e-]/g;

/** A Dutch number has nine digits after its prefix; any other has 8 to 15 in all. */
export const PHONE_NUMBER_PATTERN = /^\+(31[1-9]\d{8}|(?!31)[1-9]\d{7,14})$/;

/** Returns `text` in E.164 form if it is a phone number. Without a country code, it is read as Dutch. */
export function normalisePhoneNumber(text) {
  return text
    .replace(/(\d)\s*\(0\)/, '$1')
    .replace(SEPARATOR_PATTERN, '')
    .replace(/^00/, '+')
    .replace(/^(\+31)?0/, DUTCH_PREFIX);
}

/** `06 12 34 56 78` for `+31612345678`. A foreign number stays as it is. */
export function formatPhoneNumber(phoneNumber) {
  const nationalNumber = phoneNumber.replace(DUTCH_PREFIX, '0');
  return nationalNumber.startsWith('06') ? nationalNumber.replace(/\d\d(?=\d)/g, '$& ') : nationalNumber;
}
