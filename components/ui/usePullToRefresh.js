import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useAppearance } from '../../providers/AppearanceProvider.js';

/** Returns the `refreshControl` element for `query`. It spins for the user's own pull, not for background fetches. */
export function usePullToRefresh(query) {
  const { colors } = useAppearance();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQuery() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  if (!query) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={refreshQuery}
      tintColor={colors.secondaryText}
      colors={[colors.brand]}
      progressBackgroundColor={colors.card}
    />
  );
}
