import { ACCESS } from '../../domain/access.js';
import { reviewReregFormSchema } from '../../domain/schemas/reregistration.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { getRecord } from '../infrastructure/records.js';
import { createRefusal } from '../infrastructure/refusals.js';
import { runAction } from '../infrastructure/runAction.js';
import { parseOrgId } from '../organisations/membershipAccess.js';
import { requireCoordinator } from '../organisations/memberships.js';

function assertCanReview(user, formId, form) {
  if (form?.status !== 'submitted') {
    throw createRefusal('failed-precondition', 'FORM_NOT_SUBMITTED', `formId=${formId} does not have status=submitted`);
  }
  if (form.userId === user.id) {
    throw createRefusal('permission-denied', 'OWN_FORM', `userId=${user.id} cannot review their own formId=${formId}`);
  }
}

/** Approves a submitted form, or returns it with a `remark`. */
export const reviewReregForm = defineCallable({
  access: ACCESS.verified,
  schema: reviewReregFormSchema,
  handleRequest: (context, { formId, status, remark }) =>
    runAction(context, async ({ transaction, addNotification }) => {
      const { orgId, orgName } = await requireCoordinator(context, parseOrgId(formId), transaction);
      const formReference = context.firestore.doc(`reregForms/${formId}`);
      const form = await getRecord(formReference, transaction);
      assertCanReview(context.user, formId, form);

      transaction.update(formReference, { status, reviewRemark: remark, reviewedAt: new Date(context.now) });
      addNotification({
        userId: form.userId,
        kind: status === 'approved' ? 'rereg_form_approved' : 'rereg_form_returned',
        path: `organisations/${orgId}/reregistration/${form.year}`,
        parameters: { orgName, year: form.year },
      });
      return { formId };
    }),
});
