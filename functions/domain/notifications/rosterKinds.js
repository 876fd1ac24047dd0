export const ROSTER_KINDS = {
  roster_published: { category: 'organisation', icon: 'calendar', tone: 'info' },
  roster_changed: { category: 'organisation', icon: 'edit-2', tone: 'warning' },
  roster_taken_over: { category: 'organisation', icon: 'repeat', tone: 'success' },
  roster_match_undone: { category: 'organisation', icon: 'rotate-ccw', tone: 'warning' },
  roster_vacated: { category: 'organisation', icon: 'user-x', tone: 'danger' },
};
