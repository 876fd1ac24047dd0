export const SHIFT_TYPE_STYLES = {
  practice_day: { tone: 'info', icon: 'sun' },
  evening: { tone: 'evening', icon: 'sunset' },
  night: { tone: 'night', icon: 'moon' },
  weekend: { tone: 'weekend', icon: 'coffee' },
  other: { tone: 'neutral', icon: 'briefcase' },
};

export const SHIFT_STATUS_TONES = { open: 'warning', filled: 'success', cancelled: 'danger', past: 'neutral' };

export const RESPONSE_STATUS_STYLES = {
  sent: { tone: 'info', icon: 'send' },
  matched: { tone: 'success', icon: 'check' },
  declined: { tone: 'neutral', icon: 'x' },
  withdrawn: { tone: 'neutral', icon: 'corner-up-left' },
};
