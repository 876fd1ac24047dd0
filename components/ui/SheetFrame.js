import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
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

// The library's own handle and background announce themselves in English.
function SheetHandle() {
  const { colors } = useAppearance();
  return <View style={[styles.handle, { backgroundColor: colors.border }]} />;
}

function SheetBackground({ style }) {
  const { colors } = useAppearance();
  return <View style={[style, styles.background, { backgroundColor: colors.card }]} />;
}

/** The surface of a sheet. The backdrop, a downward drag and Android's back button all call `onDismiss`. */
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
  useBackButton(true, onDismiss);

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
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      <BottomSheet
        accessible={false}
        topInset={insets.top + SPACE.xxl}
        enablePanDownToClose={isDraggable}
        enableContentPanningGesture={isContentDraggable}
        onClose={onDismiss}
        keyboardBehavior="interactive"
        keyboardBlurBehavior="restore"
        android_keyboardInputMode="adjustPan"
        handleComponent={SheetHandle}
        backgroundComponent={SheetBackground}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom: insets.bottom + SPACE.lg }]}>
            <View>
              {Boolean(overline) && <Text variant="overline">{overline}</Text>}
              <Text variant="title" role="heading">
                {title}
              </Text>
            </View>
            <InsideSheetContext value>{children}</InsideSheetContext>
            <ErrorAlert error={error} />
            {actions && <Row wraps>{actions}</Row>}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: CORNER_RADIUS.sheet, borderTopRightRadius: CORNER_RADIUS.sheet },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: SPACE.sm,
    marginBottom: SPACE.md,
    borderRadius: CORNER_RADIUS.pill,
  },
  content: { ...CENTERED_CONTENT_STYLE, gap: SPACE.md, paddingHorizontal: GUTTER },
});
