import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import * as matching from './matching/index.js';

const DEFINITIONS = { ...matching };

/** Returns every Cloud Function by name, bound to its dependencies. */
export function createFunctions({ pushSender, app = initializeApp(), getNow = Date.now }) {
  const dependencies = { firestore: getFirestore(app), auth: getAuth(app), pushSender, getNow };
  return Object.fromEntries(
    Object.entries(DEFINITIONS).map(([name, createFunction]) => [name, createFunction(dependencies)]),
  );
}
