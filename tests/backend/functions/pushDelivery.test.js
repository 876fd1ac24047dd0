import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createVerifier } from '../../support/accounts.js';
import { createAlertScenario, listInbox, listPushPayloads, postShift } from '../../support/alerts.js';
import { backend, callFunction } from '../../support/backend.js';
import { createOrganisation, createPoster, createShift, createUser, updateRecord } from '../../support/factories.js';
import { addUserToOrganisation } from '../../support/organisations.js';

const FAULTY_SENDERS = {
  fails: () => Promise.reject(new Error('Endpoint unavailable')),
  hangs: () => new Promise(() => {}),
};

/** Returns the spy on `send`. The logger's warning about the failure is kept out of the test output. */
function mockSender(testContext, send) {
  testContext.mock.method(process.stderr, 'write', () => true);
  return testContext.mock.method(backend.push, 'send', send);
}

for (const [fault, send] of Object.entries(FAULTY_SENDERS)) {
  test(`a sender that ${fault} fails no action and loses no inbox row`, async (context) => {
    const sendSpy = mockSender(context, send);
    const poster = await createPoster({ pushToken: `ios:${fault}` });
    const shiftIds = [(await createShift(poster)).id];

    const result = await callFunction(await createUser(), 'respondToShifts', { shiftIds, availability: 'full' });

    assert.equal(sendSpy.mock.callCount(), 1);
    assert.deepEqual(result.shiftIds, shiftIds);
    assert.equal((await listInbox(poster)).length, 1);
  });
}

test('a sender that fails loses no alert', async (context) => {
  mockSender(context, FAULTY_SENDERS.fails);
  const { poster, locum } = await createAlertScenario();

  await postShift(poster);

  assert.equal((await listInbox(locum)).length, 1);
});

for (const [description, changes] of Object.entries({
  'with the category switched off': { 'settings.notifications.alerts': false },
  'without a token': { pushToken: null },
})) {
  test(`${description}, an alert reaches the inbox only`, async () => {
    const { poster, locum } = await createAlertScenario();
    await updateRecord(`users/${locum.id}`, changes);
    const initialSendCount = backend.push.sends.length;

    await postShift(poster);

    assert.equal((await listInbox(locum)).length, 1);
    assert.equal(backend.push.sends.length, initialSendCount);
  });
}

test('switching off another category keeps the pushes of alerts', async () => {
  const { poster, locum } = await createAlertScenario();
  await updateRecord(`users/${locum.id}`, { 'settings.notifications.chat': false });

  await postShift(poster);

  assert.equal(listPushPayloads(locum).length, 1);
});

test("a suspended coordinator gets no push with an applicant's name", async () => {
  const organisation = await createOrganisation();
  const userFields = { status: 'suspended', pushToken: 'ios:coordinator' };
  const { user } = await addUserToOrganisation(organisation, { role: 'coordinator' }, userFields);
  const application = { orgId: organisation.id, motivation: 'Graag avonden', documentIds: [] };

  await callFunction(await createUser(), 'applyToOrganisation', application);

  assert.deepEqual(listPushPayloads(user), []);
});

test('a user gets a push about their own suspension', async () => {
  const user = await createUser({ pushToken: 'ios:suspended' });

  await callFunction(await createVerifier(), 'reviewAccount', { userId: user.id, status: 'suspended' });

  assert.equal(listPushPayloads(user).length, 1);
});
