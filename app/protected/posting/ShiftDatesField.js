import { useTranslation } from 'react-i18next';

import { DateSelectionField } from '../../../components/DateSelectionField.js';
import { InlineAlert } from '../../../components/ui/index.js';
import { groupByKey } from '../../../functions/domain/arrays.js';
import { MAX_SERIES_SIZE } from '../../../functions/domain/limits.js';
import { hasOverlap } from '../../../functions/domain/periods.js';
import { usePostedShifts } from '../../../hooks/postedShifts.js';
import { formatShiftDates } from '../../../lib/format/shifts.js';

/** The dates of a new shift. It marks the dates already posted, and warns if `periods` repeat one of them. */
export function ShiftDatesField({ periods, ...fieldProps }) {
  const { t } = useTranslation();
  const activeShifts = usePostedShifts().data?.filter((shift) => !shift.cancelledAt) ?? [];
  const shiftsByDate = groupByKey(activeShifts, (shift) => shift.date);
  const repeatedPeriods = periods.filter((period) =>
    shiftsByDate.get(period.date)?.some((shift) => hasOverlap(shift, period)),
  );

  return (
    <>
      <DateSelectionField
        {...fieldProps}
        maxCount={MAX_SERIES_SIZE}
        getMarks={(date) => (shiftsByDate.has(date) ? [{ tone: 'info', label: t('newShift.postedMark') }] : [])}
      />
      {repeatedPeriods.length > 0 && (
        <InlineAlert tone="info" message={t('newShift.alreadyPosted', { dates: formatShiftDates(repeatedPeriods) })} />
      )}
    </>
  );
}
