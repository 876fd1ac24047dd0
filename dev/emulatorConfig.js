import devConfig from '../firebase.dev.json' with { type: 'json' };
import testConfig from '../firebase.test.json' with { type: 'json' };

export const PROJECT_ID = 'demo-dienstkring';

/** The `emulators` section of `firebase.<profile>.json`. */
export const EMULATORS_BY_PROFILE = { dev: devConfig.emulators, test: testConfig.emulators };
