import { useTranslation } from 'react-i18next';

import { Button } from './Button.js';
import { Sheet } from './Sheet.js';
import { SubmitButton } from './SubmitButton.js';
import { Text } from './Text.js';

/** A `Sheet` that asks before `onConfirm` starts `mutation`, and shows its progress and failure. */
export function ConfirmSheet({
  message,
  confirmLabel,
  isDestructive = false,
  mutation,
  onConfirm,
  onClose,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const actions = (
    <>
      <Button variant="secondary" label={t('common.back')} onPress={onClose} />
      <SubmitButton
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        mutation={mutation}
        onPress={onConfirm}
      />
    </>
  );
  return (
    <Sheet error={mutation.error} actions={actions} onClose={onClose} {...sheetProps}>
      {children}
      {Boolean(message) && <Text color="secondaryText">{message}</Text>}
    </Sheet>
  );
}
