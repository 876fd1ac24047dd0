import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CENTERED_CONTENT_STYLE, GUTTER, SPACE } from '../../lib/design/dimensions.js';
import { useAppearance } from '../../providers/AppearanceProvider.js';
import { Row } from './Flex.js';
import { ErrorAlert } from './InlineAlert.js';
import { Text } from './Text.js';

/** A screen's main buttons, above the home indicator or the keyboard. `title` and `detail` summarise the action. */
export function ActionBar({ title, detail, error, children }) {
  const { colors } = useAppearance();
  const insets = useSafeAreaInsets();
  const barStyle = { backgroundColor: colors.card, borderColor: colors.border, paddingBottom: insets.bottom };

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }} style={[styles.bar, barStyle]}>
      <View style={styles.content}>
        <ErrorAlert error={error} />
        <Row wraps>
          {Boolean(title) && (
            <View style={styles.summary}>
              <Text variant="rowTitle">{title}</Text>
              {Boolean(detail) && <Text variant="detail">{detail}</Text>}
            </View>
          )}
          {children}
        </Row>
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  content: { ...CENTERED_CONTENT_STYLE, gap: SPACE.sm, paddingHorizontal: GUTTER, paddingVertical: SPACE.md },
  summary: { flexGrow: 1, maxWidth: '100%' },
});
