export const MATCHING_KINDS = {
  response_received: { category: 'matching', icon: 'users', tone: 'info' },
  response_matched: { category: 'matching', icon: 'check-circle', tone: 'success' },
  response_declined: { category: 'matching', icon: 'x-circle', tone: 'neutral' },
  match_cancelled: { category: 'matching', icon: 'slash', tone: 'danger' },
  match_undone: { category: 'matching', icon: 'rotate-ccw', tone: 'warning' },
  match_returned: { category: 'matching', icon: 'user-x', tone: 'danger' },
  match_released: { category: 'matching', icon: 'user-x', tone: 'danger' },
  offer_filled: { category: 'matching', icon: 'check-circle', tone: 'success' },
  offer_cancelled: { category: 'matching', icon: 'slash', tone: 'warning' },
  shift_reopened: { category: 'matching', icon: 'refresh-cw', tone: 'info' },
  shift_cancelled: { category: 'matching', icon: 'slash', tone: 'neutral' },
  shift_changed: { category: 'matching', icon: 'edit-2', tone: 'warning' },
};
