import { appendFileSync, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ID } from '../../dev/emulatorConfig.js';

// The emulator reports index usage per project, and cannot list its projects.
const PROJECT_LOG_PATH = 'test-results/projects.txt';

export function recordProjectId(projectId) {
  mkdirSync(path.dirname(PROJECT_LOG_PATH), { recursive: true });
  appendFileSync(PROJECT_LOG_PATH, `${projectId}\n`);
}

export function listProjectIds() {
  return [PROJECT_ID, ...readFileSync(PROJECT_LOG_PATH, 'utf8').split('\n').filter(Boolean)];
}
