import { useTranslation } from 'react-i18next';

import { Badge, InlineAlert, Row, StatPanel } from '../../../components/ui/index.js';
import { SHIFT_TYPE_STYLES } from '../../../lib/design/shiftStyles.js';
import { formatDuration, formatHourCount, formatNumber } from '../../../lib/format/numbers.js';

function DifferenceAlert({ differenceHours }) {
  const { t } = useTranslation();
  if (differenceHours === 0) {
    return <InlineAlert tone="success" message={t('formReview.matchesRoster')} />;
  }
  const duration = formatDuration(Math.abs(differenceHours) * 60);
  return (
    <InlineAlert
      tone="warning"
      message={t(differenceHours > 0 ? 'formReview.aboveRoster' : 'formReview.belowRoster', { duration })}
    />
  );
}

/** The stated `hoursWorked` beside the member's ended roster entries of that year. */
export function RosterComparison({ hoursWorked, rosteredWork: { hours, entryCount, typeTotals } }) {
  const { t } = useTranslation();
  const stats = [
    { label: t('formReview.statedHours'), value: formatNumber(hoursWorked) },
    { label: t('formReview.rosteredHours'), value: formatNumber(hours) },
    { label: t('formReview.entryCount'), value: entryCount },
  ];

  return (
    <>
      <StatPanel stats={stats} />
      {typeTotals.length > 0 && (
        <Row wraps>
          {typeTotals.map(({ type, minutes }) => (
            <Badge
              key={type}
              {...SHIFT_TYPE_STYLES[type]}
              label={t('formReview.typeHours', { type: t(`shiftTypes.${type}`), hours: formatHourCount(minutes) })}
            />
          ))}
        </Row>
      )}
      <DifferenceAlert differenceHours={hoursWorked - hours} />
    </>
  );
}
