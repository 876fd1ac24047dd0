import { registerRootComponent } from 'expo';
import { Fragment } from 'react';
import { Platform } from 'react-native';

import { App } from '../app/App.js';
import { createEmulatorFirebase } from './emulatorFirebase.js';
import { createFakePush } from './fakePush.js';
import { TestLoginMenu } from './TestLoginMenu.js';

// `require`, because each of the two modules imports packages that fail to load on the other platform.
const { createEnvironment } =
  Platform.OS === 'web' ? require('./browser/environment.js') : require('./phoneEnvironment.js');

const profile = process.env.EXPO_PUBLIC_EMULATOR_PROFILE ?? 'dev';
const { host, persistence, deviceServices, Root = Fragment } = createEnvironment();
const services = {
  ...deviceServices,
  firebase: createEmulatorFirebase({ profile, host, persistence }),
  pushService: createFakePush({ token: `fake-${Platform.OS}-token` }),
};

function DevelopmentApp() {
  return (
    <Root>
      <App services={services} />
      {!process.env.EXPO_PUBLIC_HIDE_TEST_LOGINS && <TestLoginMenu firebase={services.firebase} />}
    </Root>
  );
}

registerRootComponent(DevelopmentApp);
