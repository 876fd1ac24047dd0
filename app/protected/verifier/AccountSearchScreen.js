import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Chip,
  ChipScroller,
  EmptyView,
  Screen,
  SearchField,
  StackHeader,
} from '../../../components/ui/index.js';
import { useAccountSearch } from '../../../hooks/accountReviews.js';
import { AccountList } from './AccountList.js';

const STATUS_FILTERS = [null, 'verified', 'suspended', 'rejected', 'pending'];
const EMPTY_FILTERS = { searchText: '', status: null };

export function AccountSearchScreen() {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const query = useAccountSearch(filters);

  const header = (
    <>
      <StackHeader overline={t('verifier.overline')} title={t('verifier.searchTitle')} />
      <SearchField
        placeholder={t('verifier.searchPlaceholder')}
        value={filters.searchText}
        onChange={(searchText) => setFilters({ ...filters, searchText })}
        autoCapitalize="none"
      />
      <ChipScroller>
        {STATUS_FILTERS.map((status) => (
          <Chip
            key={String(status)}
            role="radio"
            label={status ? t(`accountStatuses.${status}`) : t('verifier.allStatuses')}
            isSelected={filters.status === status}
            onPress={() => setFilters({ ...filters, status })}
          />
        ))}
      </ChipScroller>
    </>
  );
  const empty = (
    <EmptyView icon="search" title={t('verifier.noResultsTitle')} message={t('verifier.noResultsMessage')}>
      <Button variant="secondary" label={t('verifier.showAll')} onPress={() => setFilters(EMPTY_FILTERS)} />
    </EmptyView>
  );

  return (
    <Screen header={header} query={query}>
      <AccountList query={query} empty={empty} />
    </Screen>
  );
}
