import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '../../../components/ui/index.js';
import { searchFilterSchema } from '../../../functions/domain/schemas/searchFilter.js';
import { useForm } from '../../../hooks/useForm.js';
import { DEFAULT_CRITERIA } from './criteria.js';
import { FilterFields } from './FilterFields.js';

export function FilterSheet({ criteria, onApply, onClose }) {
  const { t } = useTranslation();

  function applyCriteria(nextCriteria) {
    onApply(nextCriteria);
    onClose();
  }

  const form = useForm({ initialValues: criteria, schema: searchFilterSchema, onSubmit: applyCriteria });
  const actions = (
    <>
      <Button variant="secondary" label={t('common.clear')} onPress={() => applyCriteria(DEFAULT_CRITERIA)} />
      <Button label={t('search.apply')} onPress={form.submitForm} fills />
    </>
  );

  return (
    <Sheet title={t('search.filters')} actions={actions} hasChanges={form.dirty} onClose={onClose}>
      <FilterFields form={form} />
    </Sheet>
  );
}
