import { View } from 'react-native';

import { useAppearance } from '../../providers/AppearanceProvider.js';

export function Divider() {
  const { colors } = useAppearance();
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}
