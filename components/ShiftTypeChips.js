import { useTranslation } from 'react-i18next';

import { SHIFT_TYPES } from '../functions/domain/shifts.js';
import { Chip, ChipGroup } from './ui/index.js';

/** `role` is radio for choosing one type, or checkbox for several. */
export function ShiftTypeChips({ selectedTypes, onPress, role }) {
  const { t } = useTranslation();
  return (
    <ChipGroup>
      {SHIFT_TYPES.map((type) => (
        <Chip
          key={type}
          role={role}
          label={t(`shiftTypes.${type}`)}
          isSelected={selectedTypes.includes(type)}
          onPress={() => onPress(type)}
          fills
        />
      ))}
    </ChipGroup>
  );
}
