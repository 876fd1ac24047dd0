// The phone's network under test. Only loopback is reachable, and a test can cut it, stall it or drop single calls.
import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { Agent } from 'node:http';
import NodeXmlHttpRequest from 'xhr2';

const LOOPBACK_ORIGIN = 'http://127.0.0.1:';
const CLOSED_PORT_URL = `${LOOPBACK_ORIGIN}1/`;

const nodeFetch = globalThis.fetch;
const connectionListeners = new Set();
const faultsByFunctionName = new Map();
let isConnected = true;
let stallPromise = null;

// The emulator closes idle connections. Reusing one fails, after which Firestore waits 5 to 15 s to reconnect.
NodeXmlHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });

function isReachable(url) {
  return isConnected && url.startsWith(LOOPBACK_ORIGIN);
}

class LoopbackXmlHttpRequest extends NodeXmlHttpRequest {
  open(method, url, ...options) {
    super.open(method, isReachable(url) ? url : CLOSED_PORT_URL, ...options);
  }

  send(body) {
    if (stallPromise) {
      stallPromise.then(() => this.send(body));
    } else {
      super.send(body || null);
    }
  }
}

async function fetchFromLoopback(url, options) {
  await stallPromise;
  const functionName = url.split('/').at(-1);
  const fault = faultsByFunctionName.get(functionName);
  faultsByFunctionName.delete(functionName);
  if (!isReachable(url) || fault === 'request') {
    throw new TypeError(`Network request failed for url=${url}`);
  }
  const response = await nodeFetch(url, options);
  if (fault === 'reply') {
    throw new TypeError(`Reply lost for url=${url}`);
  }
  return response;
}

export function installNetwork() {
  globalThis.fetch = fetchFromLoopback;
  globalThis.XMLHttpRequest = LoopbackXmlHttpRequest;
  NetInfo.addEventListener.mockImplementation((listener) => {
    connectionListeners.add(listener);
    listener({ isConnected });
    return () => connectionListeners.delete(listener);
  });
}

export function resetNetwork() {
  isConnected = true;
  faultsByFunctionName.clear();
}

export function setAirplaneMode(isEnabled) {
  isConnected = !isEnabled;
  act(() => connectionListeners.forEach((listener) => listener({ isConnected })));
}

/** Runs `performSteps` while the phone reports a connection on which no request is answered. */
export async function runOnStalledNetwork(performSteps) {
  let endStall;
  stallPromise = new Promise((resolve) => {
    endStall = resolve;
  });
  try {
    await performSteps();
  } finally {
    stallPromise = null;
    endStall();
  }
}

/** The next call to `functionName` fails before it reaches the server. */
export function dropNextRequest(functionName) {
  faultsByFunctionName.set(functionName, 'request');
}

/** The next call to `functionName` is carried out, but the app sees a network failure. */
export function dropNextReply(functionName) {
  faultsByFunctionName.set(functionName, 'reply');
}
