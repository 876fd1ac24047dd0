import { findPlaceByPostcode } from '../../../functions/domain/places.js';
import { DEFAULT_TIMES_BY_TYPE } from '../../../functions/domain/shifts.js';
import { getHomePlace } from '../../../functions/domain/users.js';

export function getFirstShiftValues(account, profile) {
  return {
    type: 'practice_day',
    ...DEFAULT_TIMES_BY_TYPE.practice_day,
    dates: [],
    practiceName: profile.practiceName,
    place: findPlaceByPostcode(account.postcode ?? '') ?? getHomePlace(account),
    address: null,
    rateText: null,
    notes: null,
  };
}

/** Both parts of a partial match give the times that the user posted, not the trimmed ones. */
export function getCopiedValues(shift) {
  const { start, end } = shift.originalPeriod ?? shift.partialMatch?.originalPeriod ?? shift;
  const { type, practiceName, placeName, postcode, lat, lon, address, rateText, notes } = shift;
  return {
    type,
    start,
    end,
    dates: [],
    practiceName,
    place: { placeName, postcode, lat, lon },
    address,
    rateText,
    notes,
  };
}
