// Runs the named suites in order on one set of test emulators. Further arguments go to each suite's runner.
import { reportFailure, runCommand } from './commands.js';
import { startEmulators } from './emulators.js';
import { requirePrerequisites } from './prerequisites.js';

const NODE_TEST = ['node', '--test', '--test-reporter=spec', '--test-concurrency=3'];
// Babel and React allocate many short-lived objects, which a larger young generation collects more cheaply.
const RUNNER_ENVIRONMENT = { NODE_OPTIONS: '--max-semi-space-size=64' };

const SUITES = {
  domain: { command: [...NODE_TEST, 'tests/domain'], needsEmulators: false },
  backend: { command: [...NODE_TEST, 'tests/backend'] },
  app: { command: ['jest'] },
  browser: { command: ['playwright', 'test', '--project=journeys'], needsChromium: true },
  screenshots: { command: ['playwright', 'test', '--project=screenshots'], needsChromium: true, needsSeed: true },
  indexes: { command: [...NODE_TEST, 'tests/indexes'] },
  bench: { command: ['node', 'bench/index.js'] },
};

const scriptArguments = process.argv.slice(2);
const suites = scriptArguments.filter((argument) => argument in SUITES).map((name) => SUITES[name]);
const runnerArguments = scriptArguments.filter((argument) => !(argument in SUITES));

if (suites.some((suite) => suite.needsChromium)) {
  requirePrerequisites(['chromium']);
}
const emulators = suites.some((suite) => suite.needsEmulators !== false) ? startEmulators('test') : null;
try {
  await emulators?.ready;
  for (const { command, needsSeed } of suites) {
    if (needsSeed) {
      await runCommand(['node', 'dev/seed/index.js', 'test']);
    }
    await runCommand([...command, ...runnerArguments], RUNNER_ENVIRONMENT);
  }
} catch (error) {
  reportFailure(error);
} finally {
  await emulators?.stop();
}
