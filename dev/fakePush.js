/**
 * Both ends of push, in memory: `send` for the server, and a `PushService` for the app. As on a phone, the
 * permission is undetermined until `register` asks for it. With a null `token` the user denies it.
 */
export function createFakePush({ token = null, initialPermission = 'undetermined' } = {}) {
  const sends = [];
  const openHandlers = new Set();
  const launchPayloads = [];
  let permission = initialPermission;

  return {
    sends,
    async send(recipientToken, payload) {
      sends.push({ token: recipientToken, payload });
    },
    async getPermission() {
      return permission;
    },
    async register() {
      if (permission === 'undetermined') {
        permission = token ? 'granted' : 'denied';
      }
      return permission === 'granted' ? token : null;
    },
    onOpen(handler) {
      openHandlers.add(handler);
      launchPayloads.splice(0).forEach((payload) => handler(payload.data));
      return () => openHandlers.delete(handler);
    },
    /** Acts as a tap on the push with `payload`. While the app is not running, it is the tap that launches it. */
    triggerOpen(payload) {
      if (openHandlers.size === 0) {
        launchPayloads.push(payload);
      }
      openHandlers.forEach((handler) => handler(payload.data));
    },
  };
}
