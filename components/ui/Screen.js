import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useNow } from '../../hooks/useNow.js';
import { CENTERED_CONTENT_STYLE, GUTTER, SPACE } from '../../lib/design/dimensions.js';
import { formatInstant } from '../../lib/format/dates.js';
import { useAppearance } from '../../providers/AppearanceProvider.js';
import { InlineAlert } from './InlineAlert.js';

/** A block with the standard gutter that does not scroll. */
export function ScreenSection({ children }) {
  return <View style={styles.section}>{children}</View>;
}

function OfflineBanner({ dataUpdatedAt }) {
  const { t } = useTranslation();
  const now = useNow();
  const message = dataUpdatedAt
    ? t('states.offlineSince', { time: formatInstant(dataUpdatedAt, now) })
    : t('states.offline');
  return <InlineAlert icon="wifi-off" message={message} />;
}

/**
 * The root of every screen: safe areas, the offline banner with the age of `query`'s data, and a fixed
 * `header`. `children` are a `ScrollContent` or `VirtualList`, optionally followed by an `ActionBar`.
 */
export function Screen({ header, query, children }) {
  const { colors } = useAppearance();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const insetStyle = { paddingTop: insets.top + SPACE.sm, paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View style={[styles.screen, insetStyle, { backgroundColor: colors.background }]}>
      <ScreenSection>
        {!isOnline && <OfflineBanner dataUpdatedAt={query?.dataUpdatedAt} />}
        {header}
      </ScreenSection>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  section: { ...CENTERED_CONTENT_STYLE, gap: SPACE.md, paddingHorizontal: GUTTER, paddingBottom: SPACE.sm },
});
