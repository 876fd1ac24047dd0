import { collection, doc, getDoc, getDocs, query, where } from 'firebase/firestore';

import { createMatchedShift, createPoster, createResponse, createShift, createUser } from '../../support/factories.js';
import { createPersonas, defineRuleTests, VERIFIED_PERSONAS } from '../../support/personas.js';

const { organisation, personas } = await createPersonas();
const [poster, matchedUser, responder] = await Promise.all([createPoster(), createUser(), createUser()]);
const openShift = await createShift(poster);
const organisationShift = await createShift(poster, { organisationId: organisation.id });
const filledShift = await createMatchedShift(poster, matchedUser, { organisationId: organisation.id });
await createResponse(responder, filledShift, { status: 'declined' });

function listOpenShifts(firestore, ...constraints) {
  return getDocs(query(collection(firestore, 'shifts'), where('status', '==', 'open'), ...constraints));
}

defineRuleTests('read an open shift', {
  personas,
  allowed: VERIFIED_PERSONAS,
  operation: (firestore) => getDoc(doc(firestore, 'shifts', openShift.id)),
});

defineRuleTests('list the public offer', {
  personas,
  allowed: VERIFIED_PERSONAS,
  operation: (firestore) => listOpenShifts(firestore, where('organisationId', '==', null)),
});

defineRuleTests("read an organisation's open shift", {
  personas,
  allowed: ['member', 'coordinator'],
  operation: (firestore) => getDoc(doc(firestore, 'shifts', organisationShift.id)),
});

defineRuleTests("list an organisation's offer", {
  personas,
  allowed: ['member', 'coordinator'],
  operation: (firestore) => listOpenShifts(firestore, where('organisationId', '==', organisation.id)),
});

defineRuleTests('list the open shifts of all organisations', {
  personas,
  allowed: [],
  operation: (firestore) => listOpenShifts(firestore),
});

defineRuleTests('read a filled shift', {
  personas: { ...personas, poster, matchedUser, responder },
  allowed: ['poster', 'matchedUser', 'responder', 'coordinator'],
  operation: (firestore) => getDoc(doc(firestore, 'shifts', filledShift.id)),
});
