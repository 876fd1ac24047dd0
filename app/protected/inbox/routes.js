export const INBOX_ROUTES = [];
