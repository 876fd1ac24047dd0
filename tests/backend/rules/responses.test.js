import { doc, getDoc, updateDoc } from 'firebase/firestore';

import { createPoster, createResponse, createShift, createUser } from '../../support/factories.js';
import { createPersonas, defineRuleTests } from '../../support/personas.js';

const { organisation, personas: otherPersonas } = await createPersonas();
const personas = { ...otherPersonas, poster: await createPoster(), responder: await createUser() };
const response = await createResponse(
  personas.responder,
  await createShift(personas.poster, { organisationId: organisation.id }),
);

defineRuleTests('read a response', {
  personas,
  allowed: ['poster', 'responder', 'coordinator'],
  operation: (firestore) => getDoc(doc(firestore, 'responses', response.id)),
});

defineRuleTests('mark a response as matched', {
  personas,
  allowed: [],
  operation: (firestore) => updateDoc(doc(firestore, 'responses', response.id), { status: 'matched' }),
});
