import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListCard, MenuSheet, RoundButton, Row, showErrorToast, Touchable } from '../../../../components/ui/index.js';
import { getSavedCriteria } from '../../../../functions/domain/savedFilters.js';
import { useRequestPush } from '../../../../hooks/push.js';
import { useSetFilterNotify } from '../../../../hooks/savedFilters.js';
import { SPACE } from '../../../../lib/design/dimensions.js';
import { useSheets } from '../../../../providers/SheetProvider.js';
import { formatAreaCriteria } from '../formatCriteria.js';
import { DeleteFilterSheet } from './DeleteFilterSheet.js';
import { EditFilterSheet } from './EditFilterSheet.js';
import { FilterSummary } from './FilterSummary.js';
import { NotifySwitch } from './NotifySwitch.js';

export function SavedFilterCard({ savedFilter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSheet } = useSheets();
  const setFilterNotify = useSetFilterNotify();
  const requestPush = useRequestPush();
  const criteria = getSavedCriteria(savedFilter);
  const title = formatAreaCriteria(criteria);

  function runFilter() {
    navigation.popTo('Home', { screen: 'Search', params: { filterId: savedFilter.id } });
  }

  function setNotify(notify) {
    setFilterNotify.mutate({ filterId: savedFilter.id, notify }, { onError: showErrorToast });
    if (notify) {
      requestPush();
    }
  }

  function openMenu() {
    const editFilter = () => openSheet(EditFilterSheet, { savedFilter });
    const deleteFilter = () => openSheet(DeleteFilterSheet, { savedFilter });
    const items = [
      { icon: 'search', title: t('search.apply'), onPress: runFilter },
      { icon: 'edit-2', title: t('savedFilters.edit'), requiresNetwork: true, onPress: editFilter },
      {
        icon: 'trash-2',
        tone: 'danger',
        title: t('savedFilters.delete'),
        requiresNetwork: true,
        onPress: deleteFilter,
      },
    ];
    openSheet(MenuSheet, { title, items });
  }

  return (
    <ListCard>
      <Row align="flex-start" style={styles.summary}>
        <Touchable accessibilityHint={t('search.apply')} onPress={runFilter} style={styles.target}>
          <FilterSummary criteria={criteria} />
        </Touchable>
        <RoundButton icon="more-horizontal" label={t('savedFilters.actions', { title })} onPress={openMenu} />
      </Row>
      <NotifySwitch value={savedFilter.notify} onChange={setNotify} requiresNetwork />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: SPACE.md },
  target: { flex: 1 },
});
