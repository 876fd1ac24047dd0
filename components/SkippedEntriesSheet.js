import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { groupByKey } from '../functions/domain/arrays.js';
import { SHIFT_TYPE_STYLES } from '../lib/design/shiftStyles.js';
import { formatDateTitle } from '../lib/format/dates.js';
import { formatReason } from '../lib/format/errors.js';
import { formatEntryTitle } from '../lib/format/rosterEntries.js';
import { joinDetails } from '../lib/format/text.js';
import { Button, InlineAlert, ListCard, ListRow, Sheet } from './ui/index.js';

const ROWS_PER_PAGE = 20;

/** Names the roster entries that an action skipped, by reason. Each of `entries` has a `reason`. */
export function SkippedEntriesSheet({ doneTitle, entries, onClose }) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(ROWS_PER_PAGE);
  const entriesByReason = groupByKey(entries.slice(0, rowCount), (entry) => entry.reason);

  return (
    <Sheet
      overline={doneTitle}
      title={t('rosterSkipped.title', { count: entries.length })}
      actions={<Button label={t('common.done')} onPress={onClose} fills />}
      onClose={onClose}
    >
      {[...entriesByReason].map(([reason, reasonEntries]) => (
        <Fragment key={reason}>
          <InlineAlert tone="warning" message={formatReason(reason)} />
          <ListCard>
            {reasonEntries.map((entry) => (
              <ListRow
                key={entry.id}
                {...SHIFT_TYPE_STYLES[entry.type]}
                title={formatEntryTitle(entry)}
                detail={joinDetails(formatDateTitle(entry.date, 'shortDate'), entry.userName)}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
      {rowCount < entries.length && (
        <Button
          variant="link"
          label={t('rosterSkipped.showMore')}
          onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
        />
      )}
    </Sheet>
  );
}
