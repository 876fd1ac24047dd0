import { composeIBAN } from 'ibantools';

import { DAY_MS } from '../../functions/domain/amsterdamTime.js';
import { getMembershipId } from '../../functions/domain/ids.js';
import { buildMembership } from '../../functions/domain/organisations.js';
import { findPlaceByPostcode } from '../../functions/domain/places.js';
import { normaliseSearchText } from '../../functions/domain/text.js';
import { createAccount } from '../createAccount.js';

const NAMES_BY_POSTCODE = {
  3431: ['Anouk Verhoeven', 'Bas Timmermans', 'Carlijn de Wit', 'Derk Jan Postma', 'Esra Demir', 'Floris van Leeuwen'],
  3401: ['Gijs Brouwer', 'Hanneke Vos', 'Ilse Meijer', 'Jeroen de Graaf', 'Karima Bouzid', 'Lars Hoekstra'],
  3991: ['Maud Jacobs', 'Niels van Dijk', 'Olga Petrova', 'Priya Ramdin', 'Quinten Smeets', 'Roos van den Berg'],
  4131: ['Sem Koster', 'Tessa Prins', 'Uma Kalloe', 'Victor Blom', 'Wendy Chen', 'Xander Kok'],
  3411: ['Yara Huisman', 'Zeger Dekker', 'Aafke Wiersma', 'Boris Maas', 'Chantal Martina', 'Diederik Bos'],
};
const FIRST_SERIAL_NUMBER = 201;
const MEMBERSHIP_AGE_MS = 180 * DAY_MS;

/** Register, phone, KvK and account numbers are runs of zeros, so none is real. */
function buildAccountFields({ name, postcode, serialNumber }) {
  const { placeName, lat, lon } = findPlaceByPostcode(postcode);
  const padSerialNumber = (length) => String(serialNumber).padStart(length, '0');
  return {
    id: normaliseSearchText(name),
    name,
    role: serialNumber % 3 === 0 ? 'locum' : 'practice_holder',
    registerNumber: padSerialNumber(11),
    phone: `+316${padSerialNumber(8)}`,
    postcode: `${postcode} AB`,
    houseNumber: String(serialNumber),
    homePlace: placeName,
    homeLat: lat,
    homeLon: lon,
    billing: {
      businessName: `${name}, huisarts`,
      address: `Voorbeeldstraat ${serialNumber}`,
      postcode: `${postcode} AB`,
      place: placeName,
      kvkNumber: padSerialNumber(8),
      iban: composeIBAN({ countryCode: 'NL', bban: `TEST${padSerialNumber(10)}` }),
    },
  };
}

/** Adds the GPs that a full roster needs beside the test logins. */
export function seedRosterMembers(backend, organisation) {
  const createdAt = new Date(Date.now() - MEMBERSHIP_AGE_MS);
  const members = Object.entries(NAMES_BY_POSTCODE).flatMap(([postcode, names]) =>
    names.map((name) => ({ name, postcode })),
  );
  return Promise.all(
    members.map(async (member, index) => {
      const fields = buildAccountFields({ ...member, serialNumber: FIRST_SERIAL_NUMBER + index });
      const user = await createAccount(backend, { ...fields, createdAt });
      const membership = buildMembership({ organisation, user, status: 'accepted', createdAt, decidedAt: createdAt });
      await backend.firestore.doc(`memberships/${getMembershipId(organisation.id, user.id)}`).set(membership);
    }),
  );
}
