import { useTranslation } from 'react-i18next';

import { RoundButton, StackHeader } from '../../../components/ui/index.js';
import { getWeekNumber } from '../../../functions/domain/dates.js';
import { joinDetails } from '../../../lib/format/text.js';

/** `mode` comes from `useEditorMode`. */
export function EditorHeader({ week, mode, onAdd, onSelectAll }) {
  const { t } = useTranslation();
  const overline = joinDetails(t('hub.console'), t('calendar.week', { week: getWeekNumber(week.dateFrom) }));

  if (mode.selectedIds) {
    return (
      <StackHeader
        overline={overline}
        title={t('rosterSelection.count', { count: mode.selectedIds.length })}
        onBack={mode.leaveMode}
        isModal
      >
        <RoundButton icon="check-square" label={t('rosterSelection.selectAll')} onPress={onSelectAll} />
      </StackHeader>
    );
  }
  return (
    <StackHeader overline={overline} title={t('console.titles.RosterEditor')}>
      {mode.member ? (
        <RoundButton icon="check" label={t('rosterAssignment.stop')} onPress={mode.leaveMode} isPrimary />
      ) : (
        <RoundButton icon="plus" label={t('rosterEntry.add')} onPress={onAdd} requiresNetwork />
      )}
    </StackHeader>
  );
}
