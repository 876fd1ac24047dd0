import { useTranslation } from 'react-i18next';

import { countDaysBetween } from '../functions/domain/dates.js';
import { getExpiryStatus } from '../functions/domain/documents.js';
import { useToday } from '../hooks/useNow.js';
import { joinDetails } from '../lib/format/text.js';
import { Badge, ListRow } from './ui/index.js';

export const DOCUMENT_ICONS = {
  register_proof: 'check-circle',
  insurance: 'shield',
  vog: 'file-text',
  diploma: 'award',
  other: 'file',
};

const RENEWAL_TONES = { expiring: 'warning', expired: 'danger' };

function ExpiryBadge({ status, dayCount }) {
  const { t } = useTranslation();
  const label = t(`documents.badges.${dayCount === 0 ? 'lastDay' : status}`, { count: dayCount });
  return <Badge tone={RENEWAL_TONES[status] ?? 'success'} label={label} />;
}

/**
 * A `ListRow` for a `document` with `kind`, `title` and `expiresOn`. `caption` precedes the expiry date, and is
 * the kind by default. Other props go to the row.
 */
export function DocumentRow({ document, caption, ...rowProps }) {
  const { t } = useTranslation();
  const today = useToday();
  const { kind, title, expiresOn } = document;
  const status = getExpiryStatus(document, today);
  const validity = expiresOn ? t('documents.validUntil', { date: expiresOn }) : t('documents.permanent');

  return (
    <ListRow
      icon={DOCUMENT_ICONS[kind]}
      tone={RENEWAL_TONES[status] ?? 'info'}
      title={title}
      detail={joinDetails(caption ?? t(`documents.kinds.${kind}`), validity)}
      trailing={expiresOn && <ExpiryBadge status={status} dayCount={countDaysBetween(today, expiresOn)} />}
      {...rowProps}
    />
  );
}
