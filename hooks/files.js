import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../providers/ServicesProvider.js';
import { queryKeys } from './queryKeys.js';

/** A mutation around the `fileService` method `methodName`. It needs no network. */
export function useFileAction(methodName) {
  const { fileService } = useServices();
  return useMutation({ mutationFn: (input) => fileService[methodName](input) });
}

function serialiseRoles(memberships) {
  return memberships
    .filter((membership) => membership.status === 'accepted')
    .map(({ orgId, role }) => `${orgId}:${role}`)
    .join();
}

/** Deletes the files on the phone at start-up, and whenever the user, their status or their organisation roles change. */
export function useFileCleanup(account) {
  const { fileService } = useServices();
  const { data: serialisedRoles } = useQuery({
    queryKey: queryKeys.ownMemberships(),
    queryFn: skipToken,
    select: serialiseRoles,
  });

  useEffect(() => {
    fileService.clearFiles().catch((error) => console.warn(`clearFiles failed: ${error.message}`));
  }, [fileService, account?.id, account?.status, serialisedRoles]);
}
