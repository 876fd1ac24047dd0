export const ACCOUNT_KINDS = {
  account_submitted: { category: 'account', icon: 'user-plus', tone: 'warning' },
  account_approved: { category: 'account', icon: 'check-circle', tone: 'success' },
  account_rejected: { category: 'account', icon: 'alert-circle', tone: 'danger' },
  account_suspended: { category: 'account', icon: 'slash', tone: 'danger' },
  account_reinstated: { category: 'account', icon: 'unlock', tone: 'success' },
  account_corrected: { category: 'account', icon: 'edit-2', tone: 'info' },
  invitee_approved: { category: 'account', icon: 'user-check', tone: 'success' },
};
