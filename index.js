import { registerRootComponent } from 'expo';

import { App } from './app/App.js';
import { createAuthPersistence } from './lib/services/authPersistence.js';
import { createDeviceServices } from './lib/services/deviceServices.js';
import { createFirebase } from './lib/services/firebase.js';
import { parseFirebaseConfig } from './lib/services/firebaseConfig.js';
import { createPushService } from './lib/services/pushService.js';

// Expo inlines a variable only where its full `process.env` expression is written out.
const config = parseFirebaseConfig({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
});

const services = {
  ...createDeviceServices(),
  firebase: createFirebase({ config, persistence: createAuthPersistence() }),
  pushService: createPushService(),
};

function ProductionApp() {
  return <App services={services} />;
}

registerRootComponent(ProductionApp);
