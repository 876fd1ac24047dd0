import { useTranslation } from 'react-i18next';

import { ShiftCard } from '../../../../components/ShiftCard.js';
import { Badge, Button, ListCard, ListRow } from '../../../../components/ui/index.js';
import { getDurationMinutes, hasEnded } from '../../../../functions/domain/periods.js';
import { isVacantEntry } from '../../../../functions/domain/rosterPlanning.js';
import { SHIFT_TYPE_STYLES } from '../../../../lib/design/shiftStyles.js';
import { formatDateTitle } from '../../../../lib/format/dates.js';
import { formatDuration } from '../../../../lib/format/numbers.js';
import { formatEntryTitle } from '../../../../lib/format/rosterEntries.js';
import { joinDetails } from '../../../../lib/format/text.js';
import { useUserId } from '../../../../providers/SessionProvider.js';

function createStateBadge(t, entry, now) {
  if (hasEnded(entry, now)) {
    return null;
  }
  if (entry.isOffered) {
    return <Badge tone="warning" label={t('roster.offered')} />;
  }
  return isVacantEntry(entry) ? <Badge label={t('roster.vacant')} /> : null;
}

/** The user's own entries on one day, each with its action. */
export function OwnEntryCards({ entries, placeName, now, getAction }) {
  const { t } = useTranslation();
  return entries.map((entry) => {
    const action = getAction(entry);
    return (
      <ShiftCard
        key={entry.id}
        shift={entry}
        title={entry.post}
        detail={joinDetails(placeName, formatDuration(getDurationMinutes(entry)))}
        badges={createStateBadge(t, entry, now)}
        action={action && <Button variant="link" {...action} />}
      />
    );
  });
}

/** The user's own entries on several days. A row selects its day. */
export function OwnEntryRows({ entries, now, onSelectDate }) {
  const { t } = useTranslation();
  return (
    <ListCard>
      {entries.map((entry) => (
        <ListRow
          key={entry.id}
          {...SHIFT_TYPE_STYLES[entry.type]}
          title={formatDateTitle(entry.date)}
          detail={formatEntryTitle(entry)}
          trailing={createStateBadge(t, entry, now)}
          onPress={() => onSelectDate(entry.date)}
        />
      ))}
    </ListCard>
  );
}

/** Everyone's entries on one day. */
export function TeamEntryRows({ entries, now, getAction }) {
  const { t } = useTranslation();
  const userId = useUserId();
  return (
    <ListCard>
      {entries.map((entry) => {
        const action = getAction(entry);
        const ownBadge = entry.userId === userId && <Badge tone="brand" label={t('roster.you')} />;
        return (
          <ListRow
            key={entry.id}
            {...SHIFT_TYPE_STYLES[entry.type]}
            title={entry.userName ?? t(hasEnded(entry, now) ? 'roster.unfilled' : 'roster.nobody')}
            detail={formatEntryTitle(entry)}
            trailing={createStateBadge(t, entry, now) ?? ownBadge}
            accessibilityHint={action?.label}
            onPress={action?.onPress}
          />
        );
      })}
    </ListCard>
  );
}
