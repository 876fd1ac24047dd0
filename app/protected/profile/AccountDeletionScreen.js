import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button, EmptyView, Screen, ScrollContent } from '../../../components/ui/index.js';
import { useIsDeletingAccount } from '../../../hooks/privacy.js';
import { useSignOut } from '../../../hooks/session.js';
import { useAppearance } from '../../../providers/AppearanceProvider.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { DeleteAccountSheet } from './DeleteAccountSheet.js';

/** What an account sees from the start of its deletion: the progress, or the way to finish an interrupted one. */
export function AccountDeletionScreen() {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { openSheet } = useSheets();
  const signOut = useSignOut();
  const isDeleting = useIsDeletingAccount();
  const keyPrefix = `privacy.deletion.${isDeleting ? 'running' : 'interrupted'}`;

  return (
    <Screen>
      <ScrollContent>
        <EmptyView icon="trash-2" tone="neutral" title={t(`${keyPrefix}.title`)} message={t(`${keyPrefix}.detail`)}>
          {isDeleting ? (
            <ActivityIndicator color={colors.brand} />
          ) : (
            <>
              <Button
                label={t('privacy.deletion.finish')}
                requiresNetwork
                onPress={() => openSheet(DeleteAccountSheet)}
              />
              <Button variant="secondary" label={t('auth.signOut')} onPress={signOut} />
            </>
          )}
        </EmptyView>
      </ScrollContent>
    </Screen>
  );
}
