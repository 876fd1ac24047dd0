import { buildSearchTerms } from './accountSearch.js';

export const LANGUAGES = ['nl', 'en'];
export const GP_ROLES = ['practice_holder', 'locum'];
export const ACCOUNT_STATUSES = ['pending', 'verified', 'rejected', 'suspended'];
export const REGISTER_NUMBER_LENGTH = 11;

/** The categories whose pushes a user can switch off. Category `account` is always pushed. */
export const NOTIFICATION_CATEGORIES = ['alerts', 'matching', 'chat', 'organisation', 'reminders'];

/**
 * Returns a complete `users` document: `fields` over the defaults of a new account. `submittedAt` orders the
 * verifier queue, and `revision` counts the changes of status, name and register number.
 */
export function buildUser(fields) {
  return {
    status: 'pending',
    isVerifier: false,
    registerNumber: null,
    rejectReason: null,
    postcode: null,
    houseNumber: null,
    phone: null,
    invitedBy: null,
    invitedByName: null,
    pushToken: null,
    locale: 'nl',
    settings: {
      notifications: Object.fromEntries(NOTIFICATION_CATEGORIES.map((category) => [category, true])),
      isFindable: false,
      travelRadiusKm: 25,
      travelGeohashes: [],
    },
    billing: null,
    searchTerms: buildSearchTerms(fields),
    submittedAt: fields.createdAt,
    revision: 0,
    deletionStartedAt: null,
    ...fields,
  };
}

/** Returns the `profiles` document of a user: what colleagues may see. */
export function buildProfile({ name, role, registerNumber, homePlace }) {
  return { name, role, registerNumber, placeName: homePlace, practiceName: null, bio: null };
}

export function getHomePlace(account) {
  return { placeName: account.homePlace, postcode: null, lat: account.homeLat, lon: account.homeLon };
}

export function buildHomeFields({ placeName, lat, lon }) {
  return { homePlace: placeName, homeLat: lat, homeLon: lon };
}
