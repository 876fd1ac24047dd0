export const AGENDA_ROUTES = [];
