import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { isAccessError } from '../lib/api/errors.js';
import { queryKeys } from './queryKeys.js';
import { refreshQueries } from './refreshQueries.js';

const OFFER_LIST_KEYS = [queryKeys.search(), queryKeys.organisationOffer()];

/** Refetches the offer lists that still hold `shiftId` once `shiftQuery` shows that it is no longer open. */
export function useClosedOfferRemoval(shiftId, { data: shift, error }) {
  const queryClient = useQueryClient();
  const isClosed = error ? isAccessError(error) : shift !== undefined && shift?.status !== 'open';

  useEffect(() => {
    if (isClosed) {
      const predicate = ({ state }) => state.data?.pages?.some((page) => page.items.some(({ id }) => id === shiftId));
      OFFER_LIST_KEYS.forEach((queryKey) => refreshQueries(queryClient, { queryKey, predicate }));
    }
  }, [isClosed, shiftId, queryClient]);
}
