import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../../hooks/useIsOnline.js';
import { CENTERED_CONTENT_STYLE, GUTTER, SPACE } from '../../lib/design/dimensions.js';
import { ScrollContent } from './ScrollContent.js';
import { SkeletonCards } from './Skeleton.js';
import { usePullToRefresh } from './usePullToRefresh.js';

// Rows that arrive above the first one must come into view instead of keeping the scroll position.
const CONTENT_POSITION = { disabled: true };

/**
 * A screen's virtualised list. Each of `items` has an `id`, and an `itemType` if rows differ in kind. `query`
 * gives pull to refresh and, if paged, loading on scroll. `isJoined` drops the gap, for `ListCardItem` rows.
 */
export function VirtualList({ items, renderItem, query, header, footer, empty, isJoined = false, ...listProps }) {
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const refreshControl = usePullToRefresh(query);
  const isLoadingMore = Boolean(query?.hasNextPage) && isOnline && !query.error;

  if (items.length === 0 && !isLoadingMore) {
    return (
      <ScrollContent query={query}>
        {header}
        {empty}
        {footer}
      </ScrollContent>
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      getItemType={(item) => item.itemType}
      renderItem={({ item, index }) => (
        <View style={[styles.block, !isJoined && styles.spaced]}>{renderItem(item, index)}</View>
      )}
      ListHeaderComponent={<View style={[styles.block, styles.header, header && styles.spaced]}>{header}</View>}
      ListFooterComponent={
        <View style={[styles.block, isJoined && styles.joinedFooter, { paddingBottom: insets.bottom + SPACE.lg }]}>
          {isLoadingMore && <SkeletonCards count={1} />}
          {footer}
        </View>
      }
      onEndReached={query?.loadMore}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={CONTENT_POSITION}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  block: { ...CENTERED_CONTENT_STYLE, gap: SPACE.md, paddingHorizontal: GUTTER },
  spaced: { paddingBottom: SPACE.md },
  header: { paddingTop: SPACE.xs },
  joinedFooter: { paddingTop: SPACE.md },
});
