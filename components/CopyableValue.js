import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { Column, RoundButton, Row, showSuccessToast, Text } from './ui/index.js';

/** A code or number in large type, with a button that copies it. */
export function CopyableValue({ label, value }) {
  const { t } = useTranslation();

  async function copyValue() {
    await setStringAsync(value);
    showSuccessToast(t('clipboard.copied', { label }));
  }

  return (
    <Row>
      <Column fills>
        <Text variant="overline">{label}</Text>
        <Text variant="title" isTabular selectable>
          {value}
        </Text>
      </Column>
      <RoundButton icon="copy" label={t('clipboard.copy', { label })} onPress={copyValue} />
    </Row>
  );
}
