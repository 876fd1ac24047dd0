import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InboxButton } from '../../../components/InboxButton.js';
import { Chip, QueryView, RoundButton, Row, Screen, ScreenHeader, SearchField } from '../../../components/ui/index.js';
import { resolveFilter } from '../../../functions/domain/savedFilters.js';
import { useAccount } from '../../../hooks/account.js';
import { useUpcomingBookings } from '../../../hooks/bookings.js';
import { useShiftSearch } from '../../../hooks/search.js';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { FilterChips } from './FilterChips.js';
import { FilterSheet } from './FilterSheet.js';
import { SaveFilterSheet } from './savedFilters/SaveFilterSheet.js';
import { SearchEmptyView } from './SearchEmptyView.js';
import { SearchResults } from './SearchResults.js';
import { useSearchCriteria } from './useSearchCriteria.js';

export function SearchScreen({ navigation }) {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const isCompact = useIsCompactLayout();
  const account = useAccount();
  const bookings = useUpcomingBookings();
  const { criteria, setCriteria, savedFilter } = useSearchCriteria();
  const [hidesConflicts, setHidesConflicts] = useState(false);
  const filter = useMemo(() => resolveFilter(criteria, account), [criteria, account]);
  const { radiusKm, placeName } = filter;
  const search = useShiftSearch(filter, hidesConflicts ? bookings : undefined);
  const isEmpty = search.data?.length === 0 && !search.hasNextPage;

  const openFilterSheet = () => openSheet(FilterSheet, { criteria, onApply: setCriteria });
  const openSaveSheet = () => openSheet(SaveFilterSheet, { criteria });
  const openSavedFilters = () => navigation.navigate('SavedFilters');

  const header = (
    <>
      <ScreenHeader
        overline={t(isCompact ? 'search.shortOverline' : 'search.overline', { radiusKm, placeName })}
        title={t('search.title')}
      >
        <RoundButton icon="bookmark" label={t('savedFilters.title')} onPress={openSavedFilters} />
        <InboxButton />
      </ScreenHeader>
      <Row>
        <SearchField
          placeholder={t('search.namePlaceholder')}
          value={criteria.nameText}
          onChange={(nameText) => setCriteria({ ...criteria, nameText })}
          fills
        />
        <RoundButton icon="sliders" label={t('search.filters')} onPress={openFilterSheet} />
      </Row>
      <FilterChips criteria={criteria} onPress={openFilterSheet}>
        <Chip
          role="checkbox"
          label={t('search.fitsAgenda')}
          isSelected={hidesConflicts}
          onPress={() => setHidesConflicts(!hidesConflicts)}
        />
        {savedFilter && <Chip icon="bookmark" label={t('savedFilters.saved')} onPress={openSavedFilters} />}
        {!savedFilter && !isEmpty && (
          <Chip icon="plus" label={t('savedFilters.save')} onPress={openSaveSheet} requiresNetwork />
        )}
      </FilterChips>
    </>
  );
  const empty = (
    <SearchEmptyView
      criteria={criteria}
      hidesConflicts={hidesConflicts}
      isNotified={Boolean(savedFilter?.notify)}
      onChange={setCriteria}
      onShowConflicts={() => setHidesConflicts(false)}
      onEdit={openFilterSheet}
      onSave={openSaveSheet}
    />
  );

  return (
    <Screen header={header} query={search}>
      <QueryView query={search}>
        {(shifts) => <SearchResults shifts={shifts} criteria={criteria} origin={filter} query={search} empty={empty} />}
      </QueryView>
    </Screen>
  );
}
