export const CHAT_KINDS = {};
