import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { formatError } from '../../lib/format/errors.js';

export function showToast({ title, message, icon = 'info', tone = 'neutral', onPress }) {
  Toast.show({ type: 'card', props: { title, message, icon, tone, onPress } });
  AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
}

/** Confirms a finished action. `title` names its result. */
export function showSuccessToast(title, message) {
  showToast({ title, message, icon: 'check', tone: 'success' });
  impactAsync(ImpactFeedbackStyle.Light);
}

/** Reports the failure of an action that has no form to show it in. */
export function showErrorToast(error) {
  showToast({ title: formatError(error), icon: 'alert-circle', tone: 'danger' });
}
