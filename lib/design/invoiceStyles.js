/** By the result of `getDisplayStatus`. */
export const INVOICE_STATUS_STYLES = {
  issued: { tone: 'info', icon: 'file-text' },
  paid: { tone: 'success', icon: 'check' },
  credited: { tone: 'neutral', icon: 'slash' },
  credit: { tone: 'neutral', icon: 'file-minus' },
  refundDue: { tone: 'warning', icon: 'file-minus' },
};
