import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InvoiceRow } from '../../../components/InvoiceRow.js';
import { MemberPickerSheet } from '../../../components/MemberPickerSheet.js';
import { RowList } from '../../../components/RowList.js';
import { Chip, ChipGroup, EmptyView, QueryView, ScreenSection, SkeletonRows } from '../../../components/ui/index.js';
import { useOrganisationInvoices } from '../../../hooks/invoices.js';
import { formatInvoiceReference } from '../../../lib/format/invoices.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { ViewProposalsButton } from './ViewProposalsButton.js';

/** The organisation's invoices, newest first: everyone's, or one member's. */
export function AllInvoicesSegment({ orgId }) {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const [member, setMember] = useState(null);
  const query = useOrganisationInvoices(orgId, member?.id);
  const empty = (
    <EmptyView icon="file-text" title={t('invoicing.noInvoicesTitle')} message={t('invoicing.noInvoicesMessage')}>
      <ViewProposalsButton />
    </EmptyView>
  );

  function renderRow(invoice) {
    return <InvoiceRow invoice={invoice} title={invoice.supplier.name} detail={formatInvoiceReference(invoice)} />;
  }

  return (
    <>
      <ScreenSection>
        <ChipGroup>
          <Chip label={t('invoicing.everyone')} isSelected={!member} onPress={() => setMember(null)} />
          <Chip
            icon="user"
            label={member?.name ?? t('invoicing.pickMember')}
            isSelected={Boolean(member)}
            onPress={() => openSheet(MemberPickerSheet, { orgId, onPick: setMember })}
          />
        </ChipGroup>
      </ScreenSection>
      <QueryView query={query} skeleton={<SkeletonRows count={7} />}>
        {(invoices) => <RowList items={invoices} query={query} empty={empty} renderRow={renderRow} />}
      </QueryView>
    </>
  );
}
