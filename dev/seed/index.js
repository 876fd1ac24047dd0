// Fills the emulators of the given profile with a fictional region around Utrecht, dated relative to today.
import { createLocalBackend } from '../localBackend.js';
import { seedPeople } from './people.js';
import { seedShifts } from './shifts.js';

const SEED_STEPS = [seedShifts];

const backend = createLocalBackend({ profile: process.argv[2] });
const people = await seedPeople(backend);
for (const runStep of SEED_STEPS) {
  await runStep(backend, people);
  backend.clock.now = null;
}
