import { findPlaceByPostcode } from '../../domain/places.js';

/** Returns the fields of an `organisations` document that follow from the typed details. */
export function buildOrganisationDetails({ name, address, postcode, kvkNumber }) {
  const { placeName, lat, lon } = findPlaceByPostcode(postcode);
  return { name, address, postcode, kvkNumber, place: placeName, lat, lon };
}
