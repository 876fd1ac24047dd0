import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, IconTile, ListRow, Text } from '../../../components/ui/index.js';
import { isVacantEntry } from '../../../functions/domain/rosterPlanning.js';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout.js';
import { SHIFT_TYPE_STYLES } from '../../../lib/design/shiftStyles.js';
import { formatDate } from '../../../lib/format/dates.js';
import { formatEntryTitle } from '../../../lib/format/rosterEntries.js';
import { joinDetails } from '../../../lib/format/text.js';

const IS_CHECKED_BY_CONTROL = { checked: true, checkedLink: true, unchecked: false };

/** `control` and `warning` come from `entryStates.js`. `showsDraft` marks a draft among published entries. */
export const EntryRow = memo(function EntryRow({ entry, control, warning, showsDraft, onPress, onLongPress }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const title = formatEntryTitle(entry);
  const detail = joinDetails(
    entry.userName ?? t('roster.nobody'),
    showsDraft && t('rosterEditor.draft'),
    entry.isOffered && t('roster.offered'),
    entry.invoiceId && t('rosterEditor.invoiced'),
  );
  const warningLabel = warning && t(`rosterEditor.warnings.${warning}`);
  const vacancyText = (
    <Text variant="label" color="danger">
      {detail}
    </Text>
  );

  return (
    <ListRow
      dimsOffline={false}
      leading={!isCompact && <IconTile {...SHIFT_TYPE_STYLES[entry.type]} />}
      title={title}
      detail={isVacantEntry(entry) ? vacancyText : detail}
      aria-label={joinDetails(formatDate(entry.date), title, detail, warningLabel)}
      trailing={warning && <Badge tone={warning === 'doubleBooked' ? 'danger' : 'warning'} label={warningLabel} />}
      isChecked={IS_CHECKED_BY_CONTROL[control]}
      onPress={() => onPress(entry, control)}
      onLongPress={() => onLongPress(entry)}
      requiresNetwork
    />
  );
});
