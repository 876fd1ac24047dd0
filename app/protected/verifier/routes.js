export const VERIFIER_ROUTES = [];
