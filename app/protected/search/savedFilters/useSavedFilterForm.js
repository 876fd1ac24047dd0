import { useTranslation } from 'react-i18next';

import { showSuccessToast } from '../../../../components/ui/index.js';
import { savedFilterSchema } from '../../../../functions/domain/schemas/searchFilter.js';
import { useRequestPush } from '../../../../hooks/push.js';
import { useSaveFilter } from '../../../../hooks/savedFilters.js';
import { useForm } from '../../../../hooks/useForm.js';

/** Returns `{ form, mutation }` for the filter with `filterId`, or for a new one without it. */
export function useSavedFilterForm({ filterId, initialValues, onSaved }) {
  const { t } = useTranslation();
  const mutation = useSaveFilter();
  const requestPush = useRequestPush();

  function handleSuccess(notify) {
    showSuccessToast(t('savedFilters.savedToast'), notify ? t('savedFilters.savedToastMessage') : undefined);
    if (notify) {
      requestPush();
    }
    onSaved();
  }

  const form = useForm({
    initialValues,
    schema: savedFilterSchema,
    onSubmit: ({ notify, ...criteria }) =>
      mutation.mutate({ filterId, criteria, notify }, { onSuccess: () => handleSuccess(notify) }),
  });
  return { form, mutation };
}
