export { checkRosterConflicts } from './checkRosterConflicts.js';
export { deleteRosterEntries } from './deleteRosterEntries.js';
export { offerRosterEntries } from './offerRosterEntries.js';
export { publishRosterEntries } from './publishRosterEntries.js';
export { saveRosterEntries } from './saveRosterEntries.js';
