import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useAppearance } from '../../providers/AppearanceProvider.js';
import { useServices } from '../../providers/ServicesProvider.js';
import { Button } from './Button.js';
import { Column } from './Flex.js';
import { Sheet } from './Sheet.js';

/** Shows the platform's date or time picker: Android's own dialog, or the iOS wheel in a sheet. */
export function PickerSheet({ title, initialValue, onPick, onClose, ...pickerProps }) {
  const { t, i18n } = useTranslation();
  const { scheme } = useAppearance();
  const { DateTimePicker } = useServices().inputComponents;
  const [value, setValue] = useState(initialValue);
  const commonProps = { ...pickerProps, value, scheme, language: i18n.language };

  function confirmValue(pickedValue) {
    onClose();
    onPick(pickedValue);
  }

  if (Platform.OS === 'android') {
    return <DateTimePicker {...commonProps} onChange={confirmValue} onDismiss={onClose} />;
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      isContentDraggable={false}
      actions={<Button label={t('common.done')} onPress={() => confirmValue(value)} fills />}
    >
      <Column align="center">
        <DateTimePicker {...commonProps} onChange={setValue} />
      </Column>
    </Sheet>
  );
}
