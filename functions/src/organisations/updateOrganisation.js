import { ACCESS } from '../../domain/access.js';
import { updateOrganisationSchema } from '../../domain/schemas/organisations.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { listRecords } from '../infrastructure/records.js';
import { runAction } from '../infrastructure/runAction.js';
import { buildOrganisationDetails } from './buildOrganisationDetails.js';
import { requireCoordinator } from './memberships.js';

/** Replaces an organisation's details, posts and billing settings. Issued invoices keep their frozen copy. */
export const updateOrganisation = defineCallable({
  access: ACCESS.verified,
  schema: updateOrganisationSchema,
  handleRequest: (context, { orgId, posts, ratesCents, vatNote, ...details }) =>
    runAction(context, async ({ transaction }) => {
      const { firestore } = context;
      const { orgName } = await requireCoordinator(context, orgId, transaction);
      const membershipsQuery = firestore.collection('memberships').where('orgId', '==', orgId);
      const staleMemberships = orgName === details.name ? [] : await listRecords(membershipsQuery, transaction);

      transaction.update(firestore.doc(`organisations/${orgId}`), { ...buildOrganisationDetails(details), posts });
      transaction.set(firestore.doc(`organisations/${orgId}/private/billing`), { ratesCents, vatNote });
      for (const membership of staleMemberships) {
        transaction.update(firestore.doc(`memberships/${membership.id}`), { orgName: details.name });
      }
      return { orgId };
    }),
});
