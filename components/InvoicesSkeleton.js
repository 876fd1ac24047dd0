import { DetailSkeleton } from './DetailSkeleton.js';

/** The shape of an `AmountCard` above a list. */
export function InvoicesSkeleton() {
  return <DetailSkeleton cardHeight={114} />;
}
