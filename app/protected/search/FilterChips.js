import { useTranslation } from 'react-i18next';

import { Chip, ChipScroller } from '../../../components/ui/index.js';
import { getMonth, getMonthRange } from '../../../functions/domain/dates.js';
import { SHIFT_TYPE_STYLES } from '../../../lib/design/shiftStyles.js';
import { formatDateRange, formatDateTitle } from '../../../lib/format/dates.js';

function formatDateCriteria(t, { dateFrom, dateTo }) {
  if (!dateTo) {
    return t('search.fromDate', { date: dateFrom });
  }
  if (!dateFrom) {
    return t('search.untilDate', { date: dateTo });
  }
  const monthRange = getMonthRange(getMonth(dateFrom));
  const isWholeMonth = dateFrom === monthRange.dateFrom && dateTo === monthRange.dateTo;
  return isWholeMonth ? formatDateTitle(dateFrom, 'month') : formatDateRange(dateFrom, dateTo);
}

/** The active criteria, each as a chip that opens the filter sheet. */
export function FilterChips({ criteria, onPress }) {
  const { t } = useTranslation();
  const hasDates = Boolean(criteria.dateFrom || criteria.dateTo);
  return (
    <ChipScroller>
      <Chip icon="map-pin" label={`${criteria.radiusKm} km`} isSelected onPress={onPress} />
      {hasDates && <Chip icon="calendar" label={formatDateCriteria(t, criteria)} isSelected onPress={onPress} />}
      {criteria.types.map((type) => (
        <Chip
          key={type}
          icon={SHIFT_TYPE_STYLES[type].icon}
          label={t(`shiftTypes.${type}`)}
          isSelected
          onPress={onPress}
        />
      ))}
    </ChipScroller>
  );
}
