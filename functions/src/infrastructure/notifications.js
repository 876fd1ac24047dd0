import { NOTIFICATION_KINDS } from '../../domain/notifications/kinds.js';

/**
 * Returns a complete `notifications` document. `path` is the deep-link path that it opens. A person's name
 * belongs in `actor` only, never in `parameters`, so that it can be rewritten later.
 */
export function buildNotification({ userId, kind, path, actor, parameters = {}, shiftId, filterId }, now) {
  if (!NOTIFICATION_KINDS[kind]) {
    throw new Error(`kind=${kind} is not in NOTIFICATION_KINDS`);
  }
  return {
    userId,
    kind,
    path,
    parameters,
    actorId: actor?.id ?? null,
    actorName: actor?.name ?? null,
    shiftId: shiftId ?? null,
    filterId: filterId ?? null,
    sentAt: new Date(now),
    readAt: null,
  };
}
