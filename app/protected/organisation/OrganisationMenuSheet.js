import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, Sheet } from '../../../components/ui/index.js';
import { useOwnMemberships } from '../../../hooks/ownMemberships.js';

export function OrganisationMenuSheet({ selectedOrgId, onSelect, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: memberships = [] } = useOwnMemberships();
  const acceptedMemberships = memberships.filter(({ status }) => status === 'accepted');
  const applicationCount = memberships.filter(({ status }) => status === 'applied').length;

  function selectOrganisation(orgId) {
    onClose();
    onSelect(orgId);
  }

  function openScreen(name, params) {
    onClose();
    navigation.navigate(name, params);
  }

  return (
    <Sheet title={t('hub.menuTitle')} onClose={onClose}>
      <ListCard>
        {acceptedMemberships.map(({ orgId, orgName, role }) => (
          <ListRow
            key={orgId}
            role="radio"
            icon="briefcase"
            tone="brand"
            title={orgName}
            detail={t(`membership.states.${role}`)}
            isChecked={orgId === selectedOrgId}
            onPress={() => selectOrganisation(orgId)}
          />
        ))}
      </ListCard>
      <ListCard>
        <ListRow
          icon="user-check"
          title={t('hub.ownMembership')}
          detail={t('hub.ownMembershipHint')}
          onPress={() => openScreen('OrganisationDetail', { orgId: selectedOrgId })}
        />
        <ListRow
          icon="search"
          title={t('hub.findOrganisations')}
          detail={
            applicationCount > 0
              ? t('hub.openApplications', { count: applicationCount })
              : t('hub.findOrganisationsHint')
          }
          onPress={() => openScreen('OrganisationSearch')}
        />
      </ListCard>
    </Sheet>
  );
}
