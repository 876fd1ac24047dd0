export const MATCHING_KINDS = {
  response_received: { category: 'matching', icon: 'users', tone: 'info' },
  response_matched: { category: 'matching', icon: 'check-circle', tone: 'success' },
  response_declined: { category: 'matching', icon: 'x-circle', tone: 'neutral' },
};
