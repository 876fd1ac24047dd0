export const INVOICE_KINDS = {
  invoice_issued: { category: 'organisation', icon: 'file-text', tone: 'info' },
  invoice_paid: { category: 'organisation', icon: 'check-circle', tone: 'success' },
  invoice_reopened: { category: 'organisation', icon: 'rotate-ccw', tone: 'warning' },
  invoice_credited: { category: 'organisation', icon: 'file-minus', tone: 'neutral' },
};
