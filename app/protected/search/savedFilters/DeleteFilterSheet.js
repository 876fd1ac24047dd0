import { useTranslation } from 'react-i18next';

import { Card, ConfirmSheet, showSuccessToast } from '../../../../components/ui/index.js';
import { getSavedCriteria } from '../../../../functions/domain/savedFilters.js';
import { useDeleteFilter } from '../../../../hooks/savedFilters.js';
import { FilterSummary } from './FilterSummary.js';

export function DeleteFilterSheet({ savedFilter, onClose }) {
  const { t } = useTranslation();
  const mutation = useDeleteFilter();

  function handleSuccess() {
    showSuccessToast(t('savedFilters.deletedToast'));
    onClose();
  }

  return (
    <ConfirmSheet
      title={t('savedFilters.deleteTitle')}
      message={savedFilter.notify && t('savedFilters.deleteMessage')}
      confirmLabel={t('common.delete')}
      isDestructive
      mutation={mutation}
      onConfirm={() => mutation.mutate({ filterId: savedFilter.id }, { onSuccess: handleSuccess })}
      onClose={onClose}
    >
      <Card>
        <FilterSummary criteria={getSavedCriteria(savedFilter)} />
      </Card>
    </ConfirmSheet>
  );
}
