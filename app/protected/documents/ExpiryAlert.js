import { useTranslation } from 'react-i18next';

import { InlineAlert } from '../../../components/ui/index.js';
import { countDaysBetween } from '../../../functions/domain/dates.js';
import { getExpiryStatus } from '../../../functions/domain/documents.js';

/** `documents` all need renewal, the most urgent one first. */
export function ExpiryAlert({ documents, today }) {
  const { t } = useTranslation();
  const [document] = documents;
  const status = getExpiryStatus(document, today);
  const dayCount = countDaysBetween(today, document.expiresOn);
  const subject = t(`documents.subjects.${document.kind}`, { title: document.title });
  const message =
    documents.length > 1
      ? t('documents.alerts.several', { count: documents.length })
      : t(`documents.alerts.${dayCount === 0 ? 'lastDay' : status}`, { subject, count: dayCount });

  return <InlineAlert tone={status === 'expired' ? 'danger' : 'warning'} message={message} />;
}
