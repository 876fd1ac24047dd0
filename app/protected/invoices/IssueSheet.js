import { useTranslation } from 'react-i18next';

import { AmountCard } from '../../../components/AmountCard.js';
import { SkippedItemsSheet } from '../../../components/SkippedItemsSheet.js';
import { Avatar, ConfirmSheet, showSuccessToast } from '../../../components/ui/index.js';
import { buildInvoiceDraft } from '../../../functions/domain/invoiceProposals.js';
import { sumTotalCents } from '../../../functions/domain/invoiceTotals.js';
import { useIssueInvoices } from '../../../hooks/invoices.js';
import { formatInvoicePeriod, formatInvoicesSummary, formatMissingDetails } from '../../../lib/format/invoices.js';
import { capitaliseText } from '../../../lib/format/text.js';
import { MissingDetailsLink } from './MissingDetailsLink.js';

/** Confirms and issues `proposals`, then lists those that were skipped. Calls `onIssued(issuedProposals, invoiceIds)`. */
export function IssueSheet({ orgId, proposals, onIssued, onClose }) {
  const { t } = useTranslation();
  const issue = useIssueInvoices();
  const count = proposals.length;

  function handleSuccess({ invoiceIds, skipped }) {
    if (skipped.length === 0) {
      onClose();
    }
    if (invoiceIds.length > 0) {
      const issuedProposals = proposals.filter((proposal) => !skipped.some(({ id }) => id === proposal.userId));
      showSuccessToast(t('invoiceRun.issued', { count: invoiceIds.length }));
      onIssued(issuedProposals, invoiceIds);
    }
  }

  function buildSkippedItem({ id, reason, missingDetails }) {
    const { userName } = proposals.find((proposal) => proposal.userId === id);
    const missingDetailsProps = missingDetails && {
      detail: capitaliseText(formatMissingDetails(missingDetails)),
      action: <MissingDetailsLink userId={id} userName={userName} onBeforeNavigate={onClose} />,
    };
    return { id, reason, rowProps: { leading: <Avatar name={userName} />, title: userName, ...missingDetailsProps } };
  }

  const skippedItems = issue.data?.skipped.map(buildSkippedItem) ?? [];
  if (skippedItems.length > 0) {
    const title = t('invoiceRun.skipped', { count: skippedItems.length });
    return <SkippedItemsSheet title={title} items={skippedItems} onClose={onClose} />;
  }
  return (
    <ConfirmSheet
      overline={formatInvoicePeriod(proposals[0])}
      title={t('invoiceRun.title', { count })}
      message={t('invoiceRun.message', { count })}
      confirmLabel={t('invoiceRun.confirm')}
      mutation={issue}
      onConfirm={() =>
        issue.mutate({ orgId, invoices: proposals.map(buildInvoiceDraft) }, { onSuccess: handleSuccess })
      }
      onClose={onClose}
    >
      <AmountCard
        overline={count === 1 ? proposals[0].userName : t('invoiceDetail.total')}
        cents={sumTotalCents(proposals)}
        detail={formatInvoicesSummary(proposals)}
      />
    </ConfirmSheet>
  );
}
