// Firestore has no text search, so each `users` document stores the terms that find it.
import { removeDuplicates } from './arrays.js';
import { normaliseSearchText } from './text.js';

const MIN_TERM_LENGTH = 2;
const MAX_TERM_LENGTH = 30;

export function getSearchTerm(text) {
  return normaliseSearchText(text).slice(0, MAX_TERM_LENGTH);
}

export function isSearchableText(text) {
  return getSearchTerm(text).length >= MIN_TERM_LENGTH;
}

function listPrefixes(term) {
  return Array.from(term, (_, index) => term.slice(0, index + 1));
}

/** `Marieke de Vries`, `de Vries`, `Vries` and `Marieke Vries` */
function listNameVariants(name) {
  const words = name.split(/[\s-]+/);
  const tails = words.map((_, index) => words.slice(index).join(' '));
  return words.length > 2 ? [...tails, `${words[0]} ${words.at(-1)}`] : tails;
}

/** A name is found from the start of any word. An e-mail address or register number is found in full only. */
export function buildSearchTerms({ name, email, registerNumber }) {
  const nameTerms = listNameVariants(name).map(getSearchTerm).flatMap(listPrefixes);
  const exactTerms = [email, registerNumber].filter(Boolean).map(getSearchTerm);
  return removeDuplicates([...nameTerms, ...exactTerms]).filter((term) => term.length >= MIN_TERM_LENGTH);
}
