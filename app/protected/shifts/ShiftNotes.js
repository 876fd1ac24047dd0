import { useTranslation } from 'react-i18next';

import { InlineAlert } from '../../../components/ui/index.js';
import { getAgendaFit } from '../../../functions/domain/agendaFit.js';
import { canReplaceResponse } from '../../../functions/domain/responseReplacement.js';
import { getCoverage } from '../../../functions/domain/responses.js';
import { useUpcomingBookings } from '../../../hooks/bookings.js';
import { RESPONSE_STATUS_STYLES } from '../../../lib/design/shiftStyles.js';
import { formatDate, formatTimeRange } from '../../../lib/format/dates.js';

const FITTING_KINDS = ['free', 'sameDay'];

export function AgendaFitNote({ shift }) {
  const { t } = useTranslation();
  const bookings = useUpcomingBookings();
  if (!bookings) {
    return null;
  }
  const { kind, booking } = getAgendaFit(bookings, shift);
  const parameters = booking ? { date: formatDate(booking.date), times: formatTimeRange(booking) } : {};
  return (
    <InlineAlert
      tone={FITTING_KINDS.includes(kind) ? 'success' : 'warning'}
      message={t(`shiftDetail.agendaFit.${kind}`, parameters)}
    />
  );
}

/** The state of the user's own `response`, with an optional link as `action`. */
export function ResponseNote({ shift, response, action }) {
  const { t } = useTranslation();
  const { coveredPeriod, hasFullCoverage } = getCoverage(response, shift);
  const style = RESPONSE_STATUS_STYLES[response.status];
  if (response.status !== 'sent' || hasFullCoverage || !coveredPeriod) {
    return <InlineAlert {...style} message={t(`shiftDetail.responseNotes.${response.status}`)} action={action} />;
  }
  const times = formatTimeRange(coveredPeriod);
  return canReplaceResponse(response, shift) ? (
    <InlineAlert tone="warning" message={t('shiftDetail.timesChanged', { times })} action={action} />
  ) : (
    <InlineAlert {...style} message={t('shiftDetail.partialOffer', { times })} action={action} />
  );
}

/** Says why a shift with effective `status` takes no responses. */
export function ClosedShiftNote({ shift, status }) {
  const { t } = useTranslation();
  return shift.cancelledAt ? (
    <InlineAlert tone="danger" message={t('shiftDetail.statusNotes.cancelled')} />
  ) : (
    <InlineAlert message={t(`shiftDetail.statusNotes.${status}`)} />
  );
}
