import { useTranslation } from 'react-i18next';

import { ReregFormAnswers, ReregFormHeadline } from '../../../../components/ReregFormSummary.js';
import { StatementExportBar } from '../../../../components/StatementExportBar.js';
import {
  InlineAlert,
  QueryView,
  Screen,
  ScrollContent,
  showSuccessToast,
  SkeletonFields,
  StackHeader,
  UnavailableView,
} from '../../../../components/ui/index.js';
import { isCoordinatorMembership } from '../../../../functions/domain/organisations.js';
import { isEditableForm, listFormYears } from '../../../../functions/domain/reregistration.js';
import { combineQueries } from '../../../../hooks/combineQueries.js';
import { useOwnMembership } from '../../../../hooks/ownMemberships.js';
import { useOwnReregForms, useRosteredWork, useSubmitReregForm } from '../../../../hooks/reregistration.js';
import { useNow } from '../../../../hooks/useNow.js';
import { formatReason } from '../../../../lib/format/errors.js';
import { useUserId } from '../../../../providers/SessionProvider.js';
import { ReregFormEditor } from './ReregFormEditor.js';

function LockedForm({ form, membership }) {
  const { t } = useTranslation();
  const reviewNotice = isCoordinatorMembership(membership)
    ? formatReason('OWN_FORM')
    : t('reregistration.awaitingReview');
  return (
    <>
      <ScrollContent>
        <ReregFormHeadline form={form} />
        {form.status === 'submitted' && <InlineAlert icon="clock" message={reviewNotice} />}
        <ReregFormAnswers form={form} />
      </ScrollContent>
      {form.status === 'approved' && <StatementExportBar formId={form.id} />}
    </>
  );
}

export function ReregFormScreen({ route }) {
  const { t } = useTranslation();
  const { orgId } = route.params;
  const year = Number(route.params.year);
  const isOpenYear = listFormYears(useNow()).includes(year);
  const membershipQuery = useOwnMembership(orgId);
  const query = combineQueries({
    membership: membershipQuery,
    forms: useOwnReregForms(orgId),
    rosteredWork: useRosteredWork({ orgId, userId: useUserId(), year }),
  });
  // Not in the editor, which the listener may unmount before the call returns.
  const submission = useSubmitReregForm();

  function submitForm(input) {
    submission.mutate(input, { onSuccess: () => showSuccessToast(t('reregistration.submitted', { year })) });
  }

  function renderContent({ membership, forms, rosteredWork }) {
    const storedForm = forms.find((form) => form.year === year) ?? null;
    if (!isEditableForm(storedForm)) {
      return <LockedForm form={storedForm} membership={membership} />;
    }
    if (membership?.status !== 'accepted' || (!storedForm && !isOpenYear)) {
      return <UnavailableView />;
    }
    return (
      <ReregFormEditor
        orgId={orgId}
        year={year}
        storedForm={storedForm}
        rosteredWork={rosteredWork}
        submission={submission}
        onSubmit={submitForm}
      />
    );
  }

  const title = t('reregistration.formTitle', { year: route.params.year });
  return (
    <Screen header={<StackHeader overline={membershipQuery.data?.orgName} title={title} />} query={query}>
      <QueryView query={query} skeleton={<SkeletonFields />}>
        {renderContent}
      </QueryView>
    </Screen>
  );
}
