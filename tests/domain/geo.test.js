import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getCoveringCells, getDistanceKm, getGeohashes } from '../../functions/domain/geo.js';
import { findPlaceByPostcode } from '../../functions/domain/places.js';

for (const [from, to, expectedKm] of [
  ['3511', '3701', '8.65'],
  ['3511', '1011', '34.61'],
  ['9711', '6211', '269.95'],
]) {
  test(`postcodes ${from} and ${to} are ${expectedKm} km apart`, () => {
    assert.equal(getDistanceKm(findPlaceByPostcode(from), findPlaceByPostcode(to)).toFixed(2), expectedKm);
  });
}

test('the covering cells contain every point on the edge of the circle', () => {
  const centres = fc.record({
    lat: fc.integer({ min: 50_700, max: 53_600 }).map((value) => value / 1000),
    lon: fc.integer({ min: 3300, max: 7300 }).map((value) => value / 1000),
  });
  const property = fc.property(
    centres,
    fc.integer({ min: 5, max: 100 }),
    fc.nat(628),
    (centre, radiusKm, centiradians) => {
      const radiusDegrees = radiusKm / 111.2;
      const point = {
        lat: centre.lat + radiusDegrees * Math.cos(centiradians / 100),
        lon: centre.lon + (radiusDegrees * Math.sin(centiradians / 100)) / Math.cos((centre.lat * Math.PI) / 180),
      };
      const cells = getCoveringCells(centre, radiusKm);
      assert.ok(getGeohashes(point).some((geohash) => cells.includes(geohash)));
    },
  );
  fc.assert(property, { seed: 2027, numRuns: 3000 });
});
