import { createVerifier, storeInvite } from '../accounts.js';
import { callFunction } from '../backend.js';
import { buildPdfFile, createDocument } from '../documents.js';
import {
  createOrganisation,
  createPoster,
  createRosterEntry,
  createShift,
  createUser,
  generateRegisterNumber,
  generateTestId,
  storeRecord,
  updateRecord,
} from '../factories.js';
import { buildTestDraft, createInvoice, createInvoicingSetup } from '../invoices.js';
import { addUserToOrganisation, createCoordinatedOrganisation } from '../organisations.js';
import { createContestedShift, createMatch, MORNING } from '../planning.js';
import { buildFormRecord, FORM_ANSWERS, LAST_YEAR } from '../reregForms.js';
import { createThread } from './directWrites.js';

const ORGANISATION_DETAILS = { name: 'Spoedpost Noord', address: 'Dreef 2', postcode: '3511 AB' };
const REREG_VALUES = { year: LAST_YEAR, hoursWorked: 120, answers: FORM_ANSWERS };

async function createOpenShift() {
  const poster = await createPoster();
  const locum = await createUser({ homeLat: poster.homeLat, homeLon: poster.homeLon });
  return { poster, locum, shift: await createShift(poster) };
}

async function createTeam(membershipFields) {
  const { organisation, coordinator } = await createCoordinatedOrganisation();
  return { organisation, coordinator, ...(await addUserToOrganisation(organisation, membershipFields)) };
}

function defineRosterScenario(entryFields) {
  return async () => {
    const { organisation, coordinator, user } = await createTeam();
    const entry = await createRosterEntry(organisation, user, entryFields);
    return [coordinator, { orgId: organisation.id, entryIds: [entry.id] }];
  };
}

const ACCOUNT_WRITES = {
  correctAccount: async () => {
    const { id, registerNumber } = await createUser();
    return [await createVerifier(), { userId: id, name: 'Sanne de Wit', registerNumber }];
  },
  createInvite: async () => [await createUser(), { email: 'tim@example.com' }],
  deleteDocument: async () => {
    const user = await createUser();
    return [user, { documentId: (await createDocument(user)).id }];
  },
  releasePushToken: async () => {
    const user = await createUser({ pushToken: generateTestId() });
    return [null, { userId: user.id, token: user.pushToken }];
  },
  resubmitAccount: async () => [
    await createUser({ status: 'rejected' }),
    { name: 'Sanne de Wit', registerNumber: generateRegisterNumber(), proof: buildPdfFile() },
  ],
  reviewAccount: async () => [
    await createVerifier(),
    { userId: (await createUser({ status: 'pending' })).id, status: 'verified' },
  ],
  revokeInvite: async () => {
    const user = await createUser();
    return [user, { code: (await storeInvite(user)).code }];
  },
  setPushToken: async () => [await createUser(), { token: generateTestId() }],
  uploadDocument: async () => [await createUser(), { kind: 'vog', title: 'VOG', file: buildPdfFile() }],
};

const SHIFT_WRITES = {
  cancelShifts: async () => {
    const { poster, shift } = await createContestedShift();
    return [poster, { shiftIds: [shift.id] }];
  },
  inviteLocumToShifts: async () => {
    const { poster, locum, shift } = await createOpenShift();
    const day = { userId: locum.id, date: shift.date, status: 'available', dayParts: ['day'] };
    await storeRecord('availability', { id: `${locum.id}_${shift.date}`, ...day });
    await updateRecord(`users/${locum.id}`, { 'settings.isFindable': true });
    return [poster, { userId: locum.id, shiftIds: [shift.id] }];
  },
  markThreadRead: async () => {
    const { poster, locum, threadId } = await createThread();
    await storeRecord(`chatThreads/${threadId}/messages`, { senderId: locum.id, text: 'Hallo', createdAt: new Date() });
    return [poster, { threadId }];
  },
  matchResponse: async () => {
    const { poster, response } = await createContestedShift({ window: MORNING });
    return [poster, { responseId: response.id }];
  },
  matchResponses: async () => {
    const { poster, response } = await createContestedShift({ window: MORNING });
    return [poster, { responseIds: [response.id] }];
  },
  openThread: async () => {
    const { poster, locum, shift } = await createOpenShift();
    return [locum, { userId: poster.id, shiftId: shift.id }];
  },
  respondToShifts: async () => {
    const { locum, shift } = await createOpenShift();
    return [locum, { shiftIds: [shift.id], availability: 'full' }];
  },
  undoMatch: async () => {
    const { poster, shift } = await createMatch();
    return [poster, { shiftId: shift.id }];
  },
  updateShifts: async () => {
    const { poster, shift } = await createContestedShift();
    return [poster, { shiftIds: [shift.id], changes: { end: '18:00' } }];
  },
  withdrawResponses: async () => {
    const { locum, shift } = await createContestedShift();
    return [locum, { shiftIds: [shift.id] }];
  },
};

const ORGANISATION_WRITES = {
  applyToOrganisation: async () => {
    const { organisation } = await createCoordinatedOrganisation();
    return [await createUser(), { orgId: organisation.id, motivation: 'Ik woon dichtbij.', documentIds: [] }];
  },
  appointCoordinator: async () => [
    await createVerifier(),
    { orgId: (await createOrganisation()).id, userId: (await createUser()).id },
  ],
  createOrganisation: async () => [
    await createVerifier(),
    { ...ORGANISATION_DETAILS, kvkNumber: '00000002', coordinatorId: (await createUser()).id },
  ],
  endMembership: async () => {
    const { user, membershipId } = await createTeam();
    return [user, { membershipId }];
  },
  reviewMembership: async () => {
    const { coordinator, membershipId } = await createTeam({ status: 'applied' });
    return [coordinator, { membershipId, status: 'accepted' }];
  },
  reviewReregForm: async () => {
    const { organisation, coordinator, user } = await createTeam();
    await callFunction(user, 'submitReregForm', { orgId: organisation.id, ...REREG_VALUES });
    return [coordinator, { formId: buildFormRecord(organisation, user).id, status: 'approved' }];
  },
  // Stepping down, so that the retry comes from someone who no longer has the role.
  setMemberRole: async () => {
    const { user, membershipId } = await createTeam({ role: 'coordinator' });
    return [user, { membershipId, role: 'member' }];
  },
  setMembershipDocuments: async () => {
    const { user, membershipId } = await addUserToOrganisation(await createOrganisation());
    return [user, { membershipId, documentIds: [(await createDocument(user)).id] }];
  },
  submitReregForm: async () => {
    const { organisation, user } = await createTeam();
    return [user, { orgId: organisation.id, ...REREG_VALUES }];
  },
  updateOrganisation: async () => {
    const { organisation, coordinator } = await createCoordinatedOrganisation();
    const settings = { kvkNumber: '00000003', posts: organisation.posts, ratesCents: { evening: 10000 } };
    return [coordinator, { orgId: organisation.id, ...ORGANISATION_DETAILS, ...settings }];
  },
};

const ROSTER_WRITES = {
  deleteRosterEntries: defineRosterScenario(),
  offerRosterEntries: defineRosterScenario({ userId: null, userName: null }),
  publishRosterEntries: defineRosterScenario({ status: 'draft' }),
  saveRosterEntries: async () => {
    const { organisation, coordinator } = await createCoordinatedOrganisation();
    const entry = await createRosterEntry(organisation, null);
    return [coordinator, { orgId: organisation.id, entries: [{ ...entry, id: generateTestId(), post: 'Regiearts' }] }];
  },
  saveRosterEntry: async () => {
    const { organisation, coordinator, user } = await createTeam();
    return [coordinator, { entry: { ...(await createRosterEntry(organisation, null)), userId: user.id } }];
  },
};

const INVOICE_WRITES = {
  creditInvoice: async () => {
    const setup = await createInvoicingSetup();
    return [setup.coordinator, { orgId: setup.organisation.id, invoiceId: (await createInvoice(setup)).id }];
  },
  issueInvoices: async () => {
    const { organisation, coordinator, member } = await createInvoicingSetup();
    return [coordinator, { orgId: organisation.id, invoices: [buildTestDraft(member)] }];
  },
  markInvoicesPaid: async () => {
    const setup = await createInvoicingSetup();
    return [setup.coordinator, { orgId: setup.organisation.id, invoiceIds: [(await createInvoice(setup)).id] }];
  },
};

/** For each `lib/api` function that writes through a callable, a scenario that returns `[user, input]`. */
export const CALLABLE_WRITES = {
  ...ACCOUNT_WRITES,
  ...SHIFT_WRITES,
  ...ORGANISATION_WRITES,
  ...ROSTER_WRITES,
  ...INVOICE_WRITES,
};
