import { useTranslation } from 'react-i18next';

import { ConfirmSheet, InlineAlert, showSuccessToast, Text, TextField } from '../../../components/ui/index.js';
import { creditInvoiceSchema } from '../../../functions/domain/schemas/invoices.js';
import { useCreditInvoice } from '../../../hooks/invoices.js';
import { useForm } from '../../../hooks/useForm.js';
import { formatMoney } from '../../../lib/format/money.js';
import { joinDetails } from '../../../lib/format/text.js';

export function CreditSheet({ invoice, onClose }) {
  const { t } = useTranslation();
  const credit = useCreditInvoice();

  function handleSuccess() {
    onClose();
    showSuccessToast(t('crediting.done', { number: invoice.number }));
  }

  const form = useForm({
    initialValues: { orgId: invoice.orgId, invoiceId: invoice.id, reason: '' },
    schema: creditInvoiceSchema,
    onSubmit: (input) => credit.mutate(input, { onSuccess: handleSuccess }),
  });

  return (
    <ConfirmSheet
      isDestructive
      overline={joinDetails(invoice.number, invoice.supplier.name)}
      title={t('crediting.title')}
      confirmLabel={t('crediting.open')}
      hasChanges={form.dirty}
      mutation={credit}
      onConfirm={form.submitForm}
      onClose={onClose}
    >
      <Text color="secondaryText">{t('crediting.message', { amount: formatMoney(invoice.totalCents) })}</Text>
      {invoice.status === 'paid' && <InlineAlert tone="warning" message={t('crediting.paidWarning')} />}
      <TextField
        {...form.bindField('reason')}
        label={t('crediting.reason')}
        hint={t('crediting.reasonHint')}
        returnKeyType="done"
      />
    </ConfirmSheet>
  );
}
