const REQUEST_TIMEOUT_MS = 3000;

/** Returns the production sender, which posts to `endpointUrl`. Without one, notifications reach the inbox only. */
export function createPushSender({ endpointUrl }) {
  return {
    async send(token, payload) {
      if (!endpointUrl) {
        return;
      }
      const response = await fetch(endpointUrl, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ token, payload }),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      if (!response.ok) {
        throw new Error(`Push endpoint answered status=${response.status}`);
      }
    },
  };
}
