import { useTranslation } from 'react-i18next';

import { CountBubble, Icon, ListRow } from './ui/index.js';

/**
 * A `ListRow` that leads to `count` items awaiting a decision, or to at least that many with `hasNextPage`.
 * It keeps its own `detail` until `count` has loaded.
 */
export function QueueRow({ count, hasNextPage = false, ...rowProps }) {
  const { t } = useTranslation();
  if (count === undefined) {
    return <ListRow detail="–" {...rowProps} />;
  }
  if (count === 0) {
    return <ListRow {...rowProps} tone="success" detail={t('console.nothingAwaiting')} />;
  }
  const trailing = (
    <>
      <CountBubble count={count} />
      <Icon name="chevron-right" color="secondaryText" />
    </>
  );
  return (
    <ListRow
      {...rowProps}
      tone="warning"
      detail={t(hasNextPage ? 'console.moreAwaitingReview' : 'console.awaitingReview', { count })}
      trailing={trailing}
    />
  );
}
