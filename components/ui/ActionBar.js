import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar } from './BottomBar.js';
import { Row } from './Flex.js';
import { ErrorAlert } from './InlineAlert.js';
import { Text } from './Text.js';

/** A screen's main buttons, above the home indicator or the keyboard. `title` and `detail` summarise the action. */
export function ActionBar({ title, detail, error, children }) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <BottomBar>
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
      </BottomBar>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, maxWidth: '100%' },
});
