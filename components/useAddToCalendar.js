import { useMutation } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { getErrorReason } from '../lib/api/errors.js';
import { formatError } from '../lib/format/errors.js';
import { buildCalendarEvent } from '../lib/format/shifts.js';
import { useServices } from '../providers/ServicesProvider.js';
import { showErrorToast, showSuccessToast, showToast } from './ui/index.js';

/** Returns `{ addShifts(shifts), isPending }`, which adds to the phone's calendar and reports the outcome. */
export function useAddToCalendar() {
  const { t } = useTranslation();
  const { calendarService } = useServices();

  function reportResult(result) {
    if (result?.addedCount > 0) {
      showSuccessToast(t('addToCalendar.added', { count: result.addedCount }), result.calendarTitle);
    } else if (result) {
      showToast({ title: t('addToCalendar.alreadyAdded'), message: result.calendarTitle, icon: 'calendar' });
    }
  }

  function reportError(error) {
    if (getErrorReason(error) === 'CALENDAR_PERMISSION_DENIED') {
      showToast({
        title: formatError(error),
        message: t('addToCalendar.settingsHint'),
        icon: 'lock',
        tone: 'warning',
        onPress: openSettings,
      });
    } else {
      showErrorToast(error);
    }
  }

  const { mutate, isPending } = useMutation({
    mutationFn: (shifts) => calendarService.addEvents(shifts.map(buildCalendarEvent)),
    onSuccess: reportResult,
    onError: reportError,
  });
  return { addShifts: mutate, isPending };
}
