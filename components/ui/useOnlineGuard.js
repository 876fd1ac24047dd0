import { useIsOnline } from '../../hooks/useIsOnline.js';
import { formatReason } from '../../lib/format/errors.js';
import { showToast } from './toasts.js';

function showOfflineToast() {
  showToast({ title: formatReason('DEVICE_OFFLINE'), icon: 'wifi-off' });
}

/** Returns `{ isBlocked, onPress }`. Offline, a control that `requiresNetwork` only says why it is disabled. */
export function useOnlineGuard(onPress, requiresNetwork = true) {
  const isBlocked = !useIsOnline() && requiresNetwork;
  return { isBlocked, onPress: isBlocked ? showOfflineToast : onPress };
}
