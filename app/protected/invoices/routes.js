import { ACCESS } from '../../../functions/domain/access.js';
import { BillingScreen } from './BillingScreen.js';
import { InvoiceDetailScreen } from './InvoiceDetailScreen.js';
import { InvoicingScreen } from './InvoicingScreen.js';
import { NewInvoiceScreen } from './NewInvoiceScreen.js';
import { OwnInvoicesScreen } from './OwnInvoicesScreen.js';

export const INVOICE_ROUTES = [
  { name: 'OwnInvoices', component: OwnInvoicesScreen, access: ACCESS.verifiedGp, path: 'invoices' },
  { name: 'InvoiceDetail', component: InvoiceDetailScreen, access: ACCESS.verified, path: 'invoices/:invoiceId' },
  { name: 'Billing', component: BillingScreen, access: ACCESS.verifiedGp, path: 'billing' },
  { name: 'Invoicing', component: InvoicingScreen, access: ACCESS.verified, path: 'organisations/:orgId/invoicing' },
  {
    name: 'NewInvoice',
    component: NewInvoiceScreen,
    access: ACCESS.verified,
    path: 'organisations/:orgId/new-invoice',
    isModal: true,
  },
];
