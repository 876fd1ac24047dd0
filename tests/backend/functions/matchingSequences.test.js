import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { callFunction } from '../../support/backend.js';
import { createPoster, createShift, updateRecord } from '../../support/factories.js';
import {
  AFTERNOON,
  callWithEntries,
  cancelShifts,
  createRosterTeam,
  matchResponse,
  MORNING,
  offerEntry,
  saveEntries,
  undoMatch,
  updateShifts,
} from '../../support/planning.js';
import { assertConsistentPlanning, readPlanning } from '../../support/planningAssertions.js';

const SEED = 20270109;
const RUN_COUNT = 3;
const STEP_COUNT = 40;

const WINDOWS = [null, MORNING, AFTERNOON, { availFrom: '10:00', availTo: '14:00' }];
const CHANGES = [{ start: '07:00' }, { start: '12:00' }, { end: '12:00' }, { end: '19:00' }, { rateText: '€ 95' }];
const DAY_TIMES = { type: 'practice_day', start: '08:00', end: '17:00' };

const pickItem = (items, index) => items[index % items.length];
const filterByStatus = (records, ...statuses) => records.filter((record) => statuses.includes(record.status));

/** Each action lists the records that it applies to, and makes its call for one of them. */
const ACTIONS = {
  respond: {
    weight: 8,
    listTargets: ({ shifts }) => filterByStatus(shifts, 'open'),
    callFor(shift, { locum, optionIndex }) {
      const window = pickItem(WINDOWS, optionIndex);
      const availability = window ? 'partial' : 'full';
      return callFunction(locum, 'respondToShifts', { shiftIds: [shift.id], availability, ...window });
    },
  },
  withdraw: {
    weight: 2,
    listTargets: ({ responses }) => filterByStatus(responses, 'sent', 'matched'),
    callFor: ({ userId, shiftId }) => callFunction({ id: userId }, 'withdrawResponse', { shiftId }),
  },
  edit: {
    weight: 2,
    listTargets: ({ shifts }) => filterByStatus(shifts, 'open', 'filled'),
    callFor: (shift, { optionIndex }) => updateShifts({ id: shift.posterId }, [shift], pickItem(CHANGES, optionIndex)),
  },
  match: {
    weight: 4,
    listTargets: ({ responses }) => filterByStatus(responses, 'sent'),
    callFor: (response, { optionIndex }) =>
      matchResponse({ id: response.posterId }, response, { repostRemainder: optionIndex % 4 > 0 }),
  },
  undo: {
    weight: 3,
    listTargets: ({ shifts }) => filterByStatus(shifts, 'filled'),
    callFor: (shift, { optionIndex }) =>
      undoMatch({ id: pickItem([shift.posterId, shift.matchedUserId], optionIndex) }, shift),
  },
  cancel: {
    weight: 1,
    listTargets: ({ shifts }) => filterByStatus(shifts, 'open', 'filled'),
    callFor: (shift) => cancelShifts({ id: shift.posterId }, [shift]),
  },
  offer: {
    weight: 2,
    listTargets: ({ entries }) => entries.filter((entry) => !entry.isOffered),
    callFor: (entry, { coordinator }) =>
      callWithEntries({ id: entry.userId ?? coordinator.id }, 'offerRosterEntries', [entry]),
  },
  reassign: {
    weight: 1,
    listTargets: ({ entries }) => entries,
    callFor: (entry, { coordinator, locum }) => saveEntries(coordinator, [{ ...entry, userId: locum.id }]),
  },
};

const stepArbitrary = fc.record({
  actionName: fc.oneof(
    ...Object.entries(ACTIONS).map(([name, { weight }]) => ({ arbitrary: fc.constant(name), weight })),
  ),
  targetIndex: fc.nat(59),
  locumIndex: fc.nat(2),
  optionIndex: fc.nat(19),
});

/** Ids are random, so targets are ordered by their contents to make a seed repeatable. */
function compareTargets(left, right) {
  const getKey = ({ shift, practiceName, post, start, end, status, userName, posterName, matchedUserName }) =>
    [
      shift?.practiceName,
      shift?.start,
      shift?.end,
      practiceName,
      post,
      start,
      end,
      status,
      userName,
      posterName,
      matchedUserName,
    ].join();
  return getKey(left).localeCompare(getKey(right));
}

/** Two practices and a roster entry compete for three GPs on one day. */
async function createCompetingShifts() {
  const { organisation, coordinator, holder, colleague, entry, addMember } = await createRosterTeam();
  const [poster, thirdMember] = await Promise.all([createPoster(), addMember()]);
  await updateRecord(`rosterEntries/${entry.id}`, DAY_TIMES);
  await offerEntry(holder, entry);
  await createShift(poster);
  await createShift(poster, { practiceName: 'Praktijk De Eik', start: '11:00' });
  const locums = [holder, colleague, thirdMember];
  return { organisation, coordinator, locums, users: [poster, coordinator, ...locums] };
}

/** Returns true if the step's call was accepted. A refusal is a valid outcome; any other error is not. */
async function runStep({ actionName, targetIndex, locumIndex, optionIndex }, planning, { coordinator, locums }) {
  const { listTargets, callFor } = ACTIONS[actionName];
  const target = pickItem(listTargets(planning).toSorted(compareTargets), targetIndex);
  if (!target) {
    return false;
  }
  try {
    const { skipped = [] } = await callFor(target, { coordinator, locum: locums[locumIndex], optionIndex });
    return skipped.length === 0;
  } catch (error) {
    assert.equal(error.code, 'failed-precondition', error.stack);
    return false;
  }
}

test('shifts, responses and the roster are consistent after each step of random sequences', async () => {
  const acceptedActionNames = new Set();
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT });

  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const scenario = await createCompetingShifts();
    let planning = await readPlanning(scenario.users, scenario.organisation);
    for (const step of steps) {
      if (await runStep(step, planning, scenario)) {
        acceptedActionNames.add(step.actionName);
      }
      planning = await readPlanning(scenario.users, scenario.organisation);
      assertConsistentPlanning(planning);
    }
  });
  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, unbiased: true, endOnFailure: true });

  assert.deepEqual(acceptedActionNames, new Set(Object.keys(ACTIONS)));
});
