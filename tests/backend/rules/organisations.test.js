import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  orderBy,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { getMembershipId } from '../../../functions/domain/ids.js';
import { createPersonas, defineRuleTests, VERIFIED_PERSONAS } from '../../support/personas.js';

const { organisation, personas } = await createPersonas();
const organisationPath = `organisations/${organisation.id}`;
const billingPath = `${organisationPath}/private/billing`;

function getMembershipReference(firestore, user) {
  return doc(firestore, 'memberships', getMembershipId(organisation.id, user?.id));
}

function defineAccess(description, allowed, operation) {
  defineRuleTests(description, { personas, allowed, operation });
}

defineAccess('list organisations', VERIFIED_PERSONAS, (firestore) => getDocs(collection(firestore, 'organisations')));

defineAccess('rename an organisation', [], (firestore) => updateDoc(doc(firestore, organisationPath), { name: 'X' }));

defineAccess('read the rates', ['coordinator'], (firestore) => getDoc(doc(firestore, billingPath)));

defineAccess('write the rates', [], (firestore) => setDoc(doc(firestore, billingPath), { ratesCents: { night: 1 } }));

defineAccess("read the applicant's membership", ['applicant', 'coordinator'], (firestore) =>
  getDoc(getMembershipReference(firestore, personas.applicant)),
);

defineAccess('list the open applications', ['coordinator'], (firestore) => {
  const constraints = [where('orgId', '==', organisation.id), where('status', '==', 'applied'), orderBy('createdAt')];
  return getDocs(query(collection(firestore, 'memberships'), ...constraints));
});

defineAccess('write their own membership', [], (firestore, user) =>
  setDoc(getMembershipReference(firestore, user), { status: 'accepted', role: 'coordinator' }, { merge: true }),
);

defineAccess("delete the member's membership", [], (firestore) =>
  deleteDoc(getMembershipReference(firestore, personas.member)),
);
