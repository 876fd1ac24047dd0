import { useTranslation } from 'react-i18next';

import { PlaceField } from '../../../components/PlaceField.js';
import { Button, Sheet, TextField } from '../../../components/ui/index.js';
import { shiftLocationSchema } from '../../../functions/domain/schemas/newShift.js';
import { useForm } from '../../../hooks/useForm.js';
import { useNextField } from '../../../hooks/useNextField.js';

export function LocationSheet({ values: { practiceName, place, address }, onApply, onClose }) {
  const { t } = useTranslation();
  const [placeRef, practiceNameProps] = useNextField();
  const [addressRef, placeProps] = useNextField();
  const form = useForm({
    initialValues: { practiceName, place, address },
    schema: shiftLocationSchema,
    onSubmit: (location) => {
      onApply(location);
      onClose();
    },
  });

  return (
    <Sheet
      title={t('newShift.locationTitle')}
      actions={<Button label={t('common.done')} onPress={form.submitForm} fills />}
      hasChanges={form.dirty}
      onClose={onClose}
    >
      <TextField
        {...form.bindField('practiceName')}
        {...practiceNameProps}
        label={t('newShift.practiceName')}
        autoCapitalize="words"
        autoComplete="organization"
      />
      <PlaceField {...form.bindField('place')} {...placeProps} ref={placeRef} label={t('places.label')} />
      <TextField
        {...form.bindField('address')}
        ref={addressRef}
        label={t('newShift.address')}
        hint={t('newShift.addressHint')}
        autoCapitalize="words"
        autoComplete="street-address"
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
    </Sheet>
  );
}
