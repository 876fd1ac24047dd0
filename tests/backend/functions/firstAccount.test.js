import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { promisify } from 'node:util';

import { buildRegistration, callSignedOut } from '../../support/accounts.js';
import { callFunction, projectId } from '../../support/backend.js';
import { createUser, findRecords, readRecord } from '../../support/factories.js';

/** The command inherits the emulator addresses from this process's environment. */
function runCreateStaff(...options) {
  return promisify(execFile)('node', ['scripts/admin.js', 'create-staff', '--project', projectId, ...options]);
}

test('an empty backend gets its first verified GP', async () => {
  assert.deepEqual(await findRecords('users'), []);
  await runCreateStaff('--email', 'vera@example.com', '--name', 'Vera Janssen', '--verifier');
  const [verifier] = await findRecords('users');
  const invite = await callFunction(verifier, 'createInvite', { email: 'tim@example.com' });
  await callSignedOut('redeemInvite', buildRegistration(invite));
  const { items: queue } = await callFunction(verifier, 'listAccounts', { status: 'pending' });

  await callFunction(verifier, 'reviewAccount', { userId: queue[0].id, status: 'verified' });

  const { role, status } = await readRecord(`users/${queue[0].id}`);
  assert.deepEqual({ role, status }, { role: 'locum', status: 'verified' });
});

test('create-staff prints a link to set the password', async () => {
  const { stdout } = await runCreateStaff('--email', 'link@example.com', '--name', 'Lars Koning');

  assert.match(stdout, /^http\S+mode=resetPassword\S+$/m);
});

test('create-staff without --verifier creates plain staff', async () => {
  await runCreateStaff('--email', 'Planner@example.com', '--name', 'Petra Smit');

  const [{ role, isVerifier, registerNumber }] = await findRecords('users', { email: 'planner@example.com' });
  assert.deepEqual({ role, isVerifier, registerNumber }, { role: 'staff', isVerifier: false, registerNumber: null });
});

test('create-staff fails for an e-mail address in use', async () => {
  const { email } = await createUser();

  await assert.rejects(runCreateStaff('--email', email, '--name', 'Vera'), { code: 1, stderr: /another account/ });
});

test('create-staff names its missing options', async () => {
  await assert.rejects(runCreateStaff(), { code: 1, stderr: /Missing options: --email, --name/ });
});
