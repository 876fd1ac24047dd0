import { ACCESS } from '../../domain/access.js';
import { matchResponseSchema } from '../../domain/schemas/matching.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { applyMatches } from './matchResponses.js';
import { createItemRefusal } from './processItems.js';
import { runPlanningAction } from './state/runPlanningAction.js';

/** Returns `{ shiftId, remainderIds }`. */
export const matchResponse = defineCallable({
  access: ACCESS.verified,
  schema: matchResponseSchema,
  handleRequest: (context, { responseId, repostRemainder }) =>
    runPlanningAction(context, async (state) => {
      const result = await applyMatches(state, { responseIds: [responseId], repostRemainder });
      if (result.skipped.length > 0) {
        throw createItemRefusal(result.skipped[0]);
      }
      return { shiftId: result.shiftIds[0], remainderIds: result.remainderIds };
    }),
});
