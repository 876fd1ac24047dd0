// Fills the emulators of the given profile with a fictional region around Utrecht, dated relative to today.
import { createLocalBackend } from '../localBackend.js';
import { seedAlerts } from './alerts.js';
import { seedAvailability } from './availability.js';
import { seedChats } from './chats.js';
import { seedDocuments } from './documents.js';
import { seedInvites } from './invites.js';
import { seedInvoices } from './invoices.js';
import { seedOrganisations } from './organisations.js';
import { seedPeople } from './people.js';
import { seedReregForms } from './reregForms.js';
import { seedRoster } from './roster.js';
import { seedShifts } from './shifts.js';

const SEED_STEPS = [
  seedDocuments,
  seedInvites,
  seedShifts,
  seedOrganisations,
  seedRoster,
  seedInvoices,
  seedReregForms,
  seedAvailability,
  seedAlerts,
  seedChats,
];

const backend = createLocalBackend({ profile: process.argv[2] });
const people = await seedPeople(backend);
for (const runStep of SEED_STEPS) {
  await runStep(backend, people);
  backend.clock.now = null;
}
