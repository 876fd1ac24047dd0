import { useMemo } from 'react';

import { getAgendaFit } from '../../../functions/domain/agendaFit.js';
import { resolveResponseWindow } from '../../../functions/domain/responses.js';
import { useUpcomingBookings } from '../../../hooks/bookings.js';
import { useOpenSeriesShifts } from '../../../hooks/shifts.js';
import { canSendResponse } from './canSendResponse.js';

function getOptionState(shift, { ownResponses, bookings, offer }) {
  if (
    !canSendResponse(
      ownResponses.find((response) => response.shiftId === shift.id),
      shift,
    )
  ) {
    return 'responded';
  }
  const window = resolveResponseWindow(shift, offer);
  return window ? getAgendaFit(bookings, { ...window, type: shift.type }).kind : 'outsideShift';
}

/**
 * Returns the open shifts in the series of `shift`, each with a `state` for the offered times: responded,
 * outsideShift, or a kind of `getAgendaFit`.
 */
export function useResponseOptions(shift, ownResponses, { availability, availFrom, availTo }) {
  const { data: seriesShifts } = useOpenSeriesShifts(shift);
  const bookings = useUpcomingBookings();

  return useMemo(() => {
    const context = {
      ownResponses: ownResponses ?? [],
      bookings: bookings ?? [],
      offer: { availability, availFrom, availTo },
    };
    return (seriesShifts ?? [shift]).map((option) => ({ ...option, state: getOptionState(option, context) }));
  }, [shift, seriesShifts, ownResponses, bookings, availability, availFrom, availTo]);
}
