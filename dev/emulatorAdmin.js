import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { EMULATORS_BY_PROFILE, PROJECT_ID } from './emulatorConfig.js';

/** Returns an Admin SDK `{ app, auth, firestore }` on the emulators of `profile`. */
export function createEmulatorAdmin({ profile, projectId = PROJECT_ID }) {
  const { auth, firestore } = EMULATORS_BY_PROFILE[profile];
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `127.0.0.1:${auth.port}`;
  process.env.FIRESTORE_EMULATOR_HOST = `127.0.0.1:${firestore.port}`;
  // Without this, the SDK looks for credentials at a cloud metadata address.
  process.env.METADATA_SERVER_DETECTION = 'none';
  const app = initializeApp({ projectId }, projectId);
  return { app, auth: getAuth(app), firestore: getFirestore(app) };
}
