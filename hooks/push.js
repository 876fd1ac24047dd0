import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../providers/ServicesProvider.js';
import { queryKeys } from './queryKeys.js';
import { refreshQueries } from './refreshQueries.js';

async function fetchPushState(pushService) {
  const permission = await pushService.getPermission();
  if (permission !== 'granted') {
    return { status: permission, token: null };
  }
  const token = await pushService.register();
  return { status: token ? 'enabled' : 'unavailable', token };
}

/**
 * Returns `{ status, token }`, or undefined until known. `status` is undetermined, denied, unavailable or enabled.
 * It never prompts, and is read again on return to the foreground, which may be from the phone's settings.
 */
export function usePushState() {
  const { pushService } = useServices();
  return useQuery({
    queryKey: queryKeys.pushState(),
    queryFn: () => fetchPushState(pushService),
    networkMode: 'offlineFirst',
    staleTime: 0,
  }).data;
}

export function useNeedsPushHint() {
  const pushState = usePushState();
  return pushState !== undefined && pushState.status !== 'enabled';
}

/** Returns `requestPush()`, which asks for permission once. Call it after an action that others will answer. */
export function useRequestPush() {
  const { pushService } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => pushService.register(),
    onSettled: () => refreshQueries(queryClient, { queryKey: queryKeys.pushState() }),
  }).mutate;
}
