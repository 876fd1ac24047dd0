// Composite document ids. `firestore.rules` builds the same strings.

export function getResponseId(shiftId, userId) {
  return `${shiftId}_${userId}`;
}

export function getMembershipId(orgId, userId) {
  return `${orgId}_${userId}`;
}

export function getThreadId(userId, otherUserId) {
  return [userId, otherUserId].sort().join('_');
}

export function getAvailabilityId(userId, date) {
  return `${userId}_${date}`;
}
