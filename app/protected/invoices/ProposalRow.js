import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow, RowCheckbox } from '../../../components/AmountRow.js';
import { Avatar } from '../../../components/ui/index.js';
import { hasMissingRate, isIssuable } from '../../../functions/domain/invoiceProposals.js';
import { getTotalCents, getTotalHours } from '../../../functions/domain/invoiceTotals.js';
import { formatInvoiceHours, formatMissingDetails } from '../../../lib/format/invoices.js';
import { joinDetails } from '../../../lib/format/text.js';
import { MissingDetailsLink } from './MissingDetailsLink.js';

function describeProposal(t, { lines, missingDetails, isEdited }) {
  if (missingDetails.length > 0) {
    return formatMissingDetails(missingDetails);
  }
  if (hasMissingRate(lines)) {
    return t('invoicing.rateMissing');
  }
  return isEdited ? t('invoicing.edited') : t('common.shiftCount', { count: lines.length });
}

export const ProposalRow = memo(function ProposalRow({ proposal, isChecked, onToggle, onOpen }) {
  const { t } = useTranslation();
  const { id, userId, userName, lines, missingDetails } = proposal;
  const canIssue = isIssuable(proposal);
  const checkbox = canIssue && (
    <RowCheckbox label={t('invoicing.select', { name: userName })} isChecked={isChecked} onPress={() => onToggle(id)} />
  );

  return (
    <AmountRow
      leading={<Avatar name={userName} />}
      title={userName}
      detail={joinDetails(formatInvoiceHours(getTotalHours(lines)), describeProposal(t, proposal))}
      cents={canIssue ? getTotalCents(lines) : null}
      action={missingDetails.length > 0 ? <MissingDetailsLink userId={userId} userName={userName} /> : checkbox}
      onPress={() => onOpen(proposal)}
    />
  );
});
