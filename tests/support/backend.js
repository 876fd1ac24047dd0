import { randomUUID } from 'node:crypto';

import { createLocalBackend } from '../../dev/localBackend.js';
import { recordProjectId } from './testProjects.js';

/**
 * Suites that render the app set TEST_PROJECT_ID to the project that the Functions emulator serves. Any other
 * test file gets an empty project of its own, where no trigger fires unless the test delivers it.
 */
export const projectId = process.env.TEST_PROJECT_ID ?? `demo-${randomUUID().slice(0, 8)}`;
recordProjectId(projectId);

export const backend = createLocalBackend({ profile: 'test', projectId });

export const { callFunction } = backend;
export const CALLABLE_NAMES = Object.keys(backend.functions).filter(
  (name) => backend.functions[name].__endpoint.callableTrigger,
);

/** Runs the trigger `name` for the stored document at `documentPath`. */
export async function deliverTrigger(name, documentPath, params = {}) {
  return backend.functions[name].run({ data: await backend.firestore.doc(documentPath).get(), params });
}

/** Runs `action` while the functions see `now` as the current instant. */
export async function runAtInstant(now, action) {
  backend.clock.now = now;
  try {
    return await action();
  } finally {
    backend.clock.now = null;
  }
}

export function runSchedule(name, now = Date.now()) {
  return runAtInstant(now, () => backend.functions[name].run({}));
}
