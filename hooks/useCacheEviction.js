import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { ACCESS } from '../functions/domain/access.js';
import { queryKeys } from './queryKeys.js';

/** Once an account is no longer verified, drops every query but those of the screen that it may still see. */
export function useCacheEviction(account) {
  const queryClient = useQueryClient();
  const isVerified = ACCESS.verified(account);

  useEffect(() => {
    if (!isVerified) {
      queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
      // `useFileCleanup` observes this one on every screen.
      queryClient.resetQueries({ queryKey: queryKeys.ownMemberships() });
    }
  }, [queryClient, isVerified, account?.status]);
}
