import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';

import { getMonth } from '../functions/domain/dates.js';
import { generateId } from '../lib/api/requests.js';
import { saveRosterEntry } from '../lib/api/rosterActions.js';
import { useServices } from '../providers/ServicesProvider.js';
import { queryKeys } from './queryKeys.js';
import { refreshQueries } from './refreshQueries.js';
import { ROSTER_DEPENDENT_KEYS } from './rosterEditor.js';

const QUEUE_NAME = 'rosterAssignment';

/**
 * `enqueueEntry(entry)` saves a roster entry with a changed `userId` and `userName`. Unlike `useWriteMutation`,
 * every call counts: calls run one at a time, in order, also after the screen has closed. `applyQueue(entries)`
 * returns `entries` as they will be afterwards. A failed change is undone and passed to `onError(error, entry)`.
 */
export function useAssignmentQueue({ onError }) {
  const { firebase } = useServices();
  const queryClient = useQueryClient();

  /** The reply can precede the listener's snapshot, and the row must not revert in between. */
  function updateCache(savedEntry) {
    queryClient.setQueryData(queryKeys.rosterEditor(savedEntry.orgId, 'month', getMonth(savedEntry.date)), (entries) =>
      entries?.map((entry) =>
        entry.id === savedEntry.id ? { ...entry, userId: savedEntry.userId, userName: savedEntry.userName } : entry,
      ),
    );
    if (savedEntry.status === 'published') {
      ROSTER_DEPENDENT_KEYS.forEach((queryKey) => refreshQueries(queryClient, { queryKey }));
    }
  }

  const { mutate } = useMutation({
    mutationKey: [QUEUE_NAME],
    scope: { id: QUEUE_NAME },
    mutationFn: (entry) => saveRosterEntry(firebase, { entry, requestId: generateId(firebase) }),
    onSuccess: (result, entry) => updateCache(entry),
    onError,
  });
  const queuedEntries = useMutationState({
    filters: { mutationKey: [QUEUE_NAME], status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });

  function applyQueue(entries) {
    const queuedEntriesById = new Map(queuedEntries.map((entry) => [entry.id, entry]));
    return entries.map((entry) => queuedEntriesById.get(entry.id) ?? entry);
  }

  return { enqueueEntry: mutate, applyQueue, isSaving: queuedEntries.length > 0 };
}
