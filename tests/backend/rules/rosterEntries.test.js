import { collection, deleteDoc, doc, getDoc, getDocs, query, setDoc, updateDoc, where } from 'firebase/firestore';

import { createMembership, createRosterEntry, createUser, generateTestId } from '../../support/factories.js';
import { createPersonas, defineRuleTests, VERIFIED_PERSONAS } from '../../support/personas.js';

const { organisation, personas: otherPersonas } = await createPersonas();
const personas = { ...otherPersonas, holder: await createUser() };
await createMembership(organisation, personas.holder);
const { id: entryId, ...entryFields } = await createRosterEntry(organisation, personas.holder);
const draft = await createRosterEntry(organisation, personas.holder, { status: 'draft' });

const organisationFilter = where('orgId', '==', organisation.id);
const publishedFilter = where('status', '==', 'published');

function listEntries(firestore, ...filters) {
  return getDocs(query(collection(firestore, 'rosterEntries'), ...filters));
}

defineRuleTests("list the organisation's published roster entries", {
  personas,
  allowed: ['holder', 'member', 'coordinator'],
  operation: (firestore) => listEntries(firestore, organisationFilter, publishedFilter),
});

defineRuleTests("list the organisation's roster entries including drafts", {
  personas,
  allowed: ['coordinator'],
  operation: (firestore) => listEntries(firestore, organisationFilter),
});

defineRuleTests('list their own published roster entries', {
  personas,
  allowed: [...VERIFIED_PERSONAS, 'holder'],
  operation: (firestore, user) => listEntries(firestore, where('userId', '==', user?.id ?? null), publishedFilter),
});

defineRuleTests('read a draft roster entry', {
  personas,
  allowed: ['coordinator'],
  operation: (firestore) => getDoc(doc(firestore, 'rosterEntries', draft.id)),
});

for (const [description, operation] of Object.entries({
  'create a roster entry': (firestore) => setDoc(doc(firestore, 'rosterEntries', generateTestId()), entryFields),
  'update a roster entry': (firestore) => updateDoc(doc(firestore, 'rosterEntries', entryId), { end: '23:30' }),
  'delete a roster entry': (firestore) => deleteDoc(doc(firestore, 'rosterEntries', entryId)),
  "write the holder's booking lock": (firestore) =>
    setDoc(doc(firestore, 'bookingLocks', personas.holder.id), { version: 1 }),
})) {
  defineRuleTests(description, { personas, allowed: [], operation });
}
