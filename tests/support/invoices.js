// Test data for invoicing. A `setup` is `{ organisation, coordinator, member }`.
import { addMonthsToMonth, getMonth, getMonthRange } from '../../functions/domain/dates.js';
import { buildInvoiceDraft } from '../../functions/domain/invoiceProposals.js';
import { callFunction } from './backend.js';
import {
  createMember,
  createMembership,
  createOrganisation,
  createRosterEntry,
  createUser,
  getRelativeDate,
  readRecord,
  storeRecord,
} from './factories.js';

const RATES_CENTS = { practice_day: 8500, evening: 10746, night: 14053, weekend: 10350, holiday: null };

export function getLastMonth() {
  return addMonthsToMonth(getMonth(getRelativeDate(0)), -1);
}

export function buildBilling(fields = {}) {
  return {
    businessName: null,
    address: 'Proefstraat 7',
    postcode: '3511 AB',
    place: 'Utrecht',
    kvkNumber: '00000007',
    iban: 'NL91ABNA0417164300',
    ...fields,
  };
}

/** An accepted member with complete billing details, unless `fields` say otherwise. */
export function createBillableMember(organisation, fields = {}) {
  return createMember(organisation, {}, { billing: buildBilling(), ...fields });
}

/** The organisation has no holiday rate, so that amounts are the same on any date. */
export async function createInvoicingSetup(memberFields = {}) {
  const [organisation, coordinator] = await Promise.all([createOrganisation(), createUser({ name: 'Pieter van Dam' })]);
  const [member] = await Promise.all([
    createBillableMember(organisation, memberFields),
    createMembership(organisation, coordinator, { role: 'coordinator' }),
    storeRecord(`organisations/${organisation.id}/private`, { id: 'billing', ratesCents: RATES_CENTS, vatNote: null }),
  ]);
  return { organisation, coordinator, member };
}

/** A six-hour evening entry of last month, worth 64476 cents. */
export function createWorkedEntry({ organisation, member }, fields = {}) {
  return createRosterEntry(organisation, member, { date: `${getLastMonth()}-10`, ...fields });
}

/** An item of `issueInvoices` for last month. Each of `lines` overrides a line of 2 hours at 8500 cents. */
export function buildTestDraft(member, lines = [{}]) {
  const { dateFrom, dateTo } = getMonthRange(getLastMonth());
  return {
    userId: member.id,
    periodFrom: dateFrom,
    periodTo: dateTo,
    lines: lines.map((fields) => ({ description: 'Nascholing', hours: 2, rateCents: 8500, ...fields })),
  };
}

export function callAsCoordinator({ organisation, coordinator }, name, input) {
  return callFunction(coordinator, name, { orgId: organisation.id, ...input });
}

export async function listProposalDrafts(setup) {
  const { proposals } = await callAsCoordinator(setup, 'listInvoiceProposals', { month: getLastMonth() });
  return proposals.map(buildInvoiceDraft);
}

/** Issues `buildTestDraft(setup.member, lines)` and returns the stored invoice. */
export async function createInvoice(setup, lines) {
  const invoices = [buildTestDraft(setup.member, lines)];
  const { invoiceIds } = await callAsCoordinator(setup, 'issueInvoices', { invoices });
  return readRecord(`invoices/${invoiceIds[0]}`);
}
