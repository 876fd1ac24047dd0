import { useTranslation } from 'react-i18next';

import { useSheets } from '../../providers/SheetProvider.js';
import { PickerSheet } from './PickerSheet.js';
import { SelectField } from './SelectField.js';

const DEFAULT_TIME = '08:00';

/** `value` is `HH:mm` or null. */
export function TimeField({ label, value, onChange, onBlur, ...fieldProps }) {
  const { t } = useTranslation();
  const { openSheet } = useSheets();

  function handlePick(time) {
    onChange(time);
    onBlur?.();
  }

  function openPicker() {
    openSheet(PickerSheet, { mode: 'time', title: label, initialValue: value ?? DEFAULT_TIME, onPick: handlePick });
  }

  return (
    <SelectField
      label={label}
      icon="clock"
      valueText={value}
      placeholder={t('common.choose')}
      onPress={openPicker}
      {...fieldProps}
    />
  );
}
