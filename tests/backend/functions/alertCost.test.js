import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  createAlertScenario,
  createNeighbour,
  createSavedFilter,
  deliverShiftCreated,
  listFutureDates,
  markDatesBusy,
} from '../../support/alerts.js';
import { countOperations } from '../../support/countOperations.js';
import { createPoster, createSeries, getPointNearHome } from '../../support/factories.js';

const RECIPIENT_COUNT = 10;

async function measureTriggers(poster, dates) {
  const shifts = await createSeries(poster, dates);
  const { readCount, writeCount } = await countOperations(() => Promise.all(shifts.map(deliverShiftCreated)));
  // The test reads each shift to build its event, which production receives for free.
  return { readCount: readCount - shifts.length, writeCount };
}

test('a 60-date series costs at most 1.2 times one shift plus 60 reads, busy dates included', async () => {
  const poster = await createPoster();
  const dates = listFutureDates(60);
  const locums = await Promise.all(Array.from({ length: RECIPIENT_COUNT }, () => createNeighbour(poster)));
  await Promise.all(locums.flatMap((locum) => [createSavedFilter(locum), markDatesBusy(locum, dates.slice(25, 35))]));

  const singleCost = await measureTriggers(poster, dates.slice(0, 1));
  const seriesCost = await measureTriggers(poster, dates);

  assert.equal(singleCost.writeCount, 2 * RECIPIENT_COUNT);
  assert.equal(seriesCost.writeCount, singleCost.writeCount);
  assert.ok(seriesCost.readCount <= 1.2 * singleCost.readCount + 60);
});

test('filters elsewhere in the country are not read', async () => {
  const { poster, locum } = await createAlertScenario();
  const expectedCost = await measureTriggers(poster, listFutureDates(1));
  const place = { placeName: 'Groningen', ...getPointNearHome(poster, 150) };
  await Promise.all([1, 2, 3].map((index) => createSavedFilter(locum, { index, place, radiusKm: 15 })));

  assert.deepEqual(await measureTriggers(poster, listFutureDates(1)), expectedCost);
});
