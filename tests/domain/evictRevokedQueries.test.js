import { QueryClient } from '@tanstack/react-query';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { evictRevokedQueries } from '../../hooks/evictRevokedQueries.js';
import { queryKeys } from '../../hooks/queryKeys.js';

const COORDINATOR = { orgId: 'north', status: 'accepted', role: 'coordinator' };
const QUERIES = {
  roster: [queryKeys.roster('north', 'all', '2027-02'), []],
  shift: [queryKeys.shift('abc'), { organisationId: 'north' }],
  documents: [queryKeys.membershipDocuments('north_user'), []],
  otherRoster: [queryKeys.roster('south', 'all', '2027-02'), []],
  ownInvoices: [queryKeys.ownInvoices(2027), [{ orgId: 'north' }]],
};

function listEvictedNames(memberships) {
  const queryClient = new QueryClient();
  Object.values(QUERIES).forEach(([queryKey, data]) => queryClient.setQueryData(queryKey, data));
  evictRevokedQueries(queryClient, [COORDINATOR], memberships);
  return Object.entries(QUERIES)
    .filter(([, [queryKey]]) => queryClient.getQueryData(queryKey) === undefined)
    .map(([name]) => name);
}

test('an unchanged membership evicts nothing', () => {
  assert.deepEqual(listEvictedNames([COORDINATOR]), []);
});

test('losing the coordinator role evicts only what coordinators read', () => {
  assert.deepEqual(listEvictedNames([{ ...COORDINATOR, role: 'member' }]), ['documents']);
});

test("leaving evicts that organisation's data, except the user's own invoices", () => {
  assert.deepEqual(listEvictedNames([{ ...COORDINATOR, status: 'left' }]), ['roster', 'shift', 'documents']);
});
