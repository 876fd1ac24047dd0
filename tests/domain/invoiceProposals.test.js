import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  applyProposalEdit,
  buildProposalLines,
  createProposalEdit,
  findRateCents,
  isIssuable,
  listEntryIds,
} from '../../functions/domain/invoiceProposals.js';
import { listMissingBillingDetails } from '../../functions/domain/invoices.js';

const RATES_CENTS = { practice_day: 8500, evening: 10746, night: 14053, weekend: null, holiday: 15525 };

function buildEntry(date, fields = {}) {
  return { id: date, post: 'Visitearts', type: 'night', date, start: '23:00', end: '08:00', ...fields };
}

function buildProposal(dates, fields) {
  const entries = dates.map((date) => buildEntry(date, fields));
  return { lines: buildProposalLines(entries, RATES_CENTS), missingDetails: [] };
}

for (const [description, entry, expectedCents] of [
  ['an evening takes the evening rate', buildEntry('2027-02-02', { type: 'evening' }), 10746],
  ['type other takes the day rate', buildEntry('2027-02-02', { type: 'other' }), 8500],
  ['a night that starts on a public holiday takes the holiday rate', buildEntry('2027-12-26'), 15525],
  ['a night that only ends on a public holiday takes the night rate', buildEntry('2027-12-24'), 14053],
]) {
  test(description, () => {
    assert.equal(findRateCents(entry, RATES_CENTS), expectedCents);
  });
}

test('without a holiday rate, a public holiday takes the rate of its type', () => {
  assert.equal(findRateCents(buildEntry('2027-12-26'), { ...RATES_CENTS, holiday: null }), 14053);
});

test('lines are in date order, with the elapsed hours of clock-change nights', () => {
  const { lines } = buildProposal(['2027-10-30', '2027-03-27']);
  assert.deepEqual(
    lines.map((line) => line.hours),
    [8, 10],
  );
});

test('a proposal has at most 100 lines', () => {
  assert.equal(buildProposal(Array(101).fill('2027-02-02')).lines.length, 100);
});

test('a proposal with a line without a rate cannot be issued', () => {
  assert.equal(isIssuable(buildProposal(['2027-02-06'], { type: 'weekend' })), false);
});

test('an edit keeps a removed entry out and takes in an entry that ended later', () => {
  const edit = createProposalEdit(buildProposal(['2027-02-02']), []);

  const { lines } = applyProposalEdit(buildProposal(['2027-02-02', '2027-02-03']), edit);

  assert.deepEqual(listEntryIds(lines), ['2027-02-03']);
});

test('an edit keeps a hand-written line and loses an entry that left the proposal', () => {
  const proposal = buildProposal(['2027-02-02']);
  const writtenLine = { description: 'Overleg', hours: 1, rateCents: 8500, rosterEntry: null };
  const edit = createProposalEdit(proposal, [...proposal.lines, writtenLine]);

  assert.deepEqual(applyProposalEdit(buildProposal([]), edit).lines, [writtenLine]);
});

test('a roster change reaches the lines that an edit left unchanged', () => {
  const dates = ['2027-02-02', '2027-02-03'];
  const proposal = buildProposal(dates);
  const edit = createProposalEdit(proposal, [{ ...proposal.lines[0], hours: 1 }, proposal.lines[1]]);

  const { lines } = applyProposalEdit(buildProposal(dates, { end: '06:00' }), edit);

  assert.deepEqual(
    lines.map((line) => line.hours),
    [1, 7],
  );
});

test('an account without billing details lacks all three', () => {
  assert.deepEqual(listMissingBillingDetails(null), ['address', 'kvkNumber', 'iban']);
});
