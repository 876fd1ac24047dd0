export const ALERT_KINDS = {};
