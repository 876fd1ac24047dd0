import { QueryClient, QueryObserver } from '@tanstack/react-query';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { refreshQueries } from '../../hooks/refreshQueries.js';

test('a change during the first fetch of a query is not lost', async () => {
  const queryClient = new QueryClient();
  const invoice = { status: 'issued' };
  const observer = new QueryObserver(queryClient, { queryKey: ['invoice'], queryFn: async () => invoice.status });
  const unsubscribe = observer.subscribe(() => {});
  invoice.status = 'paid';

  await refreshQueries(queryClient, { queryKey: ['invoice'] });

  unsubscribe();
  assert.equal(queryClient.getQueryData(['invoice']), 'paid');
});
