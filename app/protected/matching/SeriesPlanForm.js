import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShiftResultReport } from '../../../components/useShiftResultReport.js';
import {
  ActionBar,
  Card,
  ScrollContent,
  SectionTitle,
  SubmitButton,
  UnavailableView,
  VirtualList,
} from '../../../components/ui/index.js';
import { useMatchResponses } from '../../../hooks/matching.js';
import { isRetryableError } from '../../../lib/api/errors.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { LocumDatesSheet } from './LocumDatesSheet.js';
import { NoResponsesView } from './NoResponsesView.js';
import { openRemainders } from './openRemainders.js';
import { PlanLocumRow } from './PlanLocumRow.js';
import { ProposalCard } from './ProposalCard.js';
import { RepostRow } from './RepostRow.js';
import { useSeriesPlan } from './useSeriesPlan.js';

function EmptyPlan({ shifts }) {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      {shifts.length > 0 ? (
        <NoResponsesView shiftId={shifts[0].id} />
      ) : (
        <UnavailableView title={t('seriesPlan.closedTitle')} message={t('seriesPlan.closedMessage')} />
      )}
    </ScrollContent>
  );
}

/** `series` is `{ shifts, responses }`: the open shifts in date order, and their `sent` responses. */
export function SeriesPlanForm({ series }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSheet } = useSheets();
  const match = useMatchResponses();
  const reportResult = useShiftResultReport('seriesPlan.done');
  const [repostRemainder, setRepostRemainder] = useState(true);
  // The listeners report the matches before the reply arrives, which would empty the plan under the spinner.
  const [submittedSeries, setSubmittedSeries] = useState(null);
  const { shifts, responses } = submittedSeries ?? series;
  const seriesPlan = useSeriesPlan({ shifts, responses });
  const { plan, locums } = seriesPlan;
  const otherLocums = locums.filter((locum) => locum.planned.length === 0);
  const partialCount = plan.filter((candidate) => !candidate.hasFullCoverage).length;

  function openDatesSheet(locum) {
    openSheet(LocumDatesSheet, {
      locum,
      plan,
      onApply: (chosenIds) => seriesPlan.chooseResponses(locum, chosenIds),
      onOpenProfile: () => navigation.navigate('Colleague', { userId: locum.id }),
    });
  }

  function handleSuccess({ shiftIds, skipped, remainderIds, carriedResponseCount }) {
    const getShiftId = (responseId) => plan.find((candidate) => candidate.id === responseId).shiftId;
    const skippedShifts = skipped.map(({ id, reason }) => ({ id: getShiftId(id), reason }));
    const hasNextPlan = carriedResponseCount > 0;
    reportResult(shifts, { shiftIds, skipped: skippedShifts }, hasNextPlan ? t('responses.remainderNext') : null);
    if (hasNextPlan) {
      openRemainders(navigation, remainderIds);
    } else if (skipped.length > 0) {
      setSubmittedSeries(null);
    } else {
      navigation.goBack();
    }
  }

  /** After a lost reply the plan stays as submitted, so that Retry repeats it instead of matching what is left. */
  function handleError(error) {
    if (!isRetryableError(error)) {
      setSubmittedSeries(null);
    }
  }

  function confirmPlan() {
    setSubmittedSeries({ shifts, responses });
    match.mutate(
      { responseIds: plan.map((candidate) => candidate.id), repostRemainder },
      { onSuccess: handleSuccess, onError: handleError },
    );
  }

  if (locums.length === 0) {
    return <EmptyPlan shifts={shifts} />;
  }
  const header = (
    <>
      <ProposalCard shifts={shifts} seriesPlan={seriesPlan} onLocumPress={openDatesSheet} />
      {partialCount > 0 && (
        <RepostRow
          value={repostRemainder}
          onChange={setRepostRemainder}
          detail={t('seriesPlan.partialDays', { count: partialCount })}
        />
      )}
      {otherLocums.length > 0 && <SectionTitle title={t('seriesPlan.others')} />}
    </>
  );
  const renderLocum = (locum) => (
    <Card>
      <PlanLocumRow locum={locum} shifts={shifts} onPress={openDatesSheet} />
    </Card>
  );
  return (
    <>
      <VirtualList items={otherLocums} renderItem={renderLocum} header={header} />
      <ActionBar error={match.error}>
        <SubmitButton
          label={t('seriesPlan.submit', { count: plan.length })}
          mutation={match}
          isDisabled={plan.length === 0}
          onPress={confirmPlan}
        />
      </ActionBar>
    </>
  );
}
