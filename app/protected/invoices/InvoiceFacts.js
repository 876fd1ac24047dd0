import { friendlyFormatIBAN } from 'ibantools';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '../../../components/ui/index.js';
import { getToday } from '../../../functions/domain/amsterdamTime.js';
import { formatDate } from '../../../lib/format/dates.js';

export function InvoiceFacts({ invoice }) {
  const { t } = useTranslation();
  const { issuedAt, paidAt, creditReason, customer, supplier } = invoice;

  return (
    <ListCard>
      {creditReason && (
        <ListRow icon="message-square" overline={t('invoiceDetail.creditReason')} title={creditReason} />
      )}
      <ListRow
        icon="calendar"
        overline={t('invoiceDetail.date')}
        title={formatDate(getToday(issuedAt), 'fullDate')}
        detail={paidAt && t('invoiceDetail.paidOn', { date: getToday(paidAt) })}
      />
      <ListRow icon="briefcase" overline={t('invoiceDetail.customer')} title={`${customer.name}, ${customer.place}`} />
      <ListRow
        icon="credit-card"
        overline={t('invoiceDetail.supplier')}
        title={supplier.businessName ?? supplier.name}
        detail={friendlyFormatIBAN(supplier.iban)}
      />
    </ListCard>
  );
}
