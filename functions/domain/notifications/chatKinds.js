export const CHAT_KINDS = {
  chat_message: { category: 'chat', icon: 'message-circle', tone: 'brand' },
};
