import { Skeleton, SkeletonRows } from './ui/index.js';

/** The shape of a leading card of `cardHeight` above a list. */
export function DetailSkeleton({ cardHeight = 180 }) {
  return (
    <>
      <Skeleton height={cardHeight} />
      <SkeletonRows count={4} />
    </>
  );
}
