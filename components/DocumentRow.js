import { useTranslation } from 'react-i18next';

import { countDaysBetween } from '../functions/domain/dates.js';
import { getExpiryStatus } from '../functions/domain/documents.js';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout.js';
import { useToday } from '../hooks/useNow.js';
import { capitaliseText, joinDetails } from '../lib/format/text.js';
import { Badge, ListRow } from './ui/index.js';

export const DOCUMENT_ICONS = {
  register_proof: 'check-circle',
  insurance: 'shield',
  vog: 'file-text',
  diploma: 'award',
  other: 'file',
};

const RENEWAL_TONES = { expiring: 'warning', expired: 'danger' };

function formatExpiry(t, { expiresOn, status, today }) {
  if (!expiresOn) {
    return { validity: t('documents.permanent'), statusLabel: null };
  }
  const count = countDaysBetween(today, expiresOn);
  return {
    validity: t(status === 'expiring' ? 'documents.validUntilSoon' : 'documents.validUntil', { date: expiresOn }),
    statusLabel: t(`documents.badges.${count === 0 ? 'lastDay' : status}`, { count }),
  };
}

/**
 * A `ListRow` for a `document` with `kind`, `title` and `expiresOn`. `caption` precedes the expiry date, and is
 * the kind by default. Other props go to the row.
 */
export function DocumentRow({ document, caption, ...rowProps }) {
  const { t } = useTranslation();
  const today = useToday();
  const isCompact = useIsCompactLayout();
  const { kind, title, expiresOn } = document;
  const status = getExpiryStatus(document, today);
  const renewalTone = RENEWAL_TONES[status];
  const { validity, statusLabel } = formatExpiry(t, { expiresOn, status, today });
  // A compact row has no room for the badge, so a warning takes the place of the caption.
  const prefix = isCompact && renewalTone ? statusLabel : (caption ?? t(`documents.kinds.${kind}`));

  return (
    <ListRow
      icon={DOCUMENT_ICONS[kind]}
      tone={renewalTone ?? 'info'}
      title={title}
      detail={capitaliseText(joinDetails(prefix !== title && prefix, validity))}
      trailing={!isCompact && statusLabel && <Badge tone={renewalTone ?? 'success'} label={statusLabel} />}
      {...rowProps}
    />
  );
}
