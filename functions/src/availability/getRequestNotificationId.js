/** The notification's id doubles as the record that `userId` has been asked for this series. */
export function getRequestNotificationId(shift, userId) {
  return `request_${shift.posterId}_${shift.seriesId ?? shift.id}_${userId}`;
}
