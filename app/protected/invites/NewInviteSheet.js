import { useTranslation } from 'react-i18next';

import { EmailField, Sheet, SubmitButton, Text } from '../../../components/ui/index.js';
import { INVITE_VALIDITY_DAYS } from '../../../functions/domain/invites.js';
import { createInviteSchema } from '../../../functions/domain/schemas/invites.js';
import { useCreateInvite } from '../../../hooks/invites.js';
import { useForm } from '../../../hooks/useForm.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { InviteSheet } from './InviteSheet.js';

export function NewInviteSheet({ email = '', onClose }) {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const create = useCreateInvite();
  const form = useForm({
    initialValues: { email },
    schema: createInviteSchema,
    onSubmit: (values) => create.mutate(values, { onSuccess: (result) => showInvite({ ...values, ...result }) }),
  });

  function showInvite(invite) {
    onClose();
    openSheet(InviteSheet, { invite });
  }

  return (
    <Sheet
      title={t('invites.invite')}
      error={create.error}
      actions={<SubmitButton label={t('invites.create')} mutation={create} onPress={form.submitForm} />}
      hasChanges={form.dirty}
      onClose={onClose}
    >
      <Text variant="lead" color="secondaryText">
        {t('invites.newMessage', { days: INVITE_VALIDITY_DAYS })}
      </Text>
      <EmailField
        {...form.bindField('email')}
        label={t('invites.email')}
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
    </Sheet>
  );
}
