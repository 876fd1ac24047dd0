import { DAY_MS, getInstant, HOUR_MS, MINUTE_MS } from '../../functions/domain/amsterdamTime.js';
import { getResponseId } from '../../functions/domain/ids.js';
import { findPlaceByPostcode } from '../../functions/domain/places.js';
import { buildShift, DEFAULT_TIMES_BY_TYPE, getSeriesFields } from '../../functions/domain/shifts.js';
import { getRecord } from '../../functions/src/infrastructure/records.js';
import { SHIFT_OFFERS } from './shiftOffers.js';

async function postShifts({ firestore }, { poster, shiftIds, dates, type = 'practice_day', ...fields }) {
  const { practiceName } = await getRecord(firestore.doc(`profiles/${poster.id}`));
  const { placeName, postcode, lat, lon } = findPlaceByPostcode(poster.postcode);
  const commonFields = {
    posterName: poster.name,
    practiceName,
    placeName,
    postcode,
    lat,
    lon,
    type,
    ...DEFAULT_TIMES_BY_TYPE[type],
    ...getSeriesFields(shiftIds),
    ...fields,
  };
  const batch = firestore.batch();
  dates.forEach((date, index) =>
    batch.set(firestore.doc(`shifts/${shiftIds[index]}`), buildShift({ ...commonFields, date })),
  );
  await batch.commit();
}

async function seedResponse({ callFunction }, { poster, responder, shiftIds, dateIndexes, isMatched, ...input }) {
  const chosenIds = dateIndexes?.map((index) => shiftIds[index]) ?? shiftIds;
  await callFunction(responder, 'respondToShifts', { shiftIds: chosenIds, availability: 'full', ...input });
  for (const shiftId of isMatched ? chosenIds : []) {
    await callFunction(poster, 'matchResponse', { responseId: getResponseId(shiftId, responder.id) });
  }
}

export async function seedShifts(backend, people) {
  for (const [offerIndex, [offerId, { responses = [], ...offer }]] of Object.entries(SHIFT_OFFERS).entries()) {
    const poster = people[offer.posterId];
    const shiftIds = offer.dates.map((_, index) => `${offerId}-${index}`);
    const postedAt = Math.min(Date.now(), getInstant(offer.dates[0], '00:00')) - DAY_MS + offerIndex * MINUTE_MS;
    await postShifts(backend, { ...offer, poster, shiftIds, createdAt: new Date(postedAt) });
    for (const [responseIndex, { userId, ...response }] of responses.entries()) {
      backend.clock.now = postedAt + (20 + responseIndex) * HOUR_MS;
      await seedResponse(backend, { ...response, poster, responder: people[userId], shiftIds });
    }
  }
}
