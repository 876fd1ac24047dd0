import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { callFunction } from '../../support/backend.js';
import {
  createMembership,
  createPoster,
  createResponse,
  createRosterEntry,
  createShift,
  createUser,
  findRecords,
} from '../../support/factories.js';
import {
  callWithEntries,
  cancelShifts,
  createContestedShift,
  createRosterTeam,
  matchResponse,
  updateShifts,
} from '../../support/planning.js';
import { assertConsistentPlanning, readPlanning } from '../../support/planningAssertions.js';

/** Returns the number of `calls` that succeeded. Each other one must be refused with one of `expectedReasons`. */
async function countSuccesses(calls, expectedReasons) {
  const failures = (await Promise.allSettled(calls)).filter((outcome) => outcome.status === 'rejected');
  for (const { reason: error } of failures) {
    assert.ok([...expectedReasons, 'TRANSACTION_CONTENTION'].includes(error.details?.reason), error.stack);
  }
  return calls.length - failures.length;
}

// The races run one at a time: on the emulator, races on unrelated documents exhaust each other's retries.
describe('concurrent calls', { timeout: 180_000 }, () => {
  test('20 matches on one shift give one winner', async () => {
    const poster = await createPoster();
    const shift = await createShift(poster);
    const locums = await Promise.all(Array.from({ length: 20 }, () => createUser()));
    const responses = [];
    for (const locum of locums) {
      responses.push(await createResponse(locum, shift));
    }

    const calls = responses.map((response) => matchResponse(poster, response));

    assert.equal(await countSuccesses(calls, ['SHIFT_NOT_OPEN']), 1);
    assertConsistentPlanning(await readPlanning([poster, ...locums]));
  });

  test('two posters who match one locum for overlapping times give one winner', async () => {
    const { poster, locum, otherLocum, response } = await createContestedShift();
    const otherPoster = await createPoster();
    const overlappingResponse = await createResponse(locum, await createShift(otherPoster, { start: '12:00' }));

    const calls = [matchResponse(poster, response), matchResponse(otherPoster, overlappingResponse)];

    assert.equal(await countSuccesses(calls, ['LOCUM_NOT_AVAILABLE']), 1);
    assertConsistentPlanning(await readPlanning([poster, otherPoster, locum, otherLocum]));
  });

  test('two organisations that publish one GP for the same evening give one published entry', async () => {
    const teams = [await createRosterTeam(), await createRosterTeam()];
    const locum = await createUser();
    await Promise.all(teams.map((team) => createMembership(team.organisation, locum)));
    const drafts = await Promise.all(
      teams.map((team) => createRosterEntry(team.organisation, locum, { status: 'draft' })),
    );

    const calls = teams.map((team, index) =>
      callWithEntries(team.coordinator, 'publishRosterEntries', [drafts[index]]),
    );
    await countSuccesses(calls, []);

    assert.equal((await findRecords('rosterEntries', { userId: locum.id, status: 'published' })).length, 1);
  });

  for (const [description, startOtherCall] of Object.entries({
    'a withdrawal': ({ locum, shift }) => callFunction(locum, 'withdrawResponse', { shiftId: shift.id }),
    'an edit': ({ poster, shift }) => updateShifts(poster, [shift], { end: '18:00' }),
    'a cancellation': ({ poster, shift }) => cancelShifts(poster, [shift]),
  })) {
    test(`a match against ${description} ends consistently`, async () => {
      const scenario = await createContestedShift();
      const { poster, locum, otherLocum, response } = scenario;

      const calls = [matchResponse(poster, response), startOtherCall(scenario)];

      assert.ok((await countSuccesses(calls, ['SHIFT_NOT_OPEN', 'LOCUM_NOT_AVAILABLE', 'RESPONSE_MATCHED'])) >= 1);
      assertConsistentPlanning(await readPlanning([poster, locum, otherLocum]));
    });
  }
});
