import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '../../hooks/useBackButton.js';
import { CENTERED_CONTENT_STYLE, CORNER_RADIUS, GUTTER, SPACE } from '../../lib/design/dimensions.js';
import { useAppearance } from '../../providers/AppearanceProvider.js';
import { Row } from './Flex.js';
import { ErrorAlert } from './InlineAlert.js';
import { InsideSheetContext } from './InsideSheetContext.js';
import { Text } from './Text.js';

const FADE_DURATION_MS = 150;
const HANDLE_HEIGHT = 24;

// The library's own handle and background announce themselves in English.
function SheetHandle() {
  const { colors } = useAppearance();
  return (
    <View style={styles.handle}>
      <View style={[styles.grip, { backgroundColor: colors.border }]} />
    </View>
  );
}

function SheetBackground({ style }) {
  const { colors } = useAppearance();
  return <View style={[style, styles.background, { backgroundColor: colors.card }]} />;
}

/**
 * The surface of a sheet. Its content scrolls, while `error` and `actions` stay in view, also above the keyboard.
 * The backdrop, a downward drag and Android's back button all call `onDismiss`.
 */
export function SheetFrame({
  overline,
  title,
  error,
  actions,
  onDismiss,
  isDraggable = true,
  isContentDraggable = true,
  children,
}) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const titleRef = useRef(null);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  useBackButton(true, onDismiss);

  // The library's dynamic sizing would measure the scrolling content only.
  const topInset = insets.top + SPACE.xxl;
  const fullHeight = HANDLE_HEIGHT + contentHeight + footerHeight;
  const height = Math.min(fullHeight, windowHeight - topInset);
  const snapPoints = useMemo(() => [height], [height]);
  const hasFooter = Boolean(actions || error);
  const footerBorderColor = height < fullHeight ? colors.border : colors.card;
  const bottomInsetStyle = { paddingBottom: insets.bottom + SPACE.md };

  function focusTitle(snapIndex) {
    if (snapIndex === 0 && titleRef.current) {
      AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    }
  }

  return (
    <Animated.View
      entering={FadeIn.duration(FADE_DURATION_MS)}
      exiting={FadeOut.duration(FADE_DURATION_MS)}
      onAccessibilityEscape={onDismiss}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={onDismiss}
        // VoiceOver would otherwise tap the centre of the backdrop, which a tall sheet covers.
        onAccessibilityTap={onDismiss}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      <BottomSheet
        accessible={false}
        topInset={topInset}
        enableDynamicSizing={false}
        snapPoints={snapPoints}
        onChange={focusTitle}
        enablePanDownToClose={isDraggable}
        enableContentPanningGesture={isContentDraggable}
        onClose={onDismiss}
        keyboardBehavior="interactive"
        keyboardBlurBehavior="restore"
        android_keyboardInputMode="adjustPan"
        handleComponent={SheetHandle}
        backgroundComponent={SheetBackground}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={(width, measuredHeight) => setContentHeight(measuredHeight)}
        >
          <View style={[styles.content, !hasFooter && bottomInsetStyle]}>
            <View>
              {Boolean(overline) && <Text variant="overline">{overline}</Text>}
              <Text ref={titleRef} variant="title" role="heading">
                {title}
              </Text>
            </View>
            <InsideSheetContext value>{children}</InsideSheetContext>
          </View>
        </BottomSheetScrollView>
        <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {hasFooter && (
            <View style={[styles.content, styles.footer, bottomInsetStyle, { borderColor: footerBorderColor }]}>
              <ErrorAlert error={error} />
              {actions && <Row wraps>{actions}</Row>}
            </View>
          )}
        </View>
      </BottomSheet>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: CORNER_RADIUS.sheet, borderTopRightRadius: CORNER_RADIUS.sheet },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', paddingTop: SPACE.sm },
  grip: { width: 40, height: 4, borderRadius: CORNER_RADIUS.pill },
  content: { ...CENTERED_CONTENT_STYLE, gap: SPACE.md, paddingHorizontal: GUTTER, paddingBottom: SPACE.sm },
  footer: { paddingTop: SPACE.md, borderTopWidth: 1 },
});
