import { dehydrate, hydrate, QueryClient } from '@tanstack/react-query';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { serialiseCache } from '../../lib/services/serialiseCache.js';

function createRecords(recordCount) {
  return Array.from({ length: recordCount }, (_, index) => ({ id: `record-${index}`, notes: 'é'.repeat(400) }));
}

function createPages(pageCount) {
  const pageParams = Array.from({ length: pageCount }, (_, index) => index);
  return { pageParams, pages: pageParams.map((index) => ({ items: createRecords(30), nextCursor: index + 1 })) };
}

/** Each of `entries` is `[queryKey, data]`, oldest first. */
function serialiseEntries(entries) {
  const queryClient = new QueryClient();
  entries.forEach(([queryKey, data], index) => queryClient.setQueryData(queryKey, data, { updatedAt: index + 1 }));
  return serialiseCache({ timestamp: 1, buster: '1:user', clientState: dehydrate(queryClient) });
}

function restoreData(json, queryKey) {
  const queryClient = new QueryClient();
  hydrate(queryClient, JSON.parse(json).clientState);
  return queryClient.getQueryData(queryKey);
}

const OVERSIZED_CACHE = serialiseEntries([
  [['account'], { name: 'Sanne' }],
  [['ownInvoices'], createRecords(120)],
  [['postedShifts'], createRecords(600)],
  ...Array.from({ length: 12 }, (_, month) => [['roster', month], createRecords(4000)]),
  ...Array.from({ length: 30 }, (_, index) => [['search', index], createPages(20)]),
]);

test('a cache with far more than ten times the usual data stays under 1.5 MB', () => {
  assert.ok(Buffer.byteLength(OVERSIZED_CACHE) < 1_500_000);
});

for (const queryKey of [['account'], ['ownInvoices'], ['postedShifts'], ['roster', 11], ['search', 29]]) {
  test(`an oversized cache keeps the newest ${queryKey[0]} query`, () => {
    assert.notEqual(restoreData(OVERSIZED_CACHE, queryKey), undefined);
  });
}

test('a list of the usual size is restored whole', () => {
  const shifts = createRecords(120);

  assert.deepEqual(restoreData(serialiseEntries([[['postedShifts'], shifts]]), ['postedShifts']), shifts);
});

test('a long paged query is restored with its first pages and their cursors', () => {
  assert.deepEqual(restoreData(serialiseEntries([[['search'], createPages(20)]]), ['search']), createPages(4));
});
