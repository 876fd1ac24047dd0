import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AmountCard } from '../../../components/AmountCard.js';
import { InvoicesSkeleton } from '../../../components/InvoicesSkeleton.js';
import {
  ActionBar,
  Badge,
  Button,
  InlineAlert,
  QueryView,
  Screen,
  ScrollContent,
  SectionTitle,
  StackHeader,
  SubmitButton,
  Text,
  UnavailableView,
} from '../../../components/ui/index.js';
import { getDisplayStatus } from '../../../functions/domain/invoices.js';
import { getTotalHours } from '../../../functions/domain/invoiceTotals.js';
import { DEFAULT_VAT_NOTE } from '../../../functions/domain/organisations.js';
import { useInvoice, useShareInvoicePdf } from '../../../hooks/invoices.js';
import { INVOICE_STATUS_STYLES } from '../../../lib/design/invoiceStyles.js';
import { formatDateRange } from '../../../lib/format/dates.js';
import { formatInvoiceHours } from '../../../lib/format/invoices.js';
import { useUserId } from '../../../providers/SessionProvider.js';
import { InvoiceFacts } from './InvoiceFacts.js';
import { InvoiceLines } from './InvoiceLines.js';
import { InvoiceMenuButton } from './InvoiceMenuButton.js';

function InvoiceHeadline({ invoice }) {
  const { t } = useTranslation();
  const isOwn = invoice.userId === useUserId();
  const status = getDisplayStatus(invoice);
  const hours = formatInvoiceHours(getTotalHours(invoice.lines));
  return (
    <AmountCard
      overline={formatDateRange(invoice.periodFrom, invoice.periodTo)}
      badge={<Badge label={t(`invoices.statuses.${status}`)} {...INVOICE_STATUS_STYLES[status]} />}
      cents={invoice.totalCents}
      detail={
        isOwn
          ? t('invoiceDetail.hoursAt', { hours, name: invoice.customer.name })
          : t('invoiceDetail.hoursBy', { hours, name: invoice.supplier.name })
      }
    />
  );
}

/** Links a credited invoice and its credit invoice to each other. */
function CreditLink({ invoice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const invoiceId = invoice.creditInvoiceId ?? invoice.creditedInvoiceId;
  if (!invoiceId) {
    return null;
  }
  const message = invoice.creditInvoiceId
    ? t('invoiceDetail.creditedBy', { number: invoice.creditInvoiceNumber })
    : t('invoiceDetail.credits', { number: invoice.creditedInvoiceNumber });
  const openInvoice = () => navigation.push('InvoiceDetail', { invoiceId });
  return (
    <InlineAlert message={message} action={<Button variant="link" label={t('common.view')} onPress={openInvoice} />} />
  );
}

function InvoiceDetail({ invoice, query }) {
  const { t } = useTranslation();
  const sharePdf = useShareInvoicePdf();
  const isExempt = invoice.vatNote === DEFAULT_VAT_NOTE;
  const hasOnlyShifts = invoice.lines.every((line) => line.rosterEntry);

  return (
    <>
      <ScrollContent query={query}>
        <InvoiceHeadline invoice={invoice} />
        <CreditLink invoice={invoice} />
        <SectionTitle title={hasOnlyShifts ? t('invoiceDetail.shifts') : t('invoiceDetail.lines')} />
        <InvoiceLines lines={invoice.lines} totalLabel={isExempt ? t('invoiceDetail.totalExempt') : undefined} />
        {!isExempt && <Text variant="detail">{invoice.vatNote}</Text>}
        <InvoiceFacts invoice={invoice} />
      </ScrollContent>
      <ActionBar error={sharePdf.error}>
        <SubmitButton
          icon="share"
          label={t('invoiceDetail.export')}
          mutation={sharePdf}
          onPress={() => sharePdf.mutate({ invoiceId: invoice.id })}
        />
      </ActionBar>
    </>
  );
}

export function InvoiceDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useInvoice(route.params.invoiceId);
  const title = t('invoiceDetail.title');
  const header = (
    <StackHeader overline={query.data && title} title={query.data?.number ?? title}>
      {query.data && <InvoiceMenuButton invoice={query.data} />}
    </StackHeader>
  );
  const unavailable = (
    <UnavailableView title={t('invoiceDetail.unavailableTitle')} message={t('invoiceDetail.unavailableMessage')} />
  );

  return (
    <Screen header={header} query={query}>
      <QueryView query={query} skeleton={<InvoicesSkeleton />} unavailable={unavailable}>
        {(invoice) => <InvoiceDetail invoice={invoice} query={query} />}
      </QueryView>
    </Screen>
  );
}
