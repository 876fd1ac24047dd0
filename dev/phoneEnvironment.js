import Constants from 'expo-constants';

import { createAuthPersistence } from '../lib/services/authPersistence.js';
import { createDeviceServices } from '../lib/services/deviceServices.js';

/** A phone uses its real services, and finds the emulators on the host that serves its bundle. */
export function createEnvironment() {
  return {
    host: Constants.expoConfig.hostUri.replace(/:\d+$/, ''),
    persistence: createAuthPersistence(),
    deviceServices: createDeviceServices(),
  };
}
