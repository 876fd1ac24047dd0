/** Returns document data with each top-level Firestore timestamp as epoch milliseconds, which survive JSON. */
export function convertTimestamps(data) {
  return Object.fromEntries(
    Object.entries(data).map(([key, value]) => [key, typeof value?.toMillis === 'function' ? value.toMillis() : value]),
  );
}
