/** Records that `context.user`, or the operator without one, applied `action` to `userId`. It holds ids only. */
export function addAuditEntry({ firestore, user, now }, { action, userId }, transaction) {
  const entry = { action, userId, actorId: user?.id ?? null, createdAt: new Date(now) };
  transaction.create(firestore.collection('auditLog').doc(), entry);
}
