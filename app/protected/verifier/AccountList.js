import { AccountRow } from '../../../components/AccountRow.js';
import { RowList } from '../../../components/RowList.js';
import { QueryView, SkeletonRows } from '../../../components/ui/index.js';

/** The accounts of a paged `query`. */
export function AccountList({ query, ...listProps }) {
  return (
    <QueryView query={query} skeleton={<SkeletonRows />}>
      {(accounts) => (
        <RowList
          items={accounts}
          renderRow={(account) => <AccountRow account={account} />}
          query={query}
          {...listProps}
        />
      )}
    </QueryView>
  );
}
