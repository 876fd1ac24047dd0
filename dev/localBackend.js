import { createFunctions } from '../functions/src/createFunctions.js';
import { createEmulatorAdmin } from './emulatorAdmin.js';
import { createFakePush } from './fakePush.js';

/**
 * Runs the real functions in this process, on the emulators' Firestore and Auth. `clock.now` overrides the
 * instant that they see, and `push.sends` records what they push.
 */
export function createLocalBackend({ profile, projectId }) {
  const admin = createEmulatorAdmin({ profile, projectId });
  const push = createFakePush();
  const clock = { now: null };
  const getNow = () => clock.now ?? Date.now();
  const functions = createFunctions({ app: admin.app, pushSender: push, getNow });

  /** Calls the callable `name` as `user`, who has just signed in. A null `user` is signed out. */
  function callFunction(user, name, data = {}, requestFields = {}) {
    const auth = user ? { uid: user.id, token: { auth_time: Math.floor(getNow() / 1000) } } : undefined;
    return functions[name].run({ data, auth, rawRequest: { ip: '127.0.0.1', headers: {} }, ...requestFields });
  }

  return { ...admin, functions, push, clock, callFunction };
}
