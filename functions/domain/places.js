// Offline look-up of Dutch places. Each row of postcodes.json is `place;municipality;province`, followed by
// one `postcode lat lon` item per four-digit postcode. Source: BAG (Kadaster), compiled by BAGdata.nl, CC0 1.0.
import { groupByKey } from './arrays.js';
import placeRows from './data/postcodes.json' with { type: 'json' };
import { normaliseSearchText } from './text.js';

const MAX_SUGGESTION_COUNT = 6;
const POSTCODE_PATTERN = /^(?:nl)?(\d{4})(?!\d)/;
const PLACE_ALIASES = { "'s-Gravenhage": ['Den Haag', 'The Hague'], "'s-Hertogenbosch": ['Den Bosch'] };
// The other provinces are abbreviated to the start of their name.
const PROVINCE_ABBREVIATIONS = {
  Gelderland: 'Gld',
  Limburg: 'Lb',
  'Noord-Brabant': 'NB',
  'Noord-Holland': 'NH',
  Zeeland: 'Zld',
  'Zuid-Holland': 'ZH',
};

let cachedPlaces;

function parsePlaceRow(row) {
  const [placeName, municipality, province, ...postcodeItems] = row.split(';');
  const searchNames = [placeName, ...(PLACE_ALIASES[placeName] ?? [])].map(normaliseSearchText);
  const points = postcodeItems.map((item) => {
    const [postcode, lat, lon] = item.split(' ');
    return { postcode, lat: Number(lat), lon: Number(lon) };
  });
  const region = municipality === placeName ? province : `${municipality}, ${province}`;
  return { placeName, province, region, searchNames, points };
}

/** Parses the table on first use, which keeps it out of start-up. Places with more postcodes come first. */
function getPlaces() {
  cachedPlaces ??= placeRows.map(parsePlaceRow).sort((left, right) => right.points.length - left.points.length);
  return cachedPlaces;
}

function getMeanCoordinate(points, axis) {
  return Number((points.reduce((total, point) => total + point[axis], 0) / points.length).toFixed(4));
}

function getPlaceCentre({ placeName, region, points }) {
  const centre = { lat: getMeanCoordinate(points, 'lat'), lon: getMeanCoordinate(points, 'lon') };
  return { placeName, region, postcode: null, ...centre };
}

/** `Alphen a/d Rijn`, `St. Oedenrode`, `Sint Willebrord`, `Laren, Gelderland` and `Bergen (NH)` */
function listAlternativeNames({ placeName, province }) {
  return [
    placeName.replace(/ aan den? /, ' a/d ').replace(/^Sint\b/, 'St'),
    placeName.replace(/^St\./, 'Sint'),
    placeName + province,
    placeName + (PROVINCE_ABBREVIATIONS[province] ?? ''),
  ];
}

function matchesAlternativeName(place, searchText) {
  // Every alternative keeps the first letter, and that check is much cheaper than normalising them all.
  return (
    place.searchNames[0][0] === searchText[0] &&
    listAlternativeNames(place).some((name) => normaliseSearchText(name).startsWith(searchText))
  );
}

function getMatchKind(place, searchText) {
  const { searchNames } = place;
  if (searchNames.includes(searchText)) {
    return 'exact';
  }
  if (searchNames.some((name) => name.startsWith(searchText))) {
    return 'prefix';
  }
  if (searchNames.some((name) => name.includes(searchText))) {
    return 'substring';
  }
  return matchesAlternativeName(place, searchText) ? 'alternative' : 'none';
}

export function startsWithPostcode(text) {
  return POSTCODE_PATTERN.test(normaliseSearchText(text));
}

/** Returns `{ placeName, region, postcode, lat, lon }` for text such as `3511 ab`, or null. */
export function findPlaceByPostcode(text) {
  const postcode = normaliseSearchText(text).match(POSTCODE_PATTERN)?.[1];
  for (const { placeName, region, points } of getPlaces()) {
    const point = points.find((candidate) => candidate.postcode === postcode);
    if (point) {
      return { placeName, region, ...point };
    }
  }
  return null;
}

/** Returns the places for a postcode or part of a place name, best match first. */
export function suggestPlaces(text) {
  const searchText = normaliseSearchText(text);
  if (startsWithPostcode(text)) {
    return [findPlaceByPostcode(text)].filter(Boolean);
  }
  if (searchText.length < 2) {
    return [];
  }
  const placesByMatchKind = groupByKey(getPlaces(), (place) => getMatchKind(place, searchText));
  return ['exact', 'prefix', 'substring', 'alternative']
    .flatMap((matchKind) => placesByMatchKind.get(matchKind) ?? [])
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(getPlaceCentre);
}

/** Returns the place that `text` identifies without ambiguity, or null. */
export function resolvePlace(text) {
  if (startsWithPostcode(text)) {
    return findPlaceByPostcode(text);
  }
  const searchText = normaliseSearchText(text);
  const exactMatches = getPlaces().filter((place) => place.searchNames.includes(searchText));
  return exactMatches.length === 1 ? getPlaceCentre(exactMatches[0]) : null;
}
