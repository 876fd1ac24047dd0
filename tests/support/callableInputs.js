import { buildPdfFile } from './documents.js';
import { getRelativeDate } from './factories.js';
import { FORM_ANSWERS, LAST_YEAR } from './reregForms.js';

const id = 'missing';
const ids = [id];
const date = getRelativeDate(7);
const file = { ...buildPdfFile(), name: 'vog.pdf', sizeBytes: 100 };
const identity = { name: 'Tim de Boer', registerNumber: '19012345601' };
const times = { type: 'evening', start: '17:00', end: '23:00' };
const terms = { rateText: '€ 85 per uur', notes: 'Parkeren kan achter.' };
const orgDetails = { name: 'Spoedpost Zuid', address: 'Dorpsstraat 1', postcode: '3511 AB', kvkNumber: '12345678' };
const ratesCents = { practice_day: 8500, evening: 9500, night: 12000, weekend: 10000, holiday: 14000 };
const invoiceLine = { description: 'Visitearts', hours: 6, rateCents: 9500, rosterEntryId: id };

/**
 * Returns `{ input, optionalFields?, callerName? }` for every callable, by name. `input` is valid and has every
 * field. Apart from `orgId`, its ids name no stored record.
 */
export function buildCallableInputs(orgId) {
  const membershipId = `${orgId}_${id}`;
  const formId = `${membershipId}_${LAST_YEAR}`;

  return {
    applyToOrganisation: { input: { orgId, motivation: 'Ik woon vlakbij.', documentIds: ids } },
    appointCoordinator: { input: { orgId, userId: id } },
    cancelShifts: { input: { shiftIds: ids } },
    checkRosterConflicts: { input: { orgId, userId: id, entryIds: ids } },
    correctAccount: { input: { userId: id, ...identity }, optionalFields: ['registerNumber'] },
    createInvite: { input: { email: 'tim@example.com', requestId: id }, optionalFields: ['requestId'] },
    createOrganisation: { input: { ...orgDetails, coordinatorId: id } },
    creditInvoice: { input: { orgId, invoiceId: id, reason: 'Verkeerd tarief' }, optionalFields: ['reason'] },
    deleteAccount: { input: {} },
    deleteDocument: { input: { documentId: id } },
    deleteRosterEntries: { input: { orgId, entryIds: ids } },
    downloadDocument: { input: { documentId: id, version: 1 } },
    endMembership: { input: { membershipId } },
    exportAccountData: { input: {} },
    getAccountReview: { input: { userId: id } },
    getInvoicePdf: { input: { invoiceId: id } },
    getMatchContact: { input: { shiftId: id } },
    getReregStatementPdf: { input: { formId } },
    inviteLocumToShifts: { input: { shiftIds: ids, userId: id } },
    issueInvoices: {
      input: { orgId, invoices: [{ userId: id, periodFrom: date, periodTo: date, lines: [invoiceLine] }] },
      optionalFields: ['invoices.0.lines.0.rosterEntryId'],
    },
    listAccounts: {
      input: { status: 'verified', searchText: 'boer', cursor: id },
      optionalFields: ['status', 'searchText', 'cursor'],
    },
    listAvailableLocums: { input: { shiftIds: ids, cursor: id }, optionalFields: ['cursor'] },
    listCoordinators: { input: { orgId } },
    listInvoiceProposals: { input: { orgId, month: `${LAST_YEAR}-03` } },
    listMembers: { input: { orgId } },
    listMembershipDocuments: { input: { membershipId } },
    markInvoicesPaid: { input: { orgId, invoiceIds: ids, isPaid: true }, optionalFields: ['isPaid'] },
    markThreadRead: { input: { threadId: id } },
    matchResponse: { input: { responseId: id, repostRemainder: true }, optionalFields: ['repostRemainder'] },
    matchResponses: { input: { responseIds: ids, repostRemainder: true }, optionalFields: ['repostRemainder'] },
    offerRosterEntries: { input: { orgId, entryIds: ids, ...terms }, optionalFields: Object.keys(terms) },
    openThread: { input: { userId: id, shiftId: id }, optionalFields: ['shiftId'] },
    publishRosterEntries: { input: { orgId, entryIds: ids } },
    redeemInvite: {
      callerName: 'signedOut',
      input: {
        ...identity,
        code: 'K7QM4XRD',
        email: 'tim@example.com',
        password: 'correct horse battery',
        role: 'locum',
        postcode: '3511 AB',
        houseNumber: '12a',
        proof: file,
        locale: 'en',
      },
      optionalFields: ['locale', 'proof.name', 'proof.sizeBytes'],
    },
    releasePushToken: { input: { userId: id, token: 'device-token' } },
    respondToShifts: {
      input: { shiftIds: ids, availability: 'partial', availFrom: '08:00', availTo: '12:00', message: 'Graag.' },
      optionalFields: ['message'],
    },
    resubmitAccount: {
      callerName: 'rejected',
      input: { ...identity, proof: file },
      optionalFields: ['proof', 'proof.name', 'proof.sizeBytes'],
    },
    reviewAccount: {
      input: { userId: id, status: 'rejected', reason: 'Onleesbaar', revision: 0 },
      optionalFields: ['revision'],
    },
    reviewMembership: { input: { membershipId, status: 'rejected', reason: 'Vol' }, optionalFields: ['reason'] },
    reviewReregForm: { input: { formId, status: 'returned', remark: 'De uren kloppen niet.' } },
    revokeInvite: { input: { code: 'K7QM4XRD' } },
    saveRosterEntries: {
      input: { orgId, entries: [{ id, post: 'Visitearts', date, ...times, userId: id }] },
      optionalFields: ['entries.0.userId'],
    },
    setMemberRole: { input: { membershipId, role: 'coordinator' } },
    setMembershipDocuments: { input: { membershipId, documentIds: ids } },
    setPushToken: { input: { token: 'device-token' } },
    submitReregForm: {
      input: { orgId, year: LAST_YEAR, hoursWorked: 120, answers: { ...FORM_ANSWERS, remarks: 'Geen.' } },
      optionalFields: ['answers.standbyHours', 'answers.trainingHours', 'answers.remarks'],
    },
    undoMatch: { input: { shiftId: id, reason: 'Ziek' }, optionalFields: ['reason'] },
    updateOrganisation: {
      input: { ...orgDetails, orgId, posts: ['Visitearts'], ratesCents, vatNote: 'Vrijgesteld van btw.' },
      optionalFields: ['vatNote', ...Object.keys(ratesCents).map((key) => `ratesCents.${key}`)],
    },
    updateShifts: {
      input: { shiftIds: ids, changes: { ...times, ...terms } },
      optionalFields: Object.keys({ ...times, ...terms }).map((key) => `changes.${key}`),
    },
    uploadDocument: {
      input: { documentId: id, kind: 'vog', title: 'VOG', expiresOn: date, file },
      optionalFields: ['documentId', 'expiresOn', 'file.name', 'file.sizeBytes'],
    },
    validateInviteCode: { callerName: 'signedOut', input: { code: 'K7QM4XRD' } },
    withdrawResponse: { input: { shiftId: id } },
    withdrawResponses: { input: { shiftIds: ids } },
  };
}
