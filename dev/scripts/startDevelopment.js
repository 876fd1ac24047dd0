// `npm run dev`: emulators, seed data and Expo's dev server. Further arguments go to `expo start`.
import { utimesSync, watch } from 'node:fs';

import { formatInviteCode } from '../../functions/domain/invites.js';
import { getTestEmail, TEST_INVITE_CODE, TEST_LOGINS, TEST_PASSWORD } from '../testLogins.js';
import { reportFailure, runCommand } from './commands.js';
import { startEmulators } from './emulators.js';

const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

function printTestLogins() {
  console.log(`\nTest logins, all with password ${TEST_PASSWORD}:`);
  TEST_LOGINS.forEach(({ userId, description }) => console.log(`  ${getTestEmail(userId).padEnd(22)}${description}`));
  console.log(`Invite code to register with: ${formatInviteCode(TEST_INVITE_CODE)}\n`);
}

/** The emulator watches only dev/functions, so a change under functions/ is passed on by touching its entry. */
function reloadFunctions() {
  utimesSync('dev/functions/index.cjs', new Date(), new Date());
}

const emulators = startEmulators('dev');
const functionsWatcher = watch('functions', { recursive: true }, reloadFunctions);
try {
  await emulators.ready;
  await runCommand(['node', 'dev/seed/index.js', 'dev']);
  printTestLogins();
  await runCommand(['expo', 'start', 'dev', ...process.argv.slice(2)], EXPO_ENVIRONMENT);
} catch (error) {
  reportFailure(error);
} finally {
  functionsWatcher.close();
  await emulators.stop();
}
