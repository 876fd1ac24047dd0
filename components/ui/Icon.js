import Feather from '@expo/vector-icons/Feather';

import { useForegroundColor } from '../../providers/AppearanceProvider.js';

/** A decorative Feather icon. The control or text beside it carries the meaning for screen readers. */
export function Icon({ name, size = 18, color = 'text' }) {
  return <Feather name={name} size={size} color={useForegroundColor(color)} aria-hidden />;
}
