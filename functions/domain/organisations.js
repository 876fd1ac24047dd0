export const MEMBER_ROLES = ['member', 'coordinator'];

/** The keys of `ratesCents` in an organisation's billing document. */
export const RATE_KEYS = ['practice_day', 'evening', 'night', 'weekend', 'holiday'];

export const MAX_POST_COUNT = 30;

// Both are stored data that members and the tax office read, so they are Dutch in every app language.
export const DEFAULT_POSTS = ['Regiearts', 'Visitearts', 'Consultarts'];
export const DEFAULT_VAT_NOTE = 'Vrijgesteld van btw op grond van artikel 11, lid 1, onderdeel g, Wet OB 1968.';

/** Returns a complete `memberships` document: an open application, unless `fields` say otherwise. */
export function buildMembership({ organisation, user, ...fields }) {
  return {
    orgId: organisation.id,
    orgName: organisation.name,
    userId: user.id,
    userName: user.name,
    userRole: user.role,
    role: 'member',
    status: 'applied',
    motivation: null,
    documentIds: [],
    rejectReason: null,
    decidedAt: null,
    ...fields,
  };
}

/** True for status `applied` or `accepted`. Only then may coordinators read the attached documents. */
export function isActiveMembership(membership) {
  return membership?.status === 'applied' || membership?.status === 'accepted';
}

export function isCoordinatorMembership(membership) {
  return membership?.status === 'accepted' && membership.role === 'coordinator';
}

/** Returns the fields that an organisation's shifts copy from it. A shift stores only the postcode's digits. */
export function getShiftLocation({ name, place, postcode, address, lat, lon }) {
  return { practiceName: name, placeName: place, postcode: postcode.slice(0, 4), address, lat, lon };
}
