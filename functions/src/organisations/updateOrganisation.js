import { ACCESS } from '../../domain/access.js';
import { getGeohashes } from '../../domain/geo.js';
import { getShiftLocation } from '../../domain/organisations.js';
import { getEarliestActiveDate } from '../../domain/periods.js';
import { updateOrganisationSchema } from '../../domain/schemas/organisations.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { getRecord, listRecords } from '../infrastructure/records.js';
import { runAction } from '../infrastructure/runAction.js';
import { buildOrganisationDetails } from './buildOrganisationDetails.js';
import { requireCoordinator } from './memberships.js';

const COPIED_FIELDS = ['name', 'address', 'postcode'];

/** Rewrites the name and location on memberships, and on the shifts and responses that are still current. */
async function rewriteCopies({ firestore, now }, { orgId, details }, transaction) {
  const createQuery = (collectionName, statuses) =>
    firestore.collection(collectionName).where('organisationId', '==', orgId).where('status', 'in', statuses);
  const responsesQuery = createQuery('responses', ['sent', 'matched']).where(
    'shift.date',
    '>=',
    getEarliestActiveDate(now),
  );
  const [memberships, shifts, responses] = await Promise.all([
    listRecords(firestore.collection('memberships').where('orgId', '==', orgId), transaction),
    listRecords(createQuery('shifts', ['open', 'filled']), transaction),
    listRecords(responsesQuery, transaction),
  ]);
  const shiftChanges = { ...getShiftLocation(details), geohashes: getGeohashes(details) };
  const responseChanges = { 'shift.practiceName': details.name, 'shift.placeName': details.place };
  memberships.forEach(({ id }) => transaction.update(firestore.doc(`memberships/${id}`), { orgName: details.name }));
  shifts.forEach(({ id }) => transaction.update(firestore.doc(`shifts/${id}`), shiftChanges));
  responses.forEach(({ id }) => transaction.update(firestore.doc(`responses/${id}`), responseChanges));
}

/** Replaces an organisation's details, posts and billing settings. Issued invoices keep their frozen copy. */
export const updateOrganisation = defineCallable({
  access: ACCESS.verified,
  schema: updateOrganisationSchema,
  handleRequest: (context, { orgId, posts, ratesCents, vatNote, ...input }) =>
    runAction(context, async ({ transaction }) => {
      const { firestore } = context;
      await requireCoordinator(context, orgId, transaction);
      const organisationReference = firestore.doc(`organisations/${orgId}`);
      const organisation = await getRecord(organisationReference, transaction);
      const details = buildOrganisationDetails(input);

      if (COPIED_FIELDS.some((field) => organisation[field] !== details[field])) {
        await rewriteCopies(context, { orgId, details }, transaction);
      }
      transaction.update(organisationReference, { ...details, posts });
      transaction.set(firestore.doc(`organisations/${orgId}/private/billing`), { ratesCents, vatNote });
      return { orgId };
    }),
});
