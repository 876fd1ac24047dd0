import { useTranslation } from 'react-i18next';

import { reviewReregFormSchema } from '../../../functions/domain/schemas/reregistration.js';
import { useReviewReregForm } from '../../../hooks/reregistration.js';
import { getFirstName } from '../../../lib/format/text.js';
import { ExplanationSheet } from './ExplanationSheet.js';

export function ReturnFormSheet({ form, onSuccess, onClose }) {
  const { t } = useTranslation();
  const review = useReviewReregForm();
  return (
    <ExplanationSheet
      overline={form.userName}
      title={t('formReview.returnTitle')}
      label={t('formReview.remark')}
      hint={t('formReview.remarkHint', { name: getFirstName(form.userName) })}
      confirmLabel={t('formReview.return')}
      input={{ formId: form.id, status: 'returned' }}
      schema={reviewReregFormSchema}
      fieldName="remark"
      mutation={review}
      onSuccess={onSuccess}
      onClose={onClose}
    />
  );
}
