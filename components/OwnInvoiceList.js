import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { listMissingBillingDetails } from '../functions/domain/invoices.js';
import { sumTotalCents } from '../functions/domain/invoiceTotals.js';
import { useAccount } from '../hooks/account.js';
import { formatBillingDetails, formatInvoicePeriod, formatInvoicesSummary } from '../lib/format/invoices.js';
import { formatMoney } from '../lib/format/money.js';
import { joinDetails } from '../lib/format/text.js';
import { AmountCard } from './AmountCard.js';
import { InvoiceRow } from './InvoiceRow.js';
import { InvoicesSkeleton } from './InvoicesSkeleton.js';
import { RowList } from './RowList.js';
import { Button, EmptyView, InlineAlert, PeriodStepper, QueryView, ScreenSection } from './ui/index.js';

function MissingBillingAlert() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const missingDetails = listMissingBillingDetails(account.billing);
  if (missingDetails.length === 0) {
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

/** Shows the result of `useOwnInvoicesByYear`: the invoices of `orgId`, or those of every organisation. */
export function OwnInvoiceList({ orgId, year, query, showPreviousYear, showNextYear }) {
  const { t } = useTranslation();

  function renderList(yearInvoices) {
    const invoices = yearInvoices.filter((invoice) => !orgId || invoice.orgId === orgId);
    return (
      <RowList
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
        renderRow={(invoice) => (
          <InvoiceRow
            invoice={invoice}
            title={formatInvoicePeriod(invoice)}
            detail={orgId ? invoice.number : `${invoice.customer.name}\n${invoice.number}`}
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
          onNext={showNextYear}
        />
      </ScreenSection>
      <QueryView query={query} skeleton={<InvoicesSkeleton />}>
        {renderList}
      </QueryView>
    </>
  );
}
