import { i18n } from '../i18n/index.js';

export function capitaliseText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the truthy parts: `Zeist · 8 km`. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** `Sanne, Joost en Lotte` */
export function formatList(items) {
  return items.length < 2
    ? items.join('')
    : i18n.t('format.list', { head: items.slice(0, -1).join(', '), last: items.at(-1) });
}

/** A name that starts with initials or a title, as in `M.J. de Vries`, is returned whole. */
export function getFirstName(name) {
  const [firstWord] = name.split(/\s+/);
  return firstWord.includes('.') ? name : firstWord;
}

export function getInitials(name) {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}
