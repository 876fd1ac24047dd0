import { useTranslation } from 'react-i18next';

import { Chip, ChipScroller } from '../../../components/ui/index.js';
import { SHIFT_TYPE_STYLES } from '../../../lib/design/shiftStyles.js';
import { formatDateCriteria } from './formatCriteria.js';

/** The active criteria, each as a chip that opens the filter sheet, followed by the chips in `children`. */
export function FilterChips({ criteria, onPress, children }) {
  const { t } = useTranslation();
  const dateLabel = formatDateCriteria(criteria);
  return (
    <ChipScroller>
      <Chip icon="map-pin" label={`${criteria.radiusKm} km`} isSelected onPress={onPress} />
      {dateLabel && <Chip icon="calendar" label={dateLabel} isSelected onPress={onPress} />}
      {criteria.types.map((type) => (
        <Chip
          key={type}
          icon={SHIFT_TYPE_STYLES[type].icon}
          label={t(`shiftTypes.${type}`)}
          isSelected
          onPress={onPress}
        />
      ))}
      {children}
    </ChipScroller>
  );
}
