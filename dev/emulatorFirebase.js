import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createFirebase } from '../lib/services/firebase.js';
import { EMULATORS_BY_PROFILE, PROJECT_ID } from './emulatorConfig.js';

/** Returns the app's `firebase` service, connected to the emulators of `profile` on `host`. */
export function createEmulatorFirebase({ profile, host = '127.0.0.1', projectId = PROJECT_ID, persistence, appName }) {
  const { auth, firestore, functions } = EMULATORS_BY_PROFILE[profile];
  const firebase = createFirebase({ config: { projectId, apiKey: 'emulator' }, persistence, appName });
  connectAuthEmulator(firebase.auth, `http://${host}:${auth.port}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, host, firestore.port);
  connectFunctionsEmulator(firebase.functions, host, functions.port);
  return firebase;
}
