import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AmountCard } from '../../../components/AmountCard.js';
import { Button, InlineAlert } from '../../../components/ui/index.js';
import { hasMissingRate } from '../../../functions/domain/invoiceProposals.js';
import { sumTotalCents } from '../../../functions/domain/invoiceTotals.js';
import { formatInvoicesSummary } from '../../../lib/format/invoices.js';

/** The total of `selectedProposals`, and what keeps others of `proposals` from being issued. */
export function ProposalSummary({ orgId, proposals, selectedProposals }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const incompleteCount = proposals.filter((proposal) => proposal.missingDetails.length > 0).length;
  const openSettings = () => navigation.navigate('OrganisationSettings', { orgId });

  return (
    <>
      <AmountCard
        overline={t('invoicing.fromRoster')}
        cents={sumTotalCents(selectedProposals)}
        detail={formatInvoicesSummary(selectedProposals)}
      />
      {incompleteCount > 0 && (
        <InlineAlert tone="warning" message={t('invoicing.incompleteMembers', { count: incompleteCount })} />
      )}
      {proposals.some((proposal) => hasMissingRate(proposal.lines)) && (
        <InlineAlert
          tone="warning"
          message={t('invoicing.incompleteRates')}
          action={<Button variant="link" label={t('invoicing.setRates')} onPress={openSettings} />}
        />
      )}
    </>
  );
}
