import { Chip, ChipGroup, FieldFrame } from './ui/index.js';

const RADIUS_OPTIONS_KM = [5, 10, 15, 20, 25, 30, 40, 50, 75, 100];

/** `value` is a distance in kilometres. */
export function RadiusField({ label, value, onChange }) {
  return (
    <FieldFrame label={label}>
      <ChipGroup>
        {RADIUS_OPTIONS_KM.map((radiusKm) => (
          <Chip
            key={radiusKm}
            role="radio"
            label={`${radiusKm} km`}
            isSelected={value === radiusKm}
            onPress={() => onChange(radiusKm)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}
