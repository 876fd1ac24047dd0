import { useNavigation } from '@react-navigation/native';

import { useIsCompactLayout } from '../hooks/useIsCompactLayout.js';
import { formatRoleAndPlace } from '../lib/format/people.js';
import { AccountBadge } from './AccountBadge.js';
import { Avatar, ListRow } from './ui/index.js';

/** Opens the verifier's view of `account`. Only a status other than verified gets a badge. */
export function AccountRow({ account }) {
  const navigation = useNavigation();
  const hasBadge = account.status !== 'verified';
  const hidesAvatar = useIsCompactLayout() && hasBadge;
  return (
    <ListRow
      leading={!hidesAvatar && <Avatar name={account.name} />}
      title={account.name}
      detail={formatRoleAndPlace(account)}
      trailing={hasBadge && <AccountBadge account={account} />}
      onPress={() => navigation.push('AccountReview', { userId: account.id })}
    />
  );
}
