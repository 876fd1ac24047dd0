import { ACCESS } from '../../domain/access.js';
import { reregFormReferenceSchema } from '../../domain/schemas/reregistration.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { getRecord } from '../infrastructure/records.js';
import { createRefusal } from '../infrastructure/refusals.js';
import { parseOrgId } from '../organisations/membershipAccess.js';
import { requireCoordinator } from '../organisations/memberships.js';
import { renderStatement } from './renderStatement.js';

/** Returns an approved form as `{ name, mime, base64 }`: to its owner, also after leaving, and to coordinators. */
export const getReregStatementPdf = defineCallable({
  access: ACCESS.verified,
  schema: reregFormReferenceSchema,
  async handleRequest(context, { formId }) {
    const { firestore, user } = context;
    const form = await getRecord(firestore.doc(`reregForms/${formId}`));
    if (form?.userId !== user.id) {
      await requireCoordinator(context, parseOrgId(formId));
    }
    if (form?.status !== 'approved') {
      throw createRefusal('failed-precondition', 'FORM_NOT_APPROVED', `formId=${formId} does not have status=approved`);
    }
    const [organisation, profile] = await Promise.all([
      getRecord(firestore.doc(`organisations/${form.orgId}`)),
      getRecord(firestore.doc(`profiles/${form.userId}`)),
    ]);
    return renderStatement({ form, organisation, profile }, user.locale);
  },
});
