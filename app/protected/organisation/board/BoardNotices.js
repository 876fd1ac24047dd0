import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '../../../../components/ui/index.js';
import { getToday } from '../../../../functions/domain/amsterdamTime.js';
import { removeDuplicates } from '../../../../functions/domain/arrays.js';
import { findUrgentVacancies } from '../../../../functions/domain/board.js';
import { useUpcomingBookings } from '../../../../hooks/bookings.js';
import { SHIFT_TYPE_STYLES } from '../../../../lib/design/shiftStyles.js';
import { formatDate } from '../../../../lib/format/dates.js';
import { formatEntryTitle } from '../../../../lib/format/rosterEntries.js';
import { formatList } from '../../../../lib/format/text.js';

function VacancyRow({ timing, entries, getAction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSingle = entries.length === 1;
  const leadsToOffer = !isSingle && entries.some((entry) => entry.isOffered);
  const posts = removeDuplicates(entries.map((entry) => entry.post));

  return (
    <ListRow
      icon="alert-triangle"
      tone="warning"
      title={t(`board.vacancies.${timing}`, { count: entries.length })}
      detail={isSingle ? formatEntryTitle(entries[0]) : formatList(posts)}
      onPress={
        leadsToOffer ? () => navigation.setParams({ section: 'offer', filter: 'all' }) : getAction(entries[0])?.onPress
      }
    />
  );
}

/** The rows below the board: urgent vacancies, and the user's first entry after today. */
export function BoardNotices({ orgId, entries, now, getAction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const vacancies = findUrgentVacancies(entries, now);
  const nextEntry = useUpcomingBookings()?.find((booking) => booking.orgId === orgId && booking.date > getToday(now));

  return (
    <ListCard>
      {vacancies && <VacancyRow {...vacancies} getAction={getAction} />}
      {nextEntry && (
        <ListRow
          {...SHIFT_TYPE_STYLES[nextEntry.type]}
          title={t('board.nextOwnEntry', { date: formatDate(nextEntry.date) })}
          detail={formatEntryTitle(nextEntry)}
          onPress={() => navigation.setParams({ section: 'roster', date: nextEntry.date })}
        />
      )}
    </ListCard>
  );
}
