import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, InlineAlert, Sheet, Text } from '../../../components/ui/index.js';
import { isIssuable } from '../../../functions/domain/invoiceProposals.js';
import { formatInvoicePeriod, formatMissingDetails } from '../../../lib/format/invoices.js';
import { capitaliseText, getFirstName } from '../../../lib/format/text.js';
import { InvoiceLinesField } from './InvoiceLinesField.js';
import { MissingDetailsLink } from './MissingDetailsLink.js';

/** Edits one member's proposal. Each change goes to `onEdit(lines)` at once, so closing the sheet loses nothing. */
export function ProposalSheet({ proposal: initialProposal, onEdit, onReset, onIssue, onClose }) {
  const { t } = useTranslation();
  const [proposal, setProposal] = useState(initialProposal);
  const { userId, userName, missingDetails } = proposal;

  function changeLines(lines) {
    setProposal({ ...proposal, lines, isEdited: true });
    onEdit(lines);
  }

  function resetLines() {
    onClose();
    onReset();
  }

  function issueProposal() {
    onClose();
    onIssue(proposal);
  }

  const actions = (
    <>
      <Button
        variant="secondary"
        label={t('invoiceEditor.issueNow')}
        isDisabled={!isIssuable(proposal)}
        onPress={issueProposal}
        requiresNetwork
      />
      <Button label={t('common.done')} onPress={onClose} fills />
    </>
  );

  return (
    <Sheet overline={formatInvoicePeriod(proposal)} title={userName} actions={actions} onClose={onClose}>
      {missingDetails.length > 0 && (
        <InlineAlert
          tone="warning"
          message={t('invoicing.incompleteMember', {
            missing: capitaliseText(formatMissingDetails(missingDetails)),
            name: getFirstName(userName),
          })}
          action={<MissingDetailsLink userId={userId} userName={userName} onBeforeNavigate={onClose} />}
        />
      )}
      <Text color="secondaryText">{t('invoiceEditor.instruction')}</Text>
      <InvoiceLinesField value={proposal.lines} onChange={changeLines} />
      {proposal.isEdited && (
        <Button variant="link" icon="rotate-ccw" label={t('invoiceEditor.restore')} onPress={resetLines} />
      )}
    </Sheet>
  );
}
