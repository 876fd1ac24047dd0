import { useMemo, useState } from 'react';

import { groupByKey } from '../../../functions/domain/arrays.js';
import {
  changeUserShifts,
  listSeriesCandidates,
  NO_PLAN_EDITS,
  planSeriesCoverage,
} from '../../../functions/domain/seriesPlan.js';

/** Returns `{ id, name, candidates, planned }` per responder, those with the most planned shifts first. */
function listLocums(candidates, plan) {
  return [...groupByKey(candidates, (candidate) => candidate.userId)]
    .map(([id, userCandidates]) => ({
      id,
      name: userCandidates[0].userName,
      candidates: userCandidates,
      planned: plan.filter((candidate) => candidate.userId === id),
    }))
    .sort(
      (left, right) => right.planned.length - left.planned.length || right.candidates.length - left.candidates.length,
    );
}

/** The proposal for `shifts` with the poster's edits applied. It follows responses as they come and go. */
export function useSeriesPlan({ shifts, responses }) {
  const [edits, setEdits] = useState(NO_PLAN_EDITS);
  const candidates = useMemo(() => listSeriesCandidates(shifts, responses), [shifts, responses]);
  const plan = useMemo(() => planSeriesCoverage(candidates, edits), [candidates, edits]);

  return {
    plan,
    locums: listLocums(candidates, plan),
    isEdited: edits !== NO_PLAN_EDITS,
    resetPlan: () => setEdits(NO_PLAN_EDITS),
    chooseResponses: (locum, chosenIds) =>
      setEdits(changeUserShifts(edits, { plan, userCandidates: locum.candidates, chosenIds })),
  };
}
