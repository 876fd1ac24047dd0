import { ACCESS } from '../../domain/access.js';
import { shiftIdSchema } from '../../domain/schemas/matching.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { createItemRefusal } from './processItems.js';
import { runPlanningAction } from './state/runPlanningAction.js';
import { applyWithdrawals } from './withdrawResponses.js';

/** Returns `{ shiftId }`. */
export const withdrawResponse = defineCallable({
  access: ACCESS.verifiedGp,
  schema: shiftIdSchema,
  handleRequest: (context, { shiftId }) =>
    runPlanningAction(context, async (state) => {
      const { skipped } = await applyWithdrawals(state, [shiftId]);
      if (skipped.length > 0) {
        throw createItemRefusal(skipped[0]);
      }
      return { shiftId };
    }),
});
