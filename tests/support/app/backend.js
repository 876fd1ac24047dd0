/** Every function of the support modules that `environment.cjs` lists. */
export const backend = globalThis.testBackend;
