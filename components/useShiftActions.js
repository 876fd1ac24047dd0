import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getEffectiveStatus } from '../functions/domain/shifts.js';
import { useNow } from '../hooks/useNow.js';
import { useSheets } from '../providers/SheetProvider.js';
import { CancelShiftsSheet } from './CancelShiftsSheet.js';
import { EditShiftsSheet } from './EditShiftsSheet.js';
import { UndoMatchSheet } from './UndoMatchSheet.js';

/** Returns what the poster or a coordinator can do with `shift` in its current status, as `MenuSheet` items. */
export function useShiftActions(shift, { includesEdit = true } = {}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSheet } = useSheets();
  const status = getEffectiveStatus(shift, useNow());

  const actions = [
    status === 'open' &&
      shift.responseCount > 0 && {
        icon: 'user-plus',
        tone: 'info',
        title: t('shiftActions.findLocums'),
        detail: t('shiftActions.findLocumsHint'),
        onPress: () => navigation.navigate('AvailableLocums', { shiftId: shift.id }),
      },
    status === 'open' &&
      includesEdit && {
        icon: 'edit-2',
        title: t('editShifts.title', { count: 1 }),
        onPress: () => openSheet(EditShiftsSheet, { shifts: [shift] }),
      },
    !shift.organisationId && {
      icon: 'copy',
      title: t('shiftActions.copy'),
      detail: t('shiftActions.copyHint'),
      onPress: () => navigation.navigate('NewShift', { copyOf: shift.id }),
    },
    status === 'filled' && {
      icon: 'rotate-ccw',
      tone: 'warning',
      title: t('undoMatch.poster.open'),
      onPress: () => openSheet(UndoMatchSheet, { shift }),
    },
    ['open', 'filled'].includes(status) && {
      icon: 'x-circle',
      tone: 'danger',
      title: t('cancelShifts.confirm', { count: 1 }),
      onPress: () => openSheet(CancelShiftsSheet, { shifts: [shift] }),
    },
  ];
  return actions.filter(Boolean).map((action) => ({ ...action, requiresNetwork: true }));
}
