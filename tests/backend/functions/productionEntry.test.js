import assert from 'node:assert/strict';
import { test } from 'node:test';

import { backend } from '../../support/backend.js';

test('the production entry exports every function', async () => {
  const productionExports = await import('../../../functions/index.js');

  assert.deepEqual(Object.keys(productionExports).sort(), Object.keys(backend.functions).sort());
});
