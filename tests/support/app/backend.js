/** Every function of `support/factories.js` and `support/backend.js`, as provided by `environment.cjs`. */
export const backend = globalThis.testBackend;
