import { useTranslation } from 'react-i18next';

import { OfferEntriesSheet } from '../../../../components/OfferEntriesSheet.js';
import { formatDate } from '../../../../lib/format/dates.js';
import { formatEntryTitle } from '../../../../lib/format/rosterEntries.js';
import { joinDetails } from '../../../../lib/format/text.js';

/** Offers the user's own `entry` to the other members. */
export function TakeoverSheet({ organisation, entry, onClose }) {
  const { t } = useTranslation();
  return (
    <OfferEntriesSheet
      orgId={organisation.id}
      entries={[entry]}
      overline={joinDetails(formatDate(entry.date), formatEntryTitle(entry))}
      title={t('roster.actions.offer')}
      message={t('rosterOffer.takeoverMessage', { name: organisation.name })}
      onClose={onClose}
    />
  );
}
