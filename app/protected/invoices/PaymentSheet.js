import { useTranslation } from 'react-i18next';

import { AmountCard } from '../../../components/AmountCard.js';
import { ConfirmSheet, showSuccessToast, showToast } from '../../../components/ui/index.js';
import { sumTotalCents } from '../../../functions/domain/invoiceTotals.js';
import { useMarkInvoicesPaid } from '../../../hooks/invoices.js';
import { formatReason } from '../../../lib/format/errors.js';
import { formatInvoicesSummary } from '../../../lib/format/invoices.js';

/** Marks `invoices` of one organisation as paid, or with `isPaid: false` as outstanding again. */
export function PaymentSheet({ invoices, isPaid = true, onClose }) {
  const { t } = useTranslation();
  const markPaid = useMarkInvoicesPaid();
  const [{ orgId, number, supplier }] = invoices;
  const isSingle = invoices.length === 1;
  const keyPrefix = isPaid ? 'payments.paid' : 'payments.reopened';

  function handleSuccess({ invoiceIds, skipped }) {
    onClose();
    if (invoiceIds.length === 0) {
      showToast({ title: formatReason(skipped[0].reason) });
      return;
    }
    const message = skipped.length > 0 ? t('payments.skipped', { count: skipped.length }) : undefined;
    showSuccessToast(t(`${keyPrefix}.done`, { count: invoiceIds.length }), message);
  }

  function handleConfirm() {
    markPaid.mutate({ orgId, invoiceIds: invoices.map((invoice) => invoice.id), isPaid }, { onSuccess: handleSuccess });
  }

  return (
    <ConfirmSheet
      title={t(`${keyPrefix}.title`, { count: invoices.length })}
      message={t(`${keyPrefix}.message`)}
      confirmLabel={t(`${keyPrefix}.action`)}
      mutation={markPaid}
      onConfirm={handleConfirm}
      onClose={onClose}
    >
      <AmountCard
        overline={isSingle ? number : t('invoiceDetail.total')}
        cents={sumTotalCents(invoices)}
        detail={isSingle ? supplier.name : formatInvoicesSummary(invoices)}
      />
    </ConfirmSheet>
  );
}
