import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useSheets } from '../../providers/SheetProvider.js';
import { DiscardSheet } from './DiscardSheet.js';

/** Asks before leaving a screen whose form `hasChanges`, unless `mutation` has saved them. */
export function DiscardGuard({ hasChanges, mutation }) {
  const navigation = useNavigation();
  const { openSheet } = useSheets();

  usePreventRemove(hasChanges, ({ data }) => {
    const leaveScreen = () => navigation.dispatch(data.action);
    if (mutation?.hasSucceeded()) {
      leaveScreen();
    } else {
      openSheet(DiscardSheet, { onDiscard: leaveScreen });
    }
  });

  return null;
}
