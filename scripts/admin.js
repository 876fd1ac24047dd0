// `npm run admin`: the operator's commands, for any installation.
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { parseArgs } from 'node:util';

import { createStaffAccount } from '../functions/src/accounts/createStaffAccount.js';

const USAGE = `Usage: npm run admin -- create-staff --project <id> --email <address> --name <name> [options]

Creates a verified account without a register number, and prints a link to set its password.

Options:
  --verifier      The account may invite GPs, review accounts and create organisations
  --place <text>  Postcode or place name from which distances are measured (default: Utrecht)

It signs in with Application Default Credentials. With those of a person, Firebase Auth needs a quota project:
  gcloud auth application-default set-quota-project <id>

To use the emulators instead, set FIREBASE_AUTH_EMULATOR_HOST and FIRESTORE_EMULATOR_HOST.`;

const OPTIONS = {
  project: { type: 'string' },
  email: { type: 'string' },
  name: { type: 'string' },
  place: { type: 'string', default: 'Utrecht' },
  verifier: { type: 'boolean', default: false },
  help: { type: 'boolean', short: 'h' },
};
const REQUIRED_OPTION_NAMES = ['project', 'email', 'name'];

async function createStaff({ project, email, name, place, verifier }) {
  const app = initializeApp({ projectId: project });
  const context = { auth: getAuth(app), firestore: getFirestore(app), now: Date.now() };
  const { userId, passwordLink } = await createStaffAccount(context, { email, name, place, isVerifier: verifier });
  console.log(`Created userId=${userId} with isVerifier=${verifier}. Its owner sets a password at:\n${passwordLink}`);
}

async function runCommandLine() {
  const { positionals, values } = parseArgs({ options: OPTIONS, allowPositionals: true });
  if (values.help) {
    console.log(USAGE);
    return;
  }
  const command = positionals.join(' ');
  if (command !== 'create-staff') {
    throw new Error(`Unknown command="${command}"\n\n${USAGE}`);
  }
  const missingFlags = REQUIRED_OPTION_NAMES.filter((name) => !values[name]).map((name) => `--${name}`);
  if (missingFlags.length > 0) {
    throw new Error(`Missing options: ${missingFlags.join(', ')}\n\n${USAGE}`);
  }
  await createStaff(values);
}

try {
  await runCommandLine();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
