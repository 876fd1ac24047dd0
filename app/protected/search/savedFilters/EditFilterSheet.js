import { useTranslation } from 'react-i18next';

import { Sheet, SubmitButton } from '../../../../components/ui/index.js';
import { getSavedCriteria } from '../../../../functions/domain/savedFilters.js';
import { DEFAULT_CRITERIA } from '../criteria.js';
import { FilterFields } from '../FilterFields.js';
import { useSavedFilterForm } from './useSavedFilterForm.js';

/** Edits `savedFilter`, or a new filter without one. */
export function EditFilterSheet({ savedFilter, onClose }) {
  const { t } = useTranslation();
  const initialValues = savedFilter
    ? { ...getSavedCriteria(savedFilter), notify: savedFilter.notify }
    : { ...DEFAULT_CRITERIA, notify: true };
  const { form, mutation } = useSavedFilterForm({ filterId: savedFilter?.id, initialValues, onSaved: onClose });

  return (
    <Sheet
      title={savedFilter ? t('savedFilters.edit') : t('savedFilters.add')}
      error={mutation.error}
      actions={<SubmitButton label={t('savedFilters.confirmSave')} mutation={mutation} onPress={form.submitForm} />}
      hasChanges={form.dirty}
      onClose={onClose}
    >
      <FilterFields form={form} />
    </Sheet>
  );
}
