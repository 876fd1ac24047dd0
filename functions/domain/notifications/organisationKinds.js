export const ORGANISATION_KINDS = {};
