import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline.js';
import { isAccessError } from '../../lib/api/errors.js';
import { Button } from './Button.js';
import { EmptyView } from './EmptyView.js';
import { ErrorView } from './ErrorView.js';
import { InlineAlert } from './InlineAlert.js';
import { ScreenSection } from './Screen.js';
import { ScrollContent } from './ScrollContent.js';
import { SkeletonCards, SkeletonContent } from './Skeleton.js';
import { UnavailableView } from './UnavailableView.js';

/**
 * Fills a `Screen` with `children(data)`, or with the loading, offline, error or `unavailable` state of `query`.
 * Null data counts as unavailable unless `allowsNull`. A failed refresh keeps the content.
 */
export function QueryView({
  query,
  skeleton = <SkeletonCards />,
  unavailable = <UnavailableView />,
  allowsNull = false,
  children,
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data, error, refetch } = query;

  if ((data === null && !allowsNull) || (error && isAccessError(error))) {
    return <ScrollContent>{unavailable}</ScrollContent>;
  }
  if (data !== undefined) {
    return (
      <>
        {error && isOnline && (
          <ScreenSection>
            <InlineAlert
              tone="warning"
              message={t('states.refreshFailed')}
              action={<Button variant="link" label={t('common.retry')} onPress={refetch} />}
            />
          </ScreenSection>
        )}
        {children(data)}
      </>
    );
  }
  if (!isOnline) {
    return (
      <ScrollContent>
        <EmptyView
          icon="wifi-off"
          tone="neutral"
          title={t('states.offlineTitle')}
          message={t('states.offlineMessage')}
        />
      </ScrollContent>
    );
  }
  if (error) {
    return (
      <ScrollContent>
        <ErrorView error={error} onRetry={refetch} />
      </ScrollContent>
    );
  }
  return <SkeletonContent>{skeleton}</SkeletonContent>;
}
