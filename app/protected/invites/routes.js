export const INVITE_ROUTES = [];
