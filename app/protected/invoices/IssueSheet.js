import { useTranslation } from 'react-i18next';

import { AmountCard } from '../../../components/AmountCard.js';
import { Button, ConfirmSheet, ListCard, ListRow, Sheet, showSuccessToast } from '../../../components/ui/index.js';
import { buildInvoiceDraft } from '../../../functions/domain/invoiceProposals.js';
import { sumTotalCents } from '../../../functions/domain/invoiceTotals.js';
import { useIssueInvoices } from '../../../hooks/invoices.js';
import { formatReason } from '../../../lib/format/errors.js';
import { formatInvoicePeriod, formatInvoicesSummary, formatMissingDetails } from '../../../lib/format/invoices.js';
import { capitaliseText } from '../../../lib/format/text.js';
import { MissingDetailsLink } from './MissingDetailsLink.js';

function SkippedInvoicesSheet({ proposals, skipped, onClose }) {
  const { t } = useTranslation();

  function renderRow({ id: userId, reason, missingDetails }) {
    const { userName } = proposals.find((proposal) => proposal.userId === userId);
    return (
      <ListRow
        key={userId}
        title={userName}
        detail={missingDetails ? capitaliseText(formatMissingDetails(missingDetails)) : formatReason(reason)}
        action={missingDetails && <MissingDetailsLink userId={userId} userName={userName} onBeforeNavigate={onClose} />}
      />
    );
  }

  return (
    <Sheet
      title={t('invoiceRun.skipped', { count: skipped.length })}
      actions={<Button variant="secondary" label={t('common.back')} onPress={onClose} fills />}
      onClose={onClose}
    >
      <ListCard>{skipped.map(renderRow)}</ListCard>
    </Sheet>
  );
}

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

  if (issue.data?.skipped.length > 0) {
    return <SkippedInvoicesSheet proposals={proposals} skipped={issue.data.skipped} onClose={onClose} />;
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
