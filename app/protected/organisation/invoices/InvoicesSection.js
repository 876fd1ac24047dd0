import { OwnInvoiceList } from '../../../../components/OwnInvoiceList.js';

export function InvoicesSection({ organisation }) {
  return <OwnInvoiceList orgId={organisation.id} />;
}
