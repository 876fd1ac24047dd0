import { useTranslation } from 'react-i18next';

import { CoordinatorScreen } from '../../../components/CoordinatorScreen.js';
import { DetailSkeleton } from '../../../components/DetailSkeleton.js';
import { MemberContactButtons } from '../../../components/MemberContactButtons.js';
import { PersonHeading } from '../../../components/PersonHeading.js';
import { ReregFormAnswers, ReregStatusBadge } from '../../../components/ReregFormSummary.js';
import { StatementExportBar } from '../../../components/StatementExportBar.js';
import { Card, InlineAlert, QueryView, ScrollContent, SectionTitle } from '../../../components/ui/index.js';
import { getToday } from '../../../functions/domain/amsterdamTime.js';
import { getReregFormId } from '../../../functions/domain/reregistration.js';
import {
  useFormUnderReview,
  useReviewReregForm,
  useRosteredWork,
  useSubmittedForms,
} from '../../../hooks/reregistration.js';
import { formatReason } from '../../../lib/format/errors.js';
import { useUserId } from '../../../providers/SessionProvider.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { DecisionBar } from './DecisionBar.js';
import { getFormReviewParams } from './getFormReviewParams.js';
import { ReturnFormSheet } from './ReturnFormSheet.js';
import { RosterComparison } from './RosterComparison.js';
import { useFinishScreen } from './useFinishScreen.js';

function FormReview({ form, rosteredWork }) {
  const { t } = useTranslation();
  const userId = useUserId();
  const nextForm = useSubmittedForms(form.orgId).data?.find((other) => other.id !== form.id && other.userId !== userId);
  const finishScreen = useFinishScreen(nextForm && getFormReviewParams(nextForm));
  const { openSheet } = useSheets();
  const review = useReviewReregForm();
  const { id: formId, status, userName: name } = form;
  const isOwn = userId === form.userId;

  function approveForm() {
    review.mutate(
      { formId, status: 'approved' },
      { onSuccess: () => finishScreen(t('formReview.approved', { name })) },
    );
  }

  function confirmReturn() {
    openSheet(ReturnFormSheet, { form, onSuccess: () => finishScreen(t('formReview.returned', { name })) });
  }

  return (
    <>
      <ScrollContent>
        {status === 'submitted' && isOwn && <InlineAlert message={formatReason('OWN_FORM')} />}
        <Card isLarge>
          <PersonHeading
            name={name}
            detail={t(`reregistration.events.${status}`, { date: getToday(form.reviewedAt ?? form.submittedAt) })}
          >
            {!isOwn && <MemberContactButtons member={{ id: form.userId, name }} />}
          </PersonHeading>
        </Card>
        <SectionTitle title={t('reregistration.hoursWorked')}>
          <ReregStatusBadge status={status} />
        </SectionTitle>
        <RosterComparison hoursWorked={form.hoursWorked ?? 0} rosteredWork={rosteredWork} />
        <SectionTitle title={t('formReview.otherAnswers')} />
        <ReregFormAnswers form={form} />
      </ScrollContent>
      {status === 'approved' && <StatementExportBar formId={formId} />}
      {status === 'submitted' && !isOwn && (
        <DecisionBar
          approveLabel={t('formReview.approve')}
          onApprove={approveForm}
          mutation={review}
          refusalProps={{ variant: 'secondary', label: t('formReview.return'), onPress: confirmReturn }}
        />
      )}
    </>
  );
}

export function FormReviewScreen({ route }) {
  const { t } = useTranslation();
  const { orgId, year } = route.params;
  const formQuery = useFormUnderReview(getReregFormId(route.params));
  const rosterQuery = useRosteredWork(route.params);

  return (
    <CoordinatorScreen orgId={orgId} title={t('reregistration.formTitle', { year })} query={formQuery}>
      <QueryView query={formQuery} skeleton={<DetailSkeleton />}>
        {(form) => (
          <QueryView query={rosterQuery} skeleton={<DetailSkeleton />}>
            {(rosteredWork) => <FormReview form={form} rosteredWork={rosteredWork} />}
          </QueryView>
        )}
      </QueryView>
    </CoordinatorScreen>
  );
}
