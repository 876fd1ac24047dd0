import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ACCESS } from '../functions/domain/access.js';
import { listMissingBillingDetails } from '../functions/domain/invoices.js';
import { sumTotalCents } from '../functions/domain/invoiceTotals.js';
import { useAccount } from '../hooks/account.js';
import { useOwnInvoices } from '../hooks/invoices.js';
import { useToday } from '../hooks/useNow.js';
import { formatBillingDetails, formatInvoicePeriod, formatInvoicesSummary } from '../lib/format/invoices.js';
import { formatMoney } from '../lib/format/money.js';
import { joinDetails } from '../lib/format/text.js';
import { AmountCard } from './AmountCard.js';
import { InvoiceRow } from './InvoiceRow.js';
import { InvoicesSkeleton } from './InvoicesSkeleton.js';
import { Button, EmptyView, InlineAlert, PeriodStepper, QueryView, ScreenSection, VirtualList } from './ui/index.js';

function MissingBillingAlert() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const missingDetails = listMissingBillingDetails(account.billing);
  if (missingDetails.length === 0 || !ACCESS.verifiedGp(account)) {
    return null;
  }
  return (
    <InlineAlert
      tone="warning"
      message={t('billing.incomplete', { details: formatBillingDetails(missingDetails) })}
      action={<Button variant="link" label={t('billing.complete')} onPress={() => navigation.navigate('Billing')} />}
    />
  );
}

function YearTotalCard({ year, invoices }) {
  const { t } = useTranslation();
  const outstandingInvoices = invoices.filter((invoice) => invoice.isOutstanding);
  const paymentText =
    outstandingInvoices.length > 0
      ? t('invoices.outstandingAmount', { amount: formatMoney(sumTotalCents(outstandingInvoices)) })
      : t('invoices.allPaid');
  return (
    <AmountCard
      overline={t('invoices.yearTotal', { year })}
      cents={sumTotalCents(invoices)}
      detail={joinDetails(formatInvoicesSummary(invoices), paymentText)}
    />
  );
}

/** The user's invoices and their total, one year at a time: those of `orgId`, or of every organisation. */
export function OwnInvoiceList({ orgId }) {
  const { t } = useTranslation();
  const currentYear = Number(useToday().slice(0, 4));
  const [year, setYear] = useState(currentYear);
  const query = useOwnInvoices(year);
  const showPreviousYear = () => setYear(year - 1);

  function renderList(yearInvoices) {
    const invoices = yearInvoices.filter((invoice) => !orgId || invoice.orgId === orgId);
    return (
      <VirtualList
        isJoined
        items={invoices}
        query={query}
        header={
          <>
            <MissingBillingAlert />
            {invoices.length > 0 && <YearTotalCard year={year} invoices={invoices} />}
          </>
        }
        empty={
          <EmptyView icon="file-text" title={t('invoices.emptyTitle', { year })} message={t('invoices.emptyMessage')}>
            <Button variant="tinted" label={t('invoices.viewYear', { year: year - 1 })} onPress={showPreviousYear} />
          </EmptyView>
        }
        renderItem={(invoice, index) => (
          <InvoiceRow
            invoice={invoice}
            title={formatInvoicePeriod(invoice)}
            detail={!orgId && invoice.customer.name}
            isFirst={index === 0}
            isLast={index === invoices.length - 1}
          />
        )}
      />
    );
  }

  return (
    <>
      <ScreenSection>
        <PeriodStepper
          title={String(year)}
          previousLabel={t('invoices.previousYear')}
          nextLabel={t('invoices.nextYear')}
          onPrevious={showPreviousYear}
          onNext={year < currentYear ? () => setYear(year + 1) : undefined}
        />
      </ScreenSection>
      <QueryView query={query} skeleton={<InvoicesSkeleton />}>
        {renderList}
      </QueryView>
    </>
  );
}
