import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import * as accounts from './accounts/index.js';
import * as alerts from './alerts/index.js';
import * as availability from './availability/index.js';
import * as chat from './chat/index.js';
import * as documents from './documents/index.js';
import * as invoices from './invoices/index.js';
import * as matching from './matching/index.js';
import * as organisations from './organisations/index.js';
import * as privacy from './privacy/index.js';
import * as reregistration from './reregistration/index.js';
import * as roster from './roster/index.js';

const DEFINITIONS = {
  ...accounts,
  ...alerts,
  ...availability,
  ...chat,
  ...documents,
  ...invoices,
  ...matching,
  ...organisations,
  ...privacy,
  ...reregistration,
  ...roster,
};

/** Returns every Cloud Function by name, bound to its dependencies. */
export function createFunctions({ pushSender, app = initializeApp(), getNow = Date.now }) {
  const dependencies = { firestore: getFirestore(app), auth: getAuth(app), pushSender, getNow };
  return Object.fromEntries(
    Object.entries(DEFINITIONS).map(([name, createFunction]) => [name, createFunction(dependencies)]),
  );
}
