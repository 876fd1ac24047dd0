import { useTranslation } from 'react-i18next';

import { ShiftCard } from '../../../components/ShiftCard.js';
import { InlineAlert, QueryView, ScrollContent } from '../../../components/ui/index.js';
import { hasEnded } from '../../../functions/domain/periods.js';
import { useListedResponse } from '../../../hooks/ownResponses.js';
import { useNow } from '../../../hooks/useNow.js';
import { formatDateTitle } from '../../../lib/format/dates.js';
import { joinDetails } from '../../../lib/format/text.js';
import { ResponseNote } from './ShiftNotes.js';

/** Stands in for a shift that is not on the phone, with the summary that the user's own response holds. */
export function OfflineShiftSummary({ shiftId, shiftQuery }) {
  const { t } = useTranslation();
  const now = useNow();
  const response = useListedResponse(shiftId);
  if (!response) {
    return <QueryView query={shiftQuery} />;
  }

  const { shift } = response;
  return (
    <ScrollContent>
      <ShiftCard
        shift={shift}
        title={formatDateTitle(shift.date)}
        detail={joinDetails(shift.practiceName, shift.placeName)}
      />
      {!hasEnded(shift, now) && <ResponseNote shift={shift} response={response} />}
      <InlineAlert icon="wifi-off" tone="neutral" message={t('shiftDetail.summaryOnly')} />
    </ScrollContent>
  );
}
