import { useTranslation } from 'react-i18next';

import { Button, EmptyView } from '../../../components/ui/index.js';

/** `isFiltered` means that the week has entries, none of them vacant. */
export function WeekEmptyView({ isFiltered, onAdd, onShowAll }) {
  const { t } = useTranslation();
  if (isFiltered) {
    return (
      <EmptyView
        icon="check"
        tone="success"
        title={t('rosterEditor.filledTitle')}
        message={t('rosterEditor.filledMessage')}
      >
        <Button variant="secondary" label={t('rosterEditor.showAll')} onPress={onShowAll} />
      </EmptyView>
    );
  }
  return (
    <EmptyView icon="calendar" title={t('rosterEditor.emptyTitle')} message={t('rosterEditor.emptyMessage')}>
      <Button icon="plus" label={t('rosterEditor.fillWeek')} onPress={onAdd} requiresNetwork />
    </EmptyView>
  );
}
