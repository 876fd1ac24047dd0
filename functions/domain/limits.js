/** Product limits. `firestore.rules` repeats the ones that apply to client writes. */
export const MAX_NAME_LENGTH = 100;
export const MAX_RATE_TEXT_LENGTH = 60;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_CHAT_MESSAGE_LENGTH = 4000;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_ID_LENGTH = 300;
export const MAX_SERIES_SIZE = 60;
export const MAX_YEARS_AHEAD = 2;
export const MIN_RADIUS_KM = 5;
export const MAX_RADIUS_KM = 100;
export const MAX_SAVED_FILTER_COUNT = 20;
export const MAX_DAILY_ALERT_COUNT = 20;
export const MAX_OPEN_INVITE_COUNT = 10;
export const MAX_DOCUMENT_COUNT = 50;
export const MAX_DOCUMENT_VERSION_COUNT = 50;
export const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_INVOICE_LINE_COUNT = 100;
