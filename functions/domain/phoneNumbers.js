import { removeSeparators } from './text.js';

const DUTCH_PREFIX = '+31';

/** A Dutch number has nine digits after its prefix; any other has 8 to 15 in all. */
export const PHONE_NUMBER_PATTERN = /^\+(31[1-9]\d{8}|(?!31)[1-9]\d{7,14})$/;

/** Returns `text` in E.164 form if it is a phone number. Without a country code, it is read as Dutch. */
export function normalisePhoneNumber(text) {
  return removeSeparators(text)
    .replace(/(\d)\(0\)/, '$1')
    .replace(/[()/]/g, '')
    .replace(/^00/, '+')
    .replace(/^(\+31)?0/, DUTCH_PREFIX);
}

/** `06 12 34 56 78` for `+31612345678`. A foreign number stays as it is. */
export function formatPhoneNumber(phoneNumber) {
  const nationalNumber = phoneNumber.replace(DUTCH_PREFIX, '0');
  return nationalNumber.startsWith('06') ? nationalNumber.replace(/\d\d(?=\d)/g, '$& ') : nationalNumber;
}
