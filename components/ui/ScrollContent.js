import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CENTERED_CONTENT_STYLE, GUTTER, SPACE } from '../../lib/design/dimensions.js';
import { FieldRevealContext, useFieldReveal } from './useFieldReveal.js';
import { usePullToRefresh } from './usePullToRefresh.js';

// Room between the caret and the keyboard for an `ActionBar` and the field's error line.
const KEYBOARD_CLEARANCE = 128;

/**
 * A screen's scrolling content. It keeps the focused field above the keyboard and brings a field's new error
 * into view. With `query` it pulls to refresh.
 */
export function ScrollContent({ query, children, ...scrollProps }) {
  const insets = useSafeAreaInsets();
  const { revealField, contentRef, scrollRef, trackOffset, trackHeight } = useFieldReveal();
  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      onScroll={trackOffset}
      onLayout={trackHeight}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      refreshControl={usePullToRefresh(query)}
      contentContainerStyle={styles.container}
      {...scrollProps}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, { paddingBottom: insets.bottom + SPACE.lg }]}>
        <FieldRevealContext value={revealField}>{children}</FieldRevealContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { ...CENTERED_CONTENT_STYLE, flexGrow: 1, gap: SPACE.md, paddingHorizontal: GUTTER, paddingTop: SPACE.xs },
});
