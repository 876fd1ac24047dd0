const DEFAULT_TIMEOUT_MS = 3000;

function isConfidentialUrl(url) {
  const { protocol, hostname } = new URL(url);
  return protocol === 'https:' || hostname === '127.0.0.1';
}

/**
 * Returns the production sender, which posts `{ token, payload }` to `endpointUrl`, with `secret` as its bearer
 * token if one is set. Without an `endpointUrl`, notifications reach the inbox only.
 */
export function createPushSender({ endpointUrl, secret, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  if (endpointUrl && !isConfidentialUrl(endpointUrl)) {
    throw new Error(`endpointUrl has protocol=${new URL(endpointUrl).protocol}, expected https:`);
  }
  return {
    async send(token, payload) {
      if (!endpointUrl) {
        return;
      }
      const response = await fetch(endpointUrl, {
        method: 'POST',
        headers: { 'content-type': 'application/json', ...(secret && { authorization: `Bearer ${secret}` }) },
        body: JSON.stringify({ token, payload }),
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      // An unread body keeps its connection out of the pool.
      await response.arrayBuffer();
      if (!response.ok) {
        throw new Error(`Push endpoint answered status=${response.status}`);
      }
    },
  };
}
