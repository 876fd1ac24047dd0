import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView, RoundButton, Row, Screen, ScreenHeader, SearchField } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/account.js';
import { useShiftSearch } from '../../../hooks/search.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { DEFAULT_CRITERIA, resolveFilter } from './criteria.js';
import { FilterChips } from './FilterChips.js';
import { FilterSheet } from './FilterSheet.js';
import { SearchEmptyView } from './SearchEmptyView.js';
import { SearchResults } from './SearchResults.js';

export function SearchScreen() {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const account = useAccount();
  const [criteria, setCriteria] = useState(DEFAULT_CRITERIA);
  const filter = useMemo(() => resolveFilter(criteria, account), [criteria, account]);
  const search = useShiftSearch(filter);

  function openFilterSheet() {
    openSheet(FilterSheet, { criteria, onApply: setCriteria });
  }

  const header = (
    <>
      <ScreenHeader
        overline={t('search.overline', { radiusKm: filter.radiusKm, placeName: filter.placeName })}
        title={t('search.title')}
      />
      <Row>
        <SearchField
          placeholder={t('search.namePlaceholder')}
          value={criteria.nameText}
          onChange={(nameText) => setCriteria({ ...criteria, nameText })}
          fills
        />
        <RoundButton icon="sliders" label={t('search.filters')} onPress={openFilterSheet} />
      </Row>
      <FilterChips criteria={criteria} onPress={openFilterSheet} />
    </>
  );
  const empty = <SearchEmptyView criteria={criteria} onChange={setCriteria} onEdit={openFilterSheet} />;

  return (
    <Screen header={header} query={search}>
      <QueryView query={search}>
        {(shifts) => <SearchResults shifts={shifts} origin={filter} query={search} empty={empty} />}
      </QueryView>
    </Screen>
  );
}
