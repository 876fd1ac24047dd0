import { formatDistance } from '../lib/format/numbers.js';
import { ChipGrid } from './ChipGrid.js';
import { Chip, FieldFrame } from './ui/index.js';

const RADIUS_OPTIONS_KM = [5, 10, 15, 20, 25, 30, 40, 50, 75, 100];

/** `value` is a distance in kilometres. */
export function RadiusField({ label, value, onChange }) {
  return (
    <FieldFrame label={`${label}: ${formatDistance(value)}`}>
      <ChipGrid columnCount={5}>
        {RADIUS_OPTIONS_KM.map((radiusKm) => (
          <Chip
            key={radiusKm}
            role="radio"
            label={radiusKm}
            accessibilityLabel={formatDistance(radiusKm)}
            isSelected={value === radiusKm}
            onPress={() => onChange(radiusKm)}
          />
        ))}
      </ChipGrid>
    </FieldFrame>
  );
}
