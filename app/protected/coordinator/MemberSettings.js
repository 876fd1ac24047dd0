import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EndMembershipSheet } from '../../../components/EndMembershipSheet.js';
import { Button, ListCard, SectionTitle, SwitchRow } from '../../../components/ui/index.js';
import { useUserId } from '../../../providers/SessionProvider.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { MemberRoleSheet } from './MemberRoleSheet.js';

/** A coordinator who changes their own membership loses the console, and returns to the tabs. */
export function MemberSettings({ membership }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSheet } = useSheets();
  const isOwn = useUserId() === membership.userId;

  function handleRoleChanged() {
    if (isOwn) {
      navigation.popToTop();
    }
  }

  function confirmRole(isCoordinator) {
    openSheet(MemberRoleSheet, {
      membership,
      role: isCoordinator ? 'coordinator' : 'member',
      onChanged: handleRoleChanged,
    });
  }

  function confirmEnd() {
    openSheet(EndMembershipSheet, { membership, onEnded: isOwn ? navigation.popToTop : navigation.goBack });
  }

  return (
    <>
      <SectionTitle title={t('memberRoles.title')} />
      <ListCard>
        <SwitchRow
          icon="shield"
          title={t('membership.states.coordinator')}
          detail={t('memberRoles.hint')}
          value={membership.role === 'coordinator'}
          onChange={confirmRole}
          requiresNetwork
        />
      </ListCard>
      <Button
        variant="danger"
        label={t(isOwn ? 'membership.leave.open' : 'membership.remove.open')}
        onPress={confirmEnd}
        requiresNetwork
      />
    </>
  );
}
