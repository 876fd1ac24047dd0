export const ORGANISATION_KINDS = {
  application_received: { category: 'organisation', icon: 'user-plus', tone: 'info' },
  application_accepted: { category: 'organisation', icon: 'check-circle', tone: 'success' },
  application_rejected: { category: 'organisation', icon: 'x-circle', tone: 'neutral' },
  coordinator_appointed: { category: 'organisation', icon: 'shield', tone: 'info' },
  coordinator_removed: { category: 'organisation', icon: 'shield-off', tone: 'neutral' },
  membership_ended: { category: 'organisation', icon: 'user-minus', tone: 'warning' },
  rereg_form_submitted: { category: 'organisation', icon: 'award', tone: 'info' },
  rereg_form_approved: { category: 'organisation', icon: 'award', tone: 'success' },
  rereg_form_returned: { category: 'organisation', icon: 'corner-up-left', tone: 'warning' },
};
