import { useTranslation } from 'react-i18next';

import { Button } from './Button.js';
import { SheetFrame } from './SheetFrame.js';
import { Text } from './Text.js';

export function DiscardSheet({ onDiscard, onClose }) {
  const { t } = useTranslation();

  function discardChanges() {
    onClose();
    onDiscard();
  }

  const actions = (
    <>
      <Button variant="danger" label={t('discard.confirm')} onPress={discardChanges} fills />
      <Button label={t('discard.cancel')} onPress={onClose} fills />
    </>
  );
  return (
    <SheetFrame title={t('discard.title')} actions={actions} onDismiss={onClose}>
      <Text variant="lead" color="secondaryText">
        {t('discard.message')}
      </Text>
    </SheetFrame>
  );
}
