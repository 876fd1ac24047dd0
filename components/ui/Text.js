import { Text as NativeText } from 'react-native';

import { TEXT_STYLES } from '../../lib/design/textStyles.js';
import { useForegroundColor } from '../../providers/AppearanceProvider.js';

const SECONDARY_VARIANTS = ['detail', 'overline', 'caption'];
// As on both platforms, headlines scale less than body text, so that a long word still fits on a line.
const MAX_FONT_SCALES = { display: 1.25, title: 1.4, figure: 1.6 };
const TABULAR_STYLE = { fontVariant: ['tabular-nums'] };

/** `variant` is a key of `TEXT_STYLES`; `color` names a palette colour or a tone. */
export function Text({ variant = 'body', color, align, isTabular = false, style, ...props }) {
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? 'secondaryText' : 'text';
  const foregroundColor = useForegroundColor(color ?? defaultColor);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        TEXT_STYLES[variant],
        { color: foregroundColor, textAlign: align, flexShrink: 1 },
        isTabular && TABULAR_STYLE,
        style,
      ]}
      {...props}
    />
  );
}
