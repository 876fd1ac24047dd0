import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/useNow.js';
import { formatDate } from '../../lib/format/dates.js';
import { useSheets } from '../../providers/SheetProvider.js';
import { PickerSheet } from './PickerSheet.js';
import { SelectField } from './SelectField.js';

/** `value`, `minDate` and `maxDate` are `YYYY-MM-DD` or null. */
export function DateField({ label, value, onChange, onBlur, minDate, maxDate, ...fieldProps }) {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const today = useToday();

  function handlePick(date) {
    onChange(date);
    onBlur?.();
  }

  function openPicker() {
    const initialValue = value ?? (minDate > today ? minDate : today);
    openSheet(PickerSheet, { mode: 'date', title: label, initialValue, minDate, maxDate, onPick: handlePick });
  }

  return (
    <SelectField
      label={label}
      icon="calendar"
      valueText={value && formatDate(value)}
      placeholder={t('common.choose')}
      onPress={openPicker}
      {...fieldProps}
    />
  );
}
