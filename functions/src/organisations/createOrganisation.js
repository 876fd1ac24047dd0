import { ACCESS } from '../../domain/access.js';
import { getMembershipId } from '../../domain/ids.js';
import { buildMembership, DEFAULT_POSTS, DEFAULT_VAT_NOTE, RATE_KEYS } from '../../domain/organisations.js';
import { createOrganisationSchema } from '../../domain/schemas/organisations.js';
import { normaliseSearchText } from '../../domain/text.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { listRecords } from '../infrastructure/records.js';
import { createRefusal } from '../infrastructure/refusals.js';
import { runAction } from '../infrastructure/runAction.js';
import { buildOrganisationDetails } from './buildOrganisationDetails.js';
import { buildAppointmentNotification } from './coordinators.js';
import { requireVerifiedUser } from './membershipAccess.js';

const INITIAL_BILLING = {
  ratesCents: Object.fromEntries(RATE_KEYS.map((key) => [key, null])),
  vatNote: DEFAULT_VAT_NOTE,
};

/** One legal entity can run several centres, so only the combination of `kvkNumber` and `name` is unique. */
async function assertNewOrganisation(firestore, { name, kvkNumber }, transaction) {
  const query = firestore.collection('organisations').where('kvkNumber', '==', kvkNumber);
  const organisations = await listRecords(query, transaction);
  const duplicate = organisations.find((other) => normaliseSearchText(other.name) === normaliseSearchText(name));
  if (duplicate) {
    const message = `orgId=${duplicate.id} has the same name and kvkNumber`;
    throw createRefusal('already-exists', 'ORGANISATION_EXISTS', message, { field: 'name' });
  }
}

/** Creates an organisation with `coordinatorId` as its first coordinator. Returns `{ orgId }`. */
export const createOrganisation = defineCallable({
  access: ACCESS.verifier,
  schema: createOrganisationSchema,
  handleRequest: (context, { coordinatorId, ...details }) =>
    runAction(context, async ({ transaction, addNotification }) => {
      const { firestore } = context;
      await assertNewOrganisation(firestore, details, transaction);
      const coordinator = await requireVerifiedUser(firestore, coordinatorId, transaction);

      const orgId = firestore.collection('organisations').doc().id;
      const createdAt = new Date(context.now);
      const organisation = { ...buildOrganisationDetails(details), posts: DEFAULT_POSTS, createdAt };
      transaction.set(firestore.doc(`organisations/${orgId}`), organisation);
      transaction.set(firestore.doc(`organisations/${orgId}/private/billing`), INITIAL_BILLING);
      transaction.set(
        firestore.doc(`memberships/${getMembershipId(orgId, coordinatorId)}`),
        buildMembership({
          organisation: { ...organisation, id: orgId },
          user: coordinator,
          role: 'coordinator',
          status: 'accepted',
          createdAt,
          decidedAt: createdAt,
        }),
      );
      addNotification(buildAppointmentNotification({ orgId, orgName: organisation.name, userId: coordinatorId }));
      return { orgId };
    }),
});
