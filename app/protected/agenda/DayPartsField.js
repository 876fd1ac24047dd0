import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup, FieldFrame } from '../../../components/ui/index.js';
import { toggleItem } from '../../../functions/domain/arrays.js';
import { DAY_PARTS } from '../../../functions/domain/availability.js';

const DAY_PART_ICONS = { day: 'sun', evening: 'sunset', night: 'moon' };

export function DayPartsField({ value, onChange, error }) {
  const { t } = useTranslation();
  return (
    <FieldFrame error={error}>
      <ChipGroup>
        {DAY_PARTS.map((dayPart) => (
          <Chip
            key={dayPart}
            role="checkbox"
            icon={DAY_PART_ICONS[dayPart]}
            label={t(`availability.dayParts.${dayPart}`)}
            isSelected={value.includes(dayPart)}
            onPress={() => onChange(toggleItem(value, dayPart))}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}
