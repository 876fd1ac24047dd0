import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { removeDuplicates } from '../../functions/domain/arrays.js';
import { addDaysToDate } from '../../functions/domain/dates.js';
import {
  changeUserShifts,
  listSeriesCandidates,
  NO_PLAN_EDITS,
  planSeriesCoverage,
} from '../../functions/domain/seriesPlan.js';

const WINDOWS = { F: ['08:00', '17:00'], M: ['08:00', '13:00'], A: ['13:00', '17:00'] };
const SHIFTS = Array.from({ length: 12 }, (_, index) => ({
  id: String(index),
  date: addDaysToDate('2027-02-08', index),
  start: '08:00',
  end: '17:00',
}));

function buildUserResponses(shifts, userId, pattern, createdAt) {
  return [...pattern].flatMap((code, index) => {
    const { id: shiftId, date: availDate } = shifts[index];
    const [availFrom, availTo] = WINDOWS[code] ?? [];
    const response = { id: `${shiftId}_${userId}`, shiftId, userId, availDate, availFrom, availTo, createdAt };
    return availFrom ? [{ ...response, status: 'sent' }] : [];
  });
}

/** A pattern has one code per shift: Full, Morning, Afternoon, or `-` for no response. Users respond in order. */
function buildCandidates(patternsByUserId, shifts = SHIFTS) {
  const responses = Object.entries(patternsByUserId).flatMap(([userId, pattern], index) =>
    buildUserResponses(shifts, userId, pattern, index),
  );
  return listSeriesCandidates(shifts, responses.reverse());
}

function listUserIds(plan) {
  return plan.map((candidate) => candidate.userId);
}

function planWithChanges(patternsByUserId, changes) {
  const candidates = buildCandidates(patternsByUserId);
  let edits = NO_PLAN_EDITS;
  for (const [userId, chosenIds] of changes) {
    const userCandidates = candidates.filter((candidate) => candidate.userId === userId);
    edits = changeUserShifts(edits, { plan: planSeriesCoverage(candidates, edits), userCandidates, chosenIds });
  }
  return planSeriesCoverage(candidates, edits);
}

function assertForRandomSeries(checkPlan) {
  const pattern = fc.string({ unit: fc.constantFrom(...'FFMA---'), maxLength: SHIFTS.length, size: 'max' });
  const property = fc.property(fc.array(pattern, { maxLength: 8 }), (patterns) => {
    const candidates = buildCandidates({ ...patterns });
    checkPlan(planSeriesCoverage(candidates), candidates);
  });
  fc.assert(property, { seed: 2027, numRuns: 500 });
}

for (const [title, patternsByUserId, expectedUserIds] of [
  ['one locum for all dates beats an earlier one for some', { sanne: 'F-', joost: 'FF' }, ['joost', 'joost']],
  ['full cover beats fewer locums', { sanne: 'FM', joost: '-F' }, ['sanne', 'joost']],
  ['the longest partial cover wins without a full one', { lotte: 'A', youssef: 'M' }, ['youssef']],
  ['a tie goes to the earliest response', { sanne: 'FF', joost: 'FF' }, ['sanne', 'sanne']],
  ['a series without responses has an empty plan', {}, []],
  [
    'the first greedy choice is dropped when later ones cover its dates',
    { sanne: '-FFFF-', joost: 'FFF---', lotte: '---FFF' },
    ['joost', 'joost', 'joost', 'lotte', 'lotte', 'lotte'],
  ],
]) {
  test(title, () => {
    assert.deepEqual(listUserIds(planSeriesCoverage(buildCandidates(patternsByUserId))), expectedUserIds);
  });
}

test('a withdrawn response is no candidate', () => {
  const [response] = buildUserResponses(SHIFTS, 'sanne', 'F', 0);

  assert.deepEqual(listSeriesCandidates(SHIFTS, [{ ...response, status: 'withdrawn' }]), []);
});

test('two simultaneous shifts go to different locums', () => {
  const shifts = [SHIFTS[0], { ...SHIFTS[0], id: 'otherPost' }];

  const plan = planSeriesCoverage(buildCandidates({ sanne: 'FF', joost: 'FF' }, shifts));

  assert.deepEqual(listUserIds(plan).sort(), ['joost', 'sanne']);
});

test('leaving a locum out gives their dates to the next best', () => {
  const plan = planWithChanges({ sanne: 'FFF', joost: 'F--', lotte: '-A-' }, [['sanne', []]]);

  assert.deepEqual(listUserIds(plan), ['joost', 'lotte']);
});

test('a locum who was left out does not inherit dates later', () => {
  const plan = planWithChanges({ sanne: 'FF-', joost: '-FF' }, [
    ['joost', []],
    ['sanne', ['0_sanne']],
  ]);

  assert.deepEqual(listUserIds(plan), ['sanne']);
});

test('adding a locum on one date keeps the other dates as they were', () => {
  const plan = planWithChanges({ sanne: 'FFF', joost: 'FFF' }, [['joost', ['1_joost']]]);

  assert.deepEqual(listUserIds(plan), ['sanne', 'joost', 'sanne']);
});

test('a locum who was left out can be added again', () => {
  const plan = planWithChanges({ sanne: 'F', joost: 'F' }, [
    ['sanne', []],
    ['sanne', ['0_sanne']],
  ]);

  assert.deepEqual(listUserIds(plan), ['sanne']);
});

test('every date with a response is planned exactly once', () => {
  assertForRandomSeries((plan, candidates) => {
    const getShiftId = (candidate) => candidate.shiftId;
    assert.deepEqual(plan.map(getShiftId), removeDuplicates(candidates.map(getShiftId)));
  });
});

test('no date could be covered better', () => {
  assertForRandomSeries((plan, candidates) => {
    for (const candidate of candidates) {
      const planned = plan.find(({ shiftId }) => shiftId === candidate.shiftId);
      assert.ok(planned.coveredMinutes >= candidate.coveredMinutes, `responseId=${candidate.id} covers more`);
    }
  });
});

test('no locum in the plan is redundant', () => {
  assertForRandomSeries((plan, candidates) => {
    const userIds = listUserIds(plan);
    const hasSubstitute = (planned) =>
      candidates.some(
        ({ shiftId, userId, coveredMinutes }) =>
          shiftId === planned.shiftId &&
          userId !== planned.userId &&
          userIds.includes(userId) &&
          coveredMinutes >= planned.coveredMinutes,
      );
    for (const userId of userIds) {
      const userPlan = plan.filter((planned) => planned.userId === userId);
      assert.ok(!userPlan.every(hasSubstitute), `userId=${userId} is redundant`);
    }
  });
});
