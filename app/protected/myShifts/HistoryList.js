import { useTranslation } from 'react-i18next';

import { Button, InlineAlert, SkeletonCards, VirtualList } from '../../../components/ui/index.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';

/** A `VirtualList` whose last items come from `historyQuery`, which pages on scroll. */
export function HistoryList({ historyQuery, empty, ...listProps }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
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
      query={historyQuery}
      empty={isLoading ? <SkeletonCards /> : empty}
      footer={errorAlert}
      {...listProps}
    />
  );
}
