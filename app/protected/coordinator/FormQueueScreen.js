import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CoordinatorScreen } from '../../../components/CoordinatorScreen.js';
import { ReregStatusBadge } from '../../../components/ReregFormSummary.js';
import { RowList } from '../../../components/RowList.js';
import {
  Avatar,
  EmptyView,
  ListRow,
  QueryView,
  ScreenSection,
  SegmentedControl,
  SkeletonRows,
} from '../../../components/ui/index.js';
import { useReviewedForms, useSubmittedForms } from '../../../hooks/reregistration.js';
import { formatDuration } from '../../../lib/format/numbers.js';
import { joinDetails } from '../../../lib/format/text.js';
import { getFormReviewParams } from './getFormReviewParams.js';

const SEGMENTS = ['submitted', 'reviewed'];

function FormRow({ form }) {
  const navigation = useNavigation();
  const { userName, year, hoursWorked, status } = form;
  // The owner of a returned form may have cleared `hoursWorked` while correcting it.
  const duration = hoursWorked !== null && formatDuration(hoursWorked * 60);
  return (
    <ListRow
      leading={<Avatar name={userName} />}
      title={userName}
      detail={joinDetails(year, duration)}
      trailing={status !== 'submitted' && <ReregStatusBadge status={status} />}
      onPress={() => navigation.navigate('FormReview', getFormReviewParams(form))}
    />
  );
}

function FormQueue({ orgId }) {
  const { t } = useTranslation();
  const [segment, setSegment] = useState('submitted');
  const query = { submitted: useSubmittedForms(orgId), reviewed: useReviewedForms(orgId) }[segment];
  const options = SEGMENTS.map((value) => ({ value, label: t(`formReview.${value}.segment`) }));
  const empty = (
    <EmptyView
      icon="award"
      title={t(`formReview.${segment}.emptyTitle`)}
      message={t(`formReview.${segment}.emptyMessage`)}
    />
  );

  return (
    <>
      <ScreenSection>
        <SegmentedControl options={options} value={segment} onChange={setSegment} />
      </ScreenSection>
      <QueryView query={query} skeleton={<SkeletonRows />}>
        {(forms) => (
          <RowList
            key={segment}
            items={forms}
            renderRow={(form) => <FormRow form={form} />}
            query={query}
            empty={empty}
          />
        )}
      </QueryView>
    </>
  );
}

export function FormQueueScreen({ route }) {
  const { t } = useTranslation();
  const { orgId } = route.params;
  return (
    <CoordinatorScreen orgId={orgId} title={t('console.titles.FormQueue')}>
      <FormQueue orgId={orgId} />
    </CoordinatorScreen>
  );
}
