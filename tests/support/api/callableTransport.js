// Carries the client SDK's callable requests to the real functions in this process, and can fail the next one.
import { getFunctions } from 'firebase/functions';

import { callFunction } from '../backend.js';
import { generateTestId } from '../factories.js';

const ORIGIN = 'http://127.0.0.1:1';

const nodeFetch = globalThis.fetch;
let nextFault = null;

async function runCallable(url, body) {
  const [userId, name] = new URL(url).pathname.split('/').slice(-2);
  const rawRequest = { headers: { 'x-forwarded-for': generateTestId() } };
  try {
    const result = await callFunction(userId ? { id: userId } : null, name, JSON.parse(body).data, { rawRequest });
    return Response.json({ result: result ?? null });
  } catch (error) {
    return Response.json({ error }, { status: error.httpErrorCode?.status ?? 500 });
  }
}

globalThis.fetch = async (url, options) => {
  if (!String(url).startsWith(`${ORIGIN}/`)) {
    return nodeFetch(url, options);
  }
  const fault = nextFault;
  nextFault = null;
  if (fault === 'refusal') {
    return Response.json({ error: { status: 'UNAVAILABLE' } }, { status: 503 });
  }
  const response = await runCallable(url, options.body);
  if (fault === 'lostReply' && response.ok) {
    throw new TypeError(`Reply lost for url=${url}`);
  }
  return response;
};

/** Returns a Functions client of `app` that calls as `user`, or signed out for null. */
export function getFunctionsAs(app, user) {
  return getFunctions(app, user ? `${ORIGIN}/${user.id}` : ORIGIN);
}

/** `fault` is `refusal` (the function does not run), `lostReply` (it does), or null. */
export function setNextCallFault(fault) {
  nextFault = fault;
}
