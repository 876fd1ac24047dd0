export const ROSTER_KINDS = {};
