import { useTranslation } from 'react-i18next';

import { useNextField } from '../hooks/useNextField.js';
import { TextField } from './ui/index.js';

/** The `rateText` and `notes` of `form`. The optional `getFieldProps(name)` overrides the props of each. */
export function ShiftTermsFields({ form, getFieldProps }) {
  const { t } = useTranslation();
  const [notesRef, rateProps] = useNextField();

  return (
    <>
      <TextField
        {...form.bindField('rateText')}
        {...rateProps}
        label={t('newShift.rate')}
        placeholder={t('newShift.ratePlaceholder')}
        {...getFieldProps?.('rateText')}
      />
      <TextField
        {...form.bindField('notes')}
        ref={notesRef}
        label={t('newShift.notes')}
        placeholder={t('newShift.notesPlaceholder')}
        multiline
        {...getFieldProps?.('notes')}
      />
    </>
  );
}
