import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, InlineAlert, SkeletonCards, VirtualList } from '../../../components/ui/index.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';

const FIRST_CARD_INDEX = 1;

/** Returns a ref for the list, which scrolls once to each new item for which `isLatestItem` holds. */
function useScrollToLatestItem(items, isLatestItem) {
  const listRef = useRef(null);
  const index = items.findIndex(isLatestItem);
  const itemId = items[index]?.id;
  const scrollToItem = useEffectEvent(() => {
    if (index > FIRST_CARD_INDEX) {
      listRef.current.scrollToIndex({ index, animated: true });
    }
  });
  useEffect(() => scrollToItem(), [itemId]);
  return listRef;
}

/** A `VirtualList` whose last items come from `historyQuery`, which pages on scroll. */
export function HistoryList({ items, isLatestItem, historyQuery, empty, ...listProps }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const listRef = useScrollToLatestItem(items, isLatestItem);
  const isLoading = isOnline && historyQuery.data === undefined && !historyQuery.error;
  const errorAlert = isOnline && historyQuery.error && (
    <InlineAlert
      tone="warning"
      message={t('myShifts.historyFailed')}
      action={<Button variant="link" label={t('common.retry')} onPress={historyQuery.refetch} />}
    />
  );
  return (
    <VirtualList
      ref={listRef}
      items={items}
      query={historyQuery}
      empty={isLoading ? <SkeletonCards /> : empty}
      footer={errorAlert}
      {...listProps}
    />
  );
}
