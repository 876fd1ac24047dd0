import { useTranslation } from 'react-i18next';

import { getToday } from '../functions/domain/amsterdamTime.js';
import { formatDuration } from '../lib/format/numbers.js';
import { FigureCard } from './FigureCard.js';
import { NoteCard } from './NoteCard.js';
import { Badge, ListCard, ListRow, Text } from './ui/index.js';

export const FORM_STATUS_TONES = { draft: 'neutral', submitted: 'info', approved: 'success', returned: 'warning' };

export function ReregStatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge tone={FORM_STATUS_TONES[status]} label={t(`reregistration.statuses.${status}`)} />;
}

/** The leading card of a form that has been submitted: its hours, status and last event. */
export function ReregFormHeadline({ form }) {
  const { t } = useTranslation();
  const date = getToday(form.reviewedAt ?? form.submittedAt);
  return (
    <FigureCard
      overline={t('reregistration.workedInYear', { year: form.year })}
      badge={<ReregStatusBadge status={form.status} />}
      figure={formatDuration(form.hoursWorked * 60)}
      detail={t(`reregistration.events.${form.status}`, { date })}
    />
  );
}

export function ReregFormAnswers({ form }) {
  const { t } = useTranslation();
  const { standbyHours, trainingHours, hasPeerReview, remarks } = form.answers;
  const formatAnswer = (hours) => (hours === null ? t('reregistration.notStated') : formatDuration(hours * 60));
  const renderValue = (text) => (
    <Text variant="strong" isTabular>
      {text}
    </Text>
  );

  return (
    <>
      <ListCard>
        <ListRow
          icon="phone-call"
          title={t('reregistration.standby')}
          trailing={renderValue(formatAnswer(standbyHours))}
        />
        <ListRow
          icon="book-open"
          title={t('reregistration.training')}
          trailing={renderValue(formatAnswer(trainingHours))}
        />
        <ListRow
          icon="users"
          title={t('reregistration.peerReview')}
          trailing={renderValue(t(hasPeerReview ? 'reregistration.yes' : 'reregistration.no'))}
        />
      </ListCard>
      <NoteCard label={t('reregistration.remarks')} text={remarks} />
      <NoteCard
        label={t(form.status === 'submitted' ? 'reregistration.earlierRemark' : 'reregistration.reviewRemark')}
        text={form.reviewRemark}
      />
    </>
  );
}
