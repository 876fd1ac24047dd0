import { useTranslation } from 'react-i18next';

import { MemberList } from '../../../components/MemberList.js';
import { CoordinatorScreen } from './CoordinatorScreen.js';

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
