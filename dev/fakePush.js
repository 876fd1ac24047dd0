/**
 * Both ends of push, in memory: `send` for the server, and `register` and `onOpen` for the app.
 * A null `token` stands for a denied permission.
 */
export function createFakePush({ token = null } = {}) {
  const sends = [];
  const openHandlers = new Set();

  return {
    sends,
    async send(recipientToken, payload) {
      sends.push({ token: recipientToken, payload });
    },
    async register() {
      return token;
    },
    onOpen(handler) {
      openHandlers.add(handler);
      return () => openHandlers.delete(handler);
    },
    /** Acts as a tap on the push with `payload`. */
    triggerOpen(payload) {
      openHandlers.forEach((handler) => handler(payload.data));
    },
  };
}
