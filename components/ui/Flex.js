import { View } from 'react-native';

import { SPACE } from '../../lib/design/dimensions.js';

const FILL_STYLE = { flex: 1 };

/** `gap` is a key of `SPACE`. With `fills`, the view takes the free space of its parent. */
export function Column({ gap, align, justify, fills = false, style, ...props }) {
  const layoutStyle = { gap: SPACE[gap], alignItems: align, justifyContent: justify };
  return <View style={[layoutStyle, fills && FILL_STYLE, style]} {...props} />;
}

export function Row({ gap = 'sm', align = 'center', wraps = false, style, ...props }) {
  const rowStyle = { flexDirection: 'row', flexWrap: wraps ? 'wrap' : 'nowrap' };
  return <Column gap={gap} align={align} style={[rowStyle, style]} {...props} />;
}
