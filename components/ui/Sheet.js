import { useSheets } from '../../providers/SheetProvider.js';
import { DiscardSheet } from './DiscardSheet.js';
import { SheetFrame } from './SheetFrame.js';

/**
 * The root element of a component that `openSheet` mounts. `actions` are its buttons, and `error` shows above
 * them. With `hasChanges`, dismissing it asks first.
 */
export function Sheet({ onClose, hasChanges = false, ...frameProps }) {
  const { openSheet } = useSheets();

  function handleDismiss() {
    if (hasChanges) {
      openSheet(DiscardSheet, { onDiscard: onClose });
    } else {
      onClose();
    }
  }

  return <SheetFrame onDismiss={handleDismiss} isDraggable={!hasChanges} {...frameProps} />;
}
