import { useTranslation } from 'react-i18next';

import { TextField } from './ui/index.js';

/** The `rateText` and `notes` of `form`. `mixedFields` names those that differ between the edited shifts. */
export function ShiftTermsFields({ form, mixedFields = [] }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        {...form.bindField('rateText')}
        label={t('newShift.rate')}
        placeholder={mixedFields.includes('rateText') ? t('editShifts.mixed') : t('newShift.ratePlaceholder')}
        returnKeyType="done"
      />
      <TextField
        {...form.bindField('notes')}
        label={t('newShift.notes')}
        placeholder={mixedFields.includes('notes') ? t('editShifts.mixed') : t('newShift.notesPlaceholder')}
        multiline
      />
    </>
  );
}
