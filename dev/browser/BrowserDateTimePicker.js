import { PALETTES } from '../../lib/design/colors.js';

export function BrowserDateTimePicker({ mode, value, minDate, maxDate, scheme, onChange }) {
  const { colors } = PALETTES[scheme];
  return (
    <input
      type={mode}
      aria-label={`${mode} picker`}
      defaultValue={value}
      min={minDate ?? undefined}
      max={maxDate ?? undefined}
      onChange={(event) => event.target.value && onChange(event.target.value)}
      style={{
        padding: 16,
        border: 0,
        borderRadius: 12,
        font: '28px Inter-SemiBold',
        colorScheme: scheme,
        color: colors.text,
        background: colors.secondaryBackground,
      }}
    />
  );
}
