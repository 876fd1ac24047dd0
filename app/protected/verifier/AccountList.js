import { useNavigation } from '@react-navigation/native';

import { ListCardItem, QueryView, SkeletonRows, VirtualList } from '../../../components/ui/index.js';
import { useNow } from '../../../hooks/useNow.js';
import { AccountBadge } from './AccountBadge.js';
import { AccountRow } from './AccountRow.js';

/** The accounts of a paged `query`. Only a status other than verified gets a badge. */
export function AccountList({ query, ...listProps }) {
  const navigation = useNavigation();
  const now = useNow();

  function renderItem(account, index) {
    return (
      <ListCardItem isFirst={index === 0} isLast={index === query.data.length - 1}>
        <AccountRow
          account={account}
          trailing={account.status !== 'verified' && <AccountBadge account={account} now={now} />}
          onPress={() => navigation.navigate('AccountReview', { userId: account.id })}
        />
      </ListCardItem>
    );
  }

  return (
    <QueryView query={query} skeleton={<SkeletonRows />}>
      {(accounts) => <VirtualList items={accounts} renderItem={renderItem} query={query} isJoined {...listProps} />}
    </QueryView>
  );
}
