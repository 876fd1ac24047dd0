export const ORGANISATION_ROUTES = [];
