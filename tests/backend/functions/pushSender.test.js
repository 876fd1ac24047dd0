import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';

import { createPushSender } from '../../../functions/src/infrastructure/pushSender.js';

const PAYLOAD = { title: 'André heeft gereageerd', body: 'Op je dienst.', data: { path: 'shifts/a' } };

/** Starts a loopback server for one test. It records each request, and leaves the answer to `sendResponse`. */
async function startEndpoint(context, sendResponse = (response) => response.end()) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ method: request.method, authorization: request.headers.authorization, body: await json(request) });
    sendResponse(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  context.after(() => server.close().closeAllConnections());
  return { requests, endpointUrl: `http://127.0.0.1:${server.address().port}/push` };
}

test('the sender posts the token and the payload as JSON', async (context) => {
  const { requests, endpointUrl } = await startEndpoint(context);

  await createPushSender({ endpointUrl }).send('ios:token', PAYLOAD);

  assert.deepEqual(requests, [
    { method: 'POST', authorization: undefined, body: { token: 'ios:token', payload: PAYLOAD } },
  ]);
});

test('a secret is sent as the bearer token', async (context) => {
  const { requests, endpointUrl } = await startEndpoint(context);

  await createPushSender({ endpointUrl, secret: 'example' }).send('ios:token', PAYLOAD);

  assert.equal(requests[0].authorization, 'Bearer example');
});

test('an error status rejects', async (context) => {
  const { endpointUrl } = await startEndpoint(context, (response) => response.writeHead(503).end());

  await assert.rejects(createPushSender({ endpointUrl }).send('ios:token', PAYLOAD), /status=503/);
});

test('an endpoint that never answers rejects after the timeout', async (context) => {
  const { endpointUrl } = await startEndpoint(context, () => {});

  const sending = createPushSender({ endpointUrl, timeoutMs: 200 }).send('ios:token', PAYLOAD);

  await assert.rejects(sending, { name: 'TimeoutError' });
});

test('a redirect is not followed', async (context) => {
  const redirect = (response) => response.writeHead(307, { location: '/other' }).end();
  const { requests, endpointUrl } = await startEndpoint(context, redirect);

  await assert.rejects(createPushSender({ endpointUrl }).send('ios:token', PAYLOAD));

  assert.equal(requests.length, 1);
});

test('without an endpoint, the sender makes no request', async (context) => {
  const fetchSpy = context.mock.method(globalThis, 'fetch', () => {});

  await createPushSender({ endpointUrl: undefined }).send('ios:token', PAYLOAD);

  assert.equal(fetchSpy.mock.callCount(), 0);
});

test('a sender cannot be created for a remote endpoint without TLS', () => {
  assert.throws(() => createPushSender({ endpointUrl: 'http://push.invalid' }), /expected https:/);
});
