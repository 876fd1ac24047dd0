import * as fc from 'fast-check';
import { test } from 'node:test';

import { getBoundingBox, getDistanceKm, getGeohashes } from '../../functions/domain/geo.js';
import { MAX_RADIUS_KM } from '../../functions/domain/limits.js';
import { listSearchFilters, SEARCH_ORDER_FIELDS } from '../../lib/api/search.js';

const POINTS_IN_COUNTRY = fc
  .tuple(fc.nat(2900), fc.nat(4000))
  .map(([latOffset, lonOffset]) => ({ lat: 50.7 + latOffset / 1000, lon: 3.3 + lonOffset / 1000 }));

/** Asserts `predicate(centre, radiusKm, point)` for points that lie exactly on the circle. */
function assertOnCircles(predicate) {
  const property = fc.property(POINTS_IN_COUNTRY, POINTS_IN_COUNTRY, (centre, point) => {
    const radiusKm = getDistanceKm(centre, point);
    fc.pre(radiusKm <= MAX_RADIUS_KM);
    return predicate(centre, radiusKm, point);
  });
  fc.assert(property, { seed: 2027, numRuns: 2000 });
}

function describeQuery(centre, radiusKm) {
  const filters = listSearchFilters({ ...centre, radiusKm, dateFrom: '2027-07-05', dateTo: '2027-08-05' }, null);
  const [, , cells] = filters.find(([field]) => field === 'geohashes');
  return { cells, filterCount: filters.length };
}

test('the bounding box contains the whole circle', () => {
  assertOnCircles((centre, radiusKm, { lat, lon }) => {
    const { minLat, minLon, maxLat, maxLon } = getBoundingBox(centre, radiusKm);
    return lat >= minLat && lat <= maxLat && lon >= minLon && lon <= maxLon;
  });
});

test('the cells of a search query cover a circle of any allowed radius', () => {
  assertOnCircles((centre, radiusKm, point) => {
    const { cells } = describeQuery(centre, radiusKm);
    return getGeohashes(point).some((geohash) => cells.includes(geohash));
  });
});

test('a search query has at most 100 filters and sort orders in disjunctive normal form', () => {
  const sortOrderCount = [...SEARCH_ORDER_FIELDS, '__name__'].length;
  assertOnCircles((centre, radiusKm) => {
    const { cells, filterCount } = describeQuery(centre, radiusKm);
    return cells.length * filterCount + sortOrderCount <= 100;
  });
});
