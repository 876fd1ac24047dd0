import assert from 'node:assert/strict';
import { test } from 'node:test';

import { resolvePlace, suggestPlaces } from '../../functions/domain/places.js';

for (const text of ['3511ab', ' 3511 AB ', '3511', 'NL-3511 AB', '3511\u00a0AB Utrecht']) {
  test(`"${text}" resolves to postcode 3511`, () => {
    assert.equal(resolvePlace(text).postcode, '3511');
  });
}

for (const [text, expectedName] of [
  ['Den Haag', "'s-Gravenhage"],
  ['den bosch', "'s-Hertogenbosch"],
  ['s hertogenbosch', "'s-Hertogenbosch"],
  ['’s-Hertogenbosch', "'s-Hertogenbosch"],
]) {
  test(`"${text}" resolves to ${expectedName}`, () => {
    assert.equal(resolvePlace(text).placeName, expectedName);
  });
}

for (const text of ['1234', '35111', 'Laren', '']) {
  test(`"${text}" does not resolve to one place`, () => {
    assert.equal(resolvePlace(text), null);
  });
}

for (const [placeName, expectedCount] of [
  ['Laren', 2],
  ['Bergen', 2],
  ['Rijswijk', 3],
  ['Elst', 2],
]) {
  test(`${placeName} is suggested without a suffix in ${expectedCount} regions`, () => {
    const namesakes = suggestPlaces(placeName).filter((place) => place.placeName === placeName);
    assert.equal(new Set(namesakes.map((place) => place.region)).size, expectedCount);
  });
}

for (const [text, expectedName] of [
  ['Alphen a/d Rijn', 'Alphen aan den Rijn'],
  ['St. Oedenrode', 'Sint-Oedenrode'],
  ['Sint Willebrord', 'St. Willebrord'],
]) {
  test(`"${text}" suggests ${expectedName}`, () => {
    assert.equal(suggestPlaces(text)[0].placeName, expectedName);
  });
}

for (const [text, expectedRegion] of [
  ['Bergen (NH)', 'Noord-Holland'],
  ['Elst Ut', 'Rhenen, Utrecht'],
  ['Laren, Gelderland', 'Lochem, Gelderland'],
]) {
  test(`"${text}" suggests only the place in ${expectedRegion}`, () => {
    assert.deepEqual(
      suggestPlaces(text).map((place) => place.region),
      [expectedRegion],
    );
  });
}

test('the largest place with a prefix is suggested first', () => {
  assert.equal(suggestPlaces('am')[0].placeName, 'Amsterdam');
});
