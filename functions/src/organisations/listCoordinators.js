import { ACCESS } from '../../domain/access.js';
import { listCoordinatorsSchema } from '../../domain/schemas/coordinators.js';
import { getAccountSummary } from '../accounts/verifiers.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { listCoordinatorAccounts } from './coordinators.js';

/** Returns `{ coordinators }`, with the same fields as `listAccounts` gives a verifier. */
export const listCoordinators = defineCallable({
  access: ACCESS.verifier,
  schema: listCoordinatorsSchema,
  async handleRequest({ firestore }, { orgId }) {
    const accounts = await listCoordinatorAccounts(firestore, orgId);
    return { coordinators: accounts.map(getAccountSummary) };
  },
});
