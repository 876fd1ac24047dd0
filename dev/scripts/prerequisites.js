import { spawnSync } from 'node:child_process';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findExecutable(command) {
  return spawnSync('which', [command], { encoding: 'utf8' }).stdout.trim() || null;
}

export function findChromium() {
  return process.env.CHROMIUM_PATH ?? CHROMIUM_COMMANDS.map(findExecutable).find(Boolean);
}

const PREREQUISITES = {
  java: {
    // macOS ships a `java` stub that fails when no runtime is installed, so finding it is not enough.
    isInstalled: () => spawnSync('java', ['-version']).status === 0,
    message: 'Java is missing: install Java 17 or newer, which the Firestore emulator runs on.',
  },
  firebase: {
    isInstalled: () => findExecutable('firebase') !== null,
    message: 'The Firebase CLI is missing: run `npm install --global firebase-tools@14`.',
  },
  chromium: {
    isInstalled: () => Boolean(findChromium()),
    message: 'Chromium is missing: install it, or set CHROMIUM_PATH to a Chromium or Chrome executable.',
  },
};

/** Exits with one line for each of the prerequisites in `names` that is missing. */
export function requirePrerequisites(names) {
  const missingPrerequisites = names.map((name) => PREREQUISITES[name]).filter(({ isInstalled }) => !isInstalled());
  if (missingPrerequisites.length > 0) {
    missingPrerequisites.forEach(({ message }) => console.error(message));
    process.exit(1);
  }
}
