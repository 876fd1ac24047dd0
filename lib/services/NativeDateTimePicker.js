import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

const VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
// Both locales use a 24-hour clock, which is how iOS is told to show one.
const PICKER_LOCALES = { nl: 'nl-NL', en: 'en-GB' };
// A date without a clock change in any zone, so that every time of day exists on it.
const TIME_REFERENCE_DATE = '2024-01-15';
const MONDAY = 1;

/** Opens the dialog once. The library's component reopens it on a re-render, which discards what the user has set. */
function AndroidDialog({ mode, onDismiss, ...options }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({ ...options, mode, onDismiss, onError: onDismiss }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

/**
 * The platform's picker for a `YYYY-MM-DD` or `HH:mm` string: a dialog on Android, an inline wheel on iOS.
 * The string is read and written in the phone's zone, so it passes through unshifted.
 */
export function NativeDateTimePicker({ mode, value, minDate, maxDate, language, scheme, onChange, onDismiss }) {
  const pickerProps = {
    mode,
    value: parseISO(mode === 'time' ? `${TIME_REFERENCE_DATE}T${value}` : value),
    minimumDate: minDate ? parseISO(minDate) : undefined,
    maximumDate: maxDate ? parseISO(maxDate) : undefined,
    onValueChange: (event, pickedDate) => onChange(format(pickedDate, VALUE_PATTERNS[mode])),
    onDismiss,
  };
  if (Platform.OS === 'android') {
    return <AndroidDialog {...pickerProps} firstDayOfWeek={MONDAY} is24Hour />;
  }
  return <DateTimePicker {...pickerProps} display="spinner" locale={PICKER_LOCALES[language]} themeVariant={scheme} />;
}
