import assert from 'node:assert/strict';
import { execFileSync, execSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';

import firebaseConfig from '../../firebase.json' with { type: 'json' };

const LIST_EXPORTS_SCRIPT = "import('./index.js').then((functions) => console.log(Object.keys(functions).join()))";

function listExportedFunctions(directory) {
  const env = { ...process.env, GCLOUD_PROJECT: 'demo-release', METADATA_SERVER_DETECTION: 'none' };
  return execFileSync('node', ['--eval', LIST_EXPORTS_SCRIPT], { cwd: directory, env, encoding: 'utf8' });
}

test('what deploy uploads installs from its own lockfile and loads outside the repository', (context) => {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'dienstkring-deploy-'));
  const uploadDirectory = path.join(rootDirectory, 'functions');
  context.after(() => rmSync(rootDirectory, { recursive: true }));
  cpSync('functions', uploadDirectory, { recursive: true, filter: (source) => !source.includes('node_modules') });
  for (const filePath of ['package.json', 'package-lock.json', 'dev/package.json']) {
    cpSync(filePath, path.join(rootDirectory, filePath));
  }

  firebaseConfig.functions.predeploy.forEach((command) => execSync(command, { cwd: rootDirectory, stdio: 'pipe' }));
  rmSync(path.join(rootDirectory, 'package.json'));
  execSync('npm ci', { cwd: uploadDirectory, stdio: 'pipe' });

  assert.equal(listExportedFunctions(uploadDirectory), listExportedFunctions('functions'));
});
