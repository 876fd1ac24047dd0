import { useTranslation } from 'react-i18next';

import { SaveSheet } from '../../../components/SaveSheet.js';
import { TextField } from '../../../components/ui/index.js';
import { formatPhoneNumber } from '../../../functions/domain/phoneNumbers.js';
import { phoneSchema } from '../../../functions/domain/schemas/profile.js';
import { useUpdateAccount } from '../../../hooks/account.js';

export function PhoneSheet({ account, onClose }) {
  const { t } = useTranslation();
  const update = useUpdateAccount();
  return (
    <SaveSheet
      title={t('profile.phone.title')}
      savedMessage={t('profile.phone.saved')}
      initialValues={{ phone: formatPhoneNumber(account.phone ?? '') }}
      schema={phoneSchema}
      mutation={update}
      buildInput={(changes) => ({ changes })}
      onClose={onClose}
    >
      {(form) => (
        <TextField
          {...form.bindField('phone')}
          label={t('profile.phone.label')}
          hint={t('profile.phone.hint')}
          icon="phone"
          keyboardType="phone-pad"
          autoComplete="tel"
          returnKeyType="done"
          onSubmitEditing={form.submitForm}
        />
      )}
    </SaveSheet>
  );
}
