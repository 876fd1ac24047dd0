import { useTranslation } from 'react-i18next';

import { PushHint } from '../../../../components/PushHint.js';
import {
  Button,
  EmptyView,
  QueryView,
  RoundButton,
  Screen,
  showToast,
  StackHeader,
  VirtualList,
} from '../../../../components/ui/index.js';
import { MAX_SAVED_FILTER_COUNT } from '../../../../functions/domain/limits.js';
import { useNeedsPushHint } from '../../../../hooks/push.js';
import { useSavedFilters } from '../../../../hooks/savedFilters.js';
import { formatReason } from '../../../../lib/format/errors.js';
import { useSheets } from '../../../../providers/SheetProvider.js';
import { EditFilterSheet } from './EditFilterSheet.js';
import { SavedFilterCard } from './SavedFilterCard.js';

function renderFilter(savedFilter) {
  return <SavedFilterCard savedFilter={savedFilter} />;
}

export function SavedFiltersScreen() {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const query = useSavedFilters();
  const needsPushHint = useNeedsPushHint();
  const filterCount = query.data?.length ?? 0;
  const max = MAX_SAVED_FILTER_COUNT;

  function addFilter() {
    if (filterCount < max) {
      openSheet(EditFilterSheet);
    } else {
      showToast({ title: formatReason({ reason: 'TOO_MANY_FILTERS', max }), icon: 'bookmark', tone: 'warning' });
    }
  }

  const header = (
    <StackHeader
      overline={filterCount > 0 && t('savedFilters.count', { filterCount, max })}
      title={t('savedFilters.title')}
    >
      <RoundButton icon="plus" label={t('savedFilters.add')} onPress={addFilter} requiresNetwork />
    </StackHeader>
  );
  const empty = (
    <EmptyView icon="bookmark" title={t('savedFilters.emptyTitle')} message={t('savedFilters.emptyMessage')}>
      <Button label={t('inbox.createFilter')} onPress={addFilter} requiresNetwork />
    </EmptyView>
  );

  return (
    <Screen header={header} query={query}>
      <QueryView query={query}>
        {(savedFilters) => (
          <VirtualList
            items={savedFilters}
            renderItem={renderFilter}
            query={query}
            header={needsPushHint && savedFilters.some(({ notify }) => notify) && <PushHint />}
            empty={empty}
          />
        )}
      </QueryView>
    </Screen>
  );
}
