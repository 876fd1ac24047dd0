import { OwnInvoiceList } from '../../../components/OwnInvoiceList.js';
import { useOwnInvoicesByYear } from '../../../hooks/invoices.js';

export function InvoicesSection({ organisation }) {
  const invoicesByYear = useOwnInvoicesByYear();
  return <OwnInvoiceList orgId={organisation.id} {...invoicesByYear} />;
}
