import { useTranslation } from 'react-i18next';

import {
  Chip,
  ChipScroller,
  Column,
  MenuSheet,
  PeriodStepper,
  RoundButton,
  Row,
} from '../../../components/ui/index.js';
import { addDaysToDate } from '../../../functions/domain/dates.js';
import { isVacantEntry } from '../../../functions/domain/rosterPlanning.js';
import { formatDateRange } from '../../../lib/format/dates.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { DeleteEntriesSheet, OfferVacanciesSheet } from './BulkActionSheets.js';
import { CopyWeekSheet } from './CopyWeekSheet.js';
import { GoToDateSheet } from './GoToDateSheet.js';

/** Steps through the weeks, beside the menu of less frequent actions. */
export function WeekNavigation({ orgId, week, backlog, onDateChange, onStartSelection }) {
  const { t } = useTranslation();
  const { openSheet } = useSheets();

  function createBulkItem(ActionSheet, entries, rowProps) {
    const detail = t('common.shiftCount', { count: entries.length });
    const onPress = () => openSheet(ActionSheet, { orgId, week, entries });
    return entries.length > 0 && { ...rowProps, detail, onPress, requiresNetwork: true };
  }

  function openMenu() {
    const items = [
      {
        icon: 'calendar',
        title: t('rosterEditor.goToDate'),
        onPress: () => openSheet(GoToDateSheet, { week, backlog, onPick: onDateChange }),
      },
      { icon: 'check-circle', title: t('rosterSelection.start'), onPress: onStartSelection },
      createBulkItem(OfferVacanciesSheet, backlog.vacancies, { icon: 'send', title: t('rosterEditor.offerTitle') }),
      createBulkItem(DeleteEntriesSheet, backlog.drafts, {
        icon: 'trash-2',
        tone: 'danger',
        title: t('rosterEditor.deleteDrafts'),
      }),
    ];
    openSheet(MenuSheet, { title: t('common.moreActions'), items: items.filter(Boolean) });
  }

  return (
    <Row>
      <Column fills>
        <PeriodStepper
          title={formatDateRange(week.dateFrom, week.dateTo)}
          previousLabel={t('rosterEditor.previousWeek')}
          nextLabel={t('rosterEditor.nextWeek')}
          onPrevious={() => onDateChange(addDaysToDate(week.dateFrom, -7))}
          onNext={() => onDateChange(addDaysToDate(week.dateFrom, 7))}
        />
      </Column>
      <RoundButton icon="more-horizontal" label={t('common.moreActions')} onPress={openMenu} />
    </Row>
  );
}

export function WeekChips({ orgId, week, weekEntries, isVacantOnly, onVacantOnlyChange, onCopied }) {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  return (
    <ChipScroller>
      <Chip
        role="radio"
        label={t('rosterEditor.all')}
        isSelected={!isVacantOnly}
        onPress={() => onVacantOnlyChange(false)}
      />
      <Chip
        role="radio"
        label={t('rosterEditor.vacantFilter', { count: weekEntries.filter(isVacantEntry).length })}
        isSelected={isVacantOnly}
        onPress={() => onVacantOnlyChange(true)}
      />
      <Chip
        icon="copy"
        label={t('rosterCopy.title')}
        onPress={() => openSheet(CopyWeekSheet, { orgId, week, sourceEntries: weekEntries, onDone: onCopied })}
        requiresNetwork
      />
    </ChipScroller>
  );
}
