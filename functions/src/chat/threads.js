/** Returns the snapshot of the newest message, or null. Its `createdAt` keeps the server's full precision. */
export async function getLatestMessageSnapshot(threadReference, transaction) {
  const snapshot = await transaction.get(threadReference.collection('messages').orderBy('createdAt', 'desc').limit(1));
  return snapshot.docs[0] ?? null;
}

/** A member has one inbox row per thread, which each new message replaces. */
export function getThreadNotificationId(threadId, userId) {
  return `chat_${threadId}_${userId}`;
}
