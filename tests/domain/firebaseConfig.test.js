import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseFirebaseConfig } from '../../lib/services/firebaseConfig.js';

test('parseFirebaseConfig names every missing variable', () => {
  const variables = {
    EXPO_PUBLIC_FIREBASE_API_KEY: '',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
    EXPO_PUBLIC_FIREBASE_APP_ID: undefined,
  };

  assert.throws(() => parseFirebaseConfig(variables), /: EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_FIREBASE_APP_ID\./);
});
