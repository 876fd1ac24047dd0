import { useTranslation } from 'react-i18next';

import { ActionBar, Button, Column, EmptyView, QueryView, Screen, Skeleton } from '../../components/ui/index.js';
import { useSignOut } from '../../hooks/session.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';

/** Shown to a signed-in user until their account has loaded, and if it turns out that they have none. */
export function AccountLoadingScreen({ accountQuery }) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const isLoading = useIsOnline() && accountQuery.data === undefined && !accountQuery.error;
  const headerSkeleton = (
    <Column gap="sm">
      <Skeleton width="45%" height={12} />
      <Skeleton width="35%" height={28} />
    </Column>
  );

  return (
    <Screen header={isLoading && headerSkeleton}>
      <QueryView
        query={accountQuery}
        unavailable={<EmptyView icon="user-x" title={t('auth.noAccountTitle')} message={t('auth.noAccountMessage')} />}
      >
        {() => null}
      </QueryView>
      {!isLoading && (
        <ActionBar>
          <Button variant="secondary" label={t('auth.signOut')} onPress={signOut} fills />
        </ActionBar>
      )}
    </Screen>
  );
}
