export const AVAILABILITY_KINDS = {};
