import { ACCESS } from '../../domain/access.js';
import { buildReregForm, getReregFormId, isEditableForm, listFormYears } from '../../domain/reregistration.js';
import { submitReregFormSchema } from '../../domain/schemas/reregistration.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { getRecord } from '../infrastructure/records.js';
import { createRefusal } from '../infrastructure/refusals.js';
import { runAction } from '../infrastructure/runAction.js';
import { listCoordinatorIds, requireMember } from '../organisations/memberships.js';

function assertCanSubmit({ form, year, now }) {
  if (!isEditableForm(form)) {
    const message = `formId=${form.id} has status=${form.status}, expected draft or returned`;
    throw createRefusal('failed-precondition', 'FORM_ALREADY_SUBMITTED', message);
  }
  // A returned form can be corrected even after its year has dropped out of the range.
  if (form?.status !== 'returned' && !listFormYears(now).includes(year)) {
    const message = `year=${year} is not one of ${listFormYears(now).join(', ')}`;
    throw createRefusal('invalid-argument', 'FORM_YEAR_INVALID', message, { field: 'year' });
  }
}

/** Submits the given answers, in place of a draft or a returned form if there is one. Returns `{ formId }`. */
export const submitReregForm = defineCallable({
  access: ACCESS.verifiedGp,
  schema: submitReregFormSchema,
  handleRequest: (context, input) =>
    runAction(context, async ({ transaction, addNotification }) => {
      const { firestore, user, now } = context;
      const { orgId, year } = input;
      const { orgName } = await requireMember(context, orgId, transaction);
      const formReference = firestore.doc(`reregForms/${getReregFormId({ orgId, userId: user.id, year })}`);
      const [form, coordinatorIds] = await Promise.all([
        getRecord(formReference, transaction),
        listCoordinatorIds(firestore, orgId, transaction),
      ]);
      assertCanSubmit({ form, year, now });

      // The last remark stays, so that the reviewer sees what was asked.
      const reviewRemark = form?.reviewRemark ?? null;
      transaction.set(
        formReference,
        buildReregForm({ ...input, user, status: 'submitted', reviewRemark, submittedAt: new Date(now) }),
      );
      for (const userId of coordinatorIds.filter((id) => id !== user.id)) {
        addNotification({
          userId,
          kind: 'rereg_form_submitted',
          path: `organisations/${orgId}/forms/${user.id}/${year}`,
          actor: user,
          parameters: { orgName, year },
        });
      }
      return { formId: formReference.id };
    }),
});
