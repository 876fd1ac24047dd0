import { Switch, View } from 'react-native';

import { useAppearance } from '../../providers/AppearanceProvider.js';
import { ListRow } from './ListRow.js';

/** A `ListRow` that toggles a boolean. The whole row is the target; the switch only shows the state. */
export function SwitchRow({ value, onChange, ...rowProps }) {
  const { colors, tones } = useAppearance();
  const trackColor = { true: colors.brand, false: tones.neutral.borderColor };
  const indicator = (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Switch value={value} trackColor={trackColor} thumbColor={colors.onSolid} activeThumbColor={colors.onSolid} />
    </View>
  );
  return (
    <ListRow role="switch" aria-checked={value} onPress={() => onChange(!value)} trailing={indicator} {...rowProps} />
  );
}
