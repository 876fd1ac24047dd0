import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, EmptyView } from '../../../components/ui/index.js';
import { ACCESS } from '../../../functions/domain/access.js';
import { useAccount } from '../../../hooks/account.js';

export function InboxEmptyView() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isVerified = ACCESS.verified(useAccount());
  const message = isVerified ? t('inbox.emptyMessage') : t('inbox.emptyMessageUnverified');
  return (
    <EmptyView icon="bell" title={t('inbox.emptyTitle')} message={message}>
      {isVerified && <Button label={t('inbox.createFilter')} onPress={() => navigation.navigate('SavedFilters')} />}
    </EmptyView>
  );
}
