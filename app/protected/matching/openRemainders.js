/** Replaces the current screen with the one that matches the reposted remainders of a partial match. */
export function openRemainders(navigation, remainderIds) {
  navigation.replace(remainderIds.length > 1 ? 'SeriesPlan' : 'Responses', { shiftId: remainderIds[0] });
}
