import { useTranslation } from 'react-i18next';

import { RadiusField } from '../../../components/RadiusField.js';
import { ListCard, ListRow, Sheet, showSuccessToast, SubmitButton, SwitchRow } from '../../../components/ui/index.js';
import { getCoveringCells } from '../../../functions/domain/geo.js';
import { findabilitySchema } from '../../../functions/domain/schemas/availability.js';
import { getHomePlace } from '../../../functions/domain/users.js';
import { useAccount, useUpdateAccount } from '../../../hooks/account.js';
import { useRequestPush } from '../../../hooks/push.js';
import { useForm } from '../../../hooks/useForm.js';

export function FindabilitySheet({ onClose }) {
  const { t } = useTranslation();
  const account = useAccount();
  const updateAccount = useUpdateAccount();
  const requestPush = useRequestPush();

  function handleSuccess(isFindable) {
    onClose();
    showSuccessToast(t(isFindable ? 'findability.switchedOn' : 'findability.switchedOff'));
    if (isFindable) {
      requestPush();
    }
  }

  function saveSettings({ isFindable, travelRadiusKm }) {
    const changes = {
      'settings.isFindable': isFindable,
      'settings.travelRadiusKm': travelRadiusKm,
      'settings.travelGeohashes': isFindable ? getCoveringCells(getHomePlace(account), travelRadiusKm) : [],
    };
    updateAccount.mutate({ changes }, { onSuccess: () => handleSuccess(isFindable) });
  }

  const { isFindable, travelRadiusKm } = account.settings;
  const form = useForm({
    initialValues: { isFindable, travelRadiusKm },
    schema: findabilitySchema,
    onSubmit: saveSettings,
  });

  return (
    <Sheet
      title={t('findability.title')}
      error={updateAccount.error}
      actions={<SubmitButton label={t('common.save')} mutation={updateAccount} onPress={form.submitForm} />}
      hasChanges={form.dirty}
      onClose={onClose}
    >
      <ListCard>
        <SwitchRow
          title={t('findability.switch')}
          value={form.values.isFindable}
          onChange={(value) => form.setFieldValue('isFindable', value)}
        />
        <ListRow icon="eye" tone="info" title={t('findability.visibleTitle')} detail={t('findability.visibleDetail')} />
        <ListRow icon="lock" title={t('findability.hiddenTitle')} detail={t('findability.hiddenDetail')} />
      </ListCard>
      <RadiusField
        {...form.bindField('travelRadiusKm')}
        label={t('findability.radius', { placeName: account.homePlace })}
      />
    </Sheet>
  );
}
