export const ROSTER_EDITOR_ROUTES = [];
