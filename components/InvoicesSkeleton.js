import { Skeleton, SkeletonRows } from './ui/index.js';

/** The shape of an `AmountCard` above a list. */
export function InvoicesSkeleton() {
  return (
    <>
      <Skeleton height={114} />
      <SkeletonRows count={4} />
    </>
  );
}
