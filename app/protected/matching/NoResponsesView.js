import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, EmptyView } from '../../../components/ui/index.js';

export function NoResponsesView({ shiftId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyView icon="users" title={t('common.noResponses')} message={t('responses.emptyMessage')}>
      <Button
        label={t('shiftActions.findLocums')}
        onPress={() => navigation.navigate('AvailableLocums', { shiftId })}
      />
    </EmptyView>
  );
}
