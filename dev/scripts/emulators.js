import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { createInterface } from 'node:readline';

import { PROJECT_ID } from '../emulatorConfig.js';
import { requirePrerequisites } from './prerequisites.js';

const EMULATOR_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
};

/** Starts the emulators of `firebase.<profile>.json`. Returns `{ ready, stop }`: a promise and an async function. */
export function startEmulators(profile) {
  requirePrerequisites(['java', 'firebase']);
  const logPath = `emulators-${profile}.log`;
  console.log(`Starting the Firebase emulators. Their log is ${logPath}.`);

  // Detached, so that Ctrl-C reaches the CLI once, through `stop`. A second signal makes it leave Java running.
  const child = spawn(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      PROJECT_ID,
      '--config',
      `firebase.${profile}.json`,
    ],
    { detached: true, stdio: ['ignore', 'pipe', 'pipe'], env: { ...process.env, ...EMULATOR_ENVIRONMENT } },
  );
  const logStream = createWriteStream(logPath);
  child.stdout.pipe(logStream, { end: false });
  child.stderr.pipe(logStream, { end: false });
  const exited = once(child, 'exit');

  const ready = new Promise((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      if (line.includes('All emulators ready')) {
        resolve();
      }
      if (/Failed to load function definition|Error: Could not start/.test(line)) {
        reject(new Error(`${line.trim()} See ${logPath}.`));
      }
    });
    exited.then(([exitCode]) => reject(new Error(`The emulators exited with exitCode=${exitCode}. See ${logPath}.`)));
  });

  async function stopEmulators() {
    child.kill('SIGINT');
    await exited;
  }

  return { ready, stop: stopEmulators };
}
