import { deleteDoc, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';

import {
  fetchInvoice,
  fetchInvoicePage,
  fetchOutstandingInvoicePage,
  fetchOwnInvoices,
} from '../../../lib/api/invoices.js';
import { updateRecord } from '../../support/factories.js';
import { createBillableMember, createInvoice } from '../../support/invoices.js';
import { createPersonas, defineRuleTests } from '../../support/personas.js';

const { organisation, personas: otherPersonas } = await createPersonas();
const member = await createBillableMember(organisation);
const { id, orgId, userId, year } = await createInvoice({
  organisation,
  coordinator: otherPersonas.coordinator,
  member,
});
await updateRecord(`memberships/${orgId}_${userId}`, { status: 'left' });
const personas = { ...otherPersonas, supplierWhoLeft: member };

defineRuleTests('read an invoice', {
  personas,
  allowed: ['supplierWhoLeft', 'coordinator'],
  operation: (firestore) => fetchInvoice({ firestore }, id),
});

defineRuleTests("list a member's invoices of every organisation", {
  personas,
  allowed: ['supplierWhoLeft'],
  operation: (firestore) => fetchOwnInvoices({ firestore }, { userId, year }),
});

defineRuleTests("list a member's invoices of one organisation", {
  personas,
  allowed: ['supplierWhoLeft', 'coordinator'],
  operation: (firestore) => fetchInvoicePage({ firestore }, { orgId, userId }),
});

defineRuleTests("list an organisation's invoices", {
  personas,
  allowed: ['coordinator'],
  operation: (firestore) => fetchInvoicePage({ firestore }, { orgId }),
});

defineRuleTests("list an organisation's outstanding invoices", {
  personas,
  allowed: ['coordinator'],
  operation: (firestore) => fetchOutstandingInvoicePage({ firestore }, { orgId }),
});

for (const [description, operation] of Object.entries({
  'create an invoice': (firestore, user) => setDoc(doc(firestore, 'invoices/new'), { orgId, userId: user?.id ?? null }),
  'change an invoice': (firestore) => updateDoc(doc(firestore, 'invoices', id), { status: 'paid' }),
  'delete an invoice': (firestore) => deleteDoc(doc(firestore, 'invoices', id)),
  'read an invoice counter': (firestore) => getDoc(doc(firestore, `invoiceCounters/${orgId}_${year}`)),
})) {
  defineRuleTests(description, { personas, allowed: [], operation });
}
