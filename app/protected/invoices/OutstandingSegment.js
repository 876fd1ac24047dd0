import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountCard } from '../../../components/AmountCard.js';
import { InvoiceRow } from '../../../components/InvoiceRow.js';
import { InvoicesSkeleton } from '../../../components/InvoicesSkeleton.js';
import { RowList } from '../../../components/RowList.js';
import { ActionBar, Button, EmptyView, QueryView } from '../../../components/ui/index.js';
import { toggleItem } from '../../../functions/domain/arrays.js';
import { sumTotalCents } from '../../../functions/domain/invoiceTotals.js';
import { useOutstandingInvoices } from '../../../hooks/invoices.js';
import { formatInvoiceReference, formatInvoicesSummary } from '../../../lib/format/invoices.js';
import { formatMoney } from '../../../lib/format/money.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { PaymentSheet } from './PaymentSheet.js';
import { SelectAllTitle } from './SelectAllTitle.js';
import { ViewProposalsButton } from './ViewProposalsButton.js';

function PaymentBar({ invoices }) {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  return (
    <ActionBar title={formatMoney(sumTotalCents(invoices))} detail={t('invoices.count', { count: invoices.length })}>
      <Button
        label={t('payments.paid.action')}
        onPress={() => openSheet(PaymentSheet, { invoices })}
        requiresNetwork
        fills
      />
    </ActionBar>
  );
}

function OutstandingList({ invoices, query }) {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState([]);
  const toggleInvoice = useCallback((id) => setSelectedIds((current) => toggleItem(current, id)), []);
  const selectedInvoices = invoices.filter((invoice) => selectedIds.includes(invoice.id));

  const header = invoices.length > 0 && (
    <>
      <AmountCard
        overline={query.hasNextPage ? t('payments.oldestOutstanding') : t('payments.outstanding')}
        cents={sumTotalCents(invoices)}
        detail={formatInvoicesSummary(invoices)}
      />
      <SelectAllTitle
        title={t('invoicing.invoices')}
        isAllSelected={selectedInvoices.length === invoices.length}
        onSelectAll={() => setSelectedIds(invoices.map((invoice) => invoice.id))}
        onSelectNone={() => setSelectedIds([])}
      />
    </>
  );
  const empty = (
    <EmptyView icon="check-circle" tone="success" title={t('payments.emptyTitle')} message={t('payments.emptyMessage')}>
      <ViewProposalsButton />
    </EmptyView>
  );

  return (
    <>
      <RowList
        items={invoices}
        query={query}
        header={header}
        empty={empty}
        renderRow={(invoice) => (
          <InvoiceRow
            invoice={invoice}
            title={invoice.supplier.name}
            detail={formatInvoiceReference(invoice)}
            isChecked={selectedIds.includes(invoice.id)}
            onToggle={toggleInvoice}
          />
        )}
      />
      {selectedInvoices.length > 0 && <PaymentBar invoices={selectedInvoices} />}
    </>
  );
}

/** The invoices that are still to be paid or settled, oldest first. */
export function OutstandingSegment({ orgId }) {
  const query = useOutstandingInvoices(orgId);
  return (
    <QueryView query={query} skeleton={<InvoicesSkeleton />}>
      {(invoices) => <OutstandingList invoices={invoices} query={query} />}
    </QueryView>
  );
}
