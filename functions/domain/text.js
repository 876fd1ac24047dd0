// Letters that Unicode decomposition leaves unchanged.
const ASCII_EQUIVALENTS = { ı: 'i', ø: 'o', ł: 'l', đ: 'd', ß: 'ss', æ: 'ae', œ: 'oe' };

/** Drops case, diacritics, white space and punctuation, so that `s hertogenbosch` equals `'s-Hertogenbosch`. */
export function normaliseSearchText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[ıøłđßæœ]/g, (letter) => ASCII_EQUIVALENTS[letter])
    .replace(/[^a-z0-9\u0370-\u1fff\u3040-\ud7ff]/g, '');
}

/** True when `searchText` is empty or occurs in one of `texts`. */
export function matchesSearchText(texts, searchText) {
  const normalisedSearchText = normaliseSearchText(searchText ?? '');
  return (
    normalisedSearchText === '' || texts.some((text) => normaliseSearchText(text ?? '').includes(normalisedSearchText))
  );
}

/** Drops the soft hyphens, zero-width characters and direction marks that pasted text can contain. */
export function removeInvisibleCharacters(text) {
  return text.replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '');
}

/** Drops the white space, dots and dashes with which people group a number or a code. */
export function removeSeparators(text) {
  return removeInvisibleCharacters(text).replace(/[\s.\u2010-\u2015-]/g, '');
}
