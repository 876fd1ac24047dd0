export const ACCOUNT_KINDS = {};
