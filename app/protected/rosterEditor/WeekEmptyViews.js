import { useTranslation } from 'react-i18next';

import { Button, EmptyView } from '../../../components/ui/index.js';
import { addDaysToDate } from '../../../functions/domain/dates.js';
import { getWeekRange, listEntriesInRange } from '../../../functions/domain/rosterPlanning.js';
import { useEntriesAroundWeek } from '../../../hooks/rosterEditor.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { CopyWeekSheet } from './CopyWeekSheet.js';

export function NoVacanciesView({ onShowAll }) {
  const { t } = useTranslation();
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

/** Offers a copy of the week before `week`, if that one has entries. */
export function NoEntriesView({ orgId, week, onAdd, onCopied }) {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const previousWeek = getWeekRange(addDaysToDate(week.dateFrom, -7));
  const sourceEntries = listEntriesInRange(useEntriesAroundWeek(orgId, previousWeek).data ?? [], previousWeek);

  return (
    <EmptyView icon="calendar" title={t('rosterEditor.emptyTitle')} message={t('rosterEditor.emptyMessage')}>
      <Button icon="plus" label={t('rosterEditor.fillWeek')} onPress={onAdd} requiresNetwork />
      {sourceEntries.length > 0 && (
        <Button
          variant="tinted"
          icon="copy"
          label={t('rosterCopy.previousWeek')}
          onPress={() => openSheet(CopyWeekSheet, { orgId, week: previousWeek, sourceEntries, onDone: onCopied })}
          requiresNetwork
        />
      )}
    </EmptyView>
  );
}
