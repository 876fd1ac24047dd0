import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runAction } from '../../../functions/src/infrastructure/runAction.js';
import { backend } from '../../support/backend.js';
import { createUser, findRecords } from '../../support/factories.js';

async function createContext(fields) {
  return {
    firestore: backend.firestore,
    pushSender: backend.push,
    now: Date.now(),
    user: await createUser(),
    ...fields,
  };
}

test('a repeated requestId returns the first result without running again', async () => {
  const context = await createContext({ requestId: 'request' });
  await runAction(context, () => 'first');

  assert.equal(await runAction(context, () => 'second'), 'first');
});

test("a requestId never returns another user's result", async () => {
  await runAction(await createContext({ requestId: 'request' }), () => 'first');

  assert.equal(await runAction(await createContext({ requestId: 'request' }), () => 'second'), 'second');
});

test('an action that throws stores no notification', async () => {
  const context = await createContext();
  const action = runAction(context, ({ addNotification }) => {
    addNotification({ userId: context.user.id, kind: 'response_received', path: 'my-shifts' });
    throw new Error('Action failed');
  });

  await assert.rejects(action, /Action failed/);
  assert.deepEqual(await findRecords('notifications', { userId: context.user.id }), []);
});
