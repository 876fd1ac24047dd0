const ReactNativeEnvironment = require(require('jest-expo/ios/jest-preset.js').testEnvironment);

const BACKEND_MODULES = ['accounts', 'alerts', 'backend', 'documents', 'factories', 'invoices'];

/** `structuredClone` turns the sandbox's dates and objects into ones that the Admin SDK recognises. */
function exposeFunctions(moduleExports) {
  const functionEntries = Object.entries(moduleExports).filter(([, value]) => typeof value === 'function');
  return Object.fromEntries(
    functionEntries.map(([name, exportedFunction]) => [
      name,
      (...parameters) => exportedFunction(...structuredClone(parameters)),
    ]),
  );
}

/** Loads the factories outside Jest's sandbox, whose React Native module resolution breaks the Admin SDK. */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    this.global.setTimeout = (...parameters) => {
      this.timers.push(setTimeout(...parameters));
      return this.timers.at(-1);
    };
    const modules = await Promise.all(BACKEND_MODULES.map((name) => import(`../${name}.js`)));
    this.global.testBackend = exposeFunctions(Object.assign({}, ...modules));
  }

  /** A terminated Firestore and an unmounted query cache leave timers that would keep the worker alive. */
  async teardown() {
    this.timers.forEach((timer) => clearTimeout(timer));
    await super.teardown();
  }
};
