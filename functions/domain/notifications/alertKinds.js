export const ALERT_KINDS = {
  shift_alert: { category: 'alerts', icon: 'search', tone: 'brand' },
  series_alert: { category: 'alerts', icon: 'layers', tone: 'brand' },
  alert_digest: { category: 'alerts', icon: 'list', tone: 'brand' },
  shift_reminder: { category: 'reminders', icon: 'clock', tone: 'info' },
  open_shift_reminder: { category: 'reminders', icon: 'alert-circle', tone: 'warning' },
  document_reminder: { category: 'reminders', icon: 'file-text', tone: 'warning' },
};
