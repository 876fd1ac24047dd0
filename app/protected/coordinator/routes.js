export const COORDINATOR_ROUTES = [];
