// Stands between the preview and the emulators. No write gets through, so that scenes cannot change the seed.
import { FUNCTIONS_REGION } from '../../../functions/domain/region.js';
import { getCallableResult } from './callableResults.js';
import {
  denyTarget,
  dropTarget,
  failWrites,
  forwardMessages,
  installDenialRecoder,
  isSessionTarget,
} from './firestoreMessages.js';

const CALLABLE_URL_PATTERN = new RegExp(`/${FUNCTIONS_REGION}/(\\w+)$`);
// `openThread` may store a thread without messages, which no list shows. A PDF export has the states of a write.
const READ_CALLABLE_PATTERN = /^(check|download|get(?!\w+Pdf)|list|openThread|validate)/;
const BACKGROUND_CALLABLE_NAMES = ['markThreadRead', 'releasePushToken', 'setPushToken'];
const CORS_HEADERS = { 'access-control-allow-origin': '*' };

function getCallableName(route) {
  return route.request().url().match(CALLABLE_URL_PATTERN)?.[1];
}

function isSubmittedCallable(route) {
  const name = getCallableName(route);
  return name !== undefined && !BACKGROUND_CALLABLE_NAMES.includes(name);
}

function rejectCallable(route, status) {
  return route.fulfill({ status: 500, headers: CORS_HEADERS, json: { error: { status } } });
}

export async function interceptNetwork(page) {
  let options = {};
  let heldReads = [];
  let heldWrites = [];

  function mapListenMessage(message) {
    if (!message.addTarget || (isSessionTarget(message.addTarget) && !options.faultsSession)) {
      return message;
    }
    return options.readFault === 'pending' ? dropTarget(message) : denyTarget(message);
  }

  function handleReadCallable(route) {
    if (options.readFault === 'pending') {
      return heldReads.push(route);
    }
    const status = { failed: 'UNAVAILABLE', denied: 'PERMISSION_DENIED' }[options.readFault];
    return status ? rejectCallable(route, status) : route.continue();
  }

  function handleWrite(route) {
    if (!options.failsWrites) {
      return heldWrites.push(route);
    }
    const isStream = route.request().url().includes('/Write/channel');
    return isStream ? forwardMessages(route, failWrites) : rejectCallable(route, 'UNAVAILABLE');
  }

  await page.addInitScript(installDenialRecoder);
  await page.route(/\/Listen\/channel/, (route) =>
    options.readFault ? forwardMessages(route, mapListenMessage) : route.continue(),
  );
  await page.route(/\/Write\/channel|documents:commit/, (route) =>
    route.request().postData()?.includes('writes') ? handleWrite(route) : route.continue(),
  );
  await page.route(/accounts:sendOobCode/, handleWrite);
  await page.route(CALLABLE_URL_PATTERN, (route) =>
    READ_CALLABLE_PATTERN.test(getCallableName(route)) || options.forwardsCallables
      ? handleReadCallable(route)
      : handleWrite(route),
  );

  return {
    /** Call before the app starts. `readFault` spares the session's own reads unless `faultsSession`. */
    async reset({ readFault, faultsSession, forwardsCallables }) {
      options = { readFault, faultsSession, forwardsCallables };
      heldReads = [];
      heldWrites = [];
      await page.evaluate(() => (window.failsListeners = false));
    },
    /** `readFault` is pending, failed or denied. A listener meets it when it next connects. */
    async setReadFault(readFault) {
      options.readFault = readFault;
      await page.evaluate((isFailed) => (window.failsListeners = isFailed), readFault === 'failed');
      await Promise.all(heldReads.splice(0).map(handleReadCallable));
    },
    /** Writes stay pending, unless `failsWrites`. */
    async setFailsWrites(failsWrites) {
      options.failsWrites = failsWrites;
      await Promise.all(heldWrites.splice(0).map(handleWrite));
    },
    hasPendingCallable() {
      return heldWrites.some(isSubmittedCallable);
    },
    /** Answers the latest pending callable as a success, without the server. */
    resolvePendingCallable() {
      const [route] = heldWrites.splice(heldWrites.findLastIndex(isSubmittedCallable), 1);
      const result = getCallableResult(getCallableName(route), route.request().postDataJSON().data);
      return route.fulfill({ headers: CORS_HEADERS, json: { result } });
    },
    /** Replaces `pattern` in the JSON that the callable `name` answers next. */
    alterNextResult(name, pattern, replacement) {
      async function alterResult(route) {
        const response = await route.fetch();
        await route.fulfill({ response, body: (await response.text()).replace(pattern, replacement) });
      }
      return page.route(`**/${name}`, alterResult, { times: 1 });
    },
    setOnline(isOnline) {
      return page.evaluate((value) => {
        Object.defineProperty(navigator, 'onLine', { value, configurable: true });
        navigator.connection.dispatchEvent(new Event('change'));
      }, isOnline);
    },
  };
}
