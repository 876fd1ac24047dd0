import { useTranslation } from 'react-i18next';

import { CoordinatorScreen } from '../../../components/CoordinatorScreen.js';
import { MemberList } from '../../../components/MemberList.js';

export function MemberManagementScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { orgId } = route.params;
  return (
    <CoordinatorScreen orgId={orgId} title={t('console.titles.MemberManagement')}>
      <MemberList
        orgId={orgId}
        onPress={(member) => navigation.navigate('MembershipDetail', { orgId, userId: member.id })}
      />
    </CoordinatorScreen>
  );
}
