import { useTranslation } from 'react-i18next';

import { MenuSheet, RoundButton } from '../../../components/ui/index.js';
import { isCreditInvoice } from '../../../functions/domain/invoices.js';
import { isCoordinatorMembership } from '../../../functions/domain/organisations.js';
import { useAcceptedMemberships } from '../../../hooks/ownMemberships.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { CreditSheet } from './CreditSheet.js';
import { PaymentSheet } from './PaymentSheet.js';

/** A coordinator's actions on an invoice. Renders nothing for its member, or when none is left. */
export function InvoiceMenuButton({ invoice }) {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const membership = useAcceptedMemberships().find(({ orgId }) => orgId === invoice.orgId);
  const items = [
    invoice.isOutstanding && {
      icon: 'check',
      tone: 'success',
      title: t('payments.paid.action'),
      onPress: () => openSheet(PaymentSheet, { invoices: [invoice] }),
    },
    invoice.status === 'paid' && {
      icon: 'rotate-ccw',
      title: t('payments.reopened.action'),
      onPress: () => openSheet(PaymentSheet, { invoices: [invoice], isPaid: false }),
    },
    !isCreditInvoice(invoice) && {
      icon: 'file-minus',
      tone: 'danger',
      title: t('crediting.open'),
      onPress: () => openSheet(CreditSheet, { invoice }),
    },
  ].filter(Boolean);

  if (!isCoordinatorMembership(membership) || invoice.creditInvoiceId || items.length === 0) {
    return null;
  }
  return (
    <RoundButton
      icon="more-horizontal"
      label={t('common.moreActions')}
      onPress={() => openSheet(MenuSheet, { overline: invoice.supplier.name, title: invoice.number, items })}
      requiresNetwork
    />
  );
}
