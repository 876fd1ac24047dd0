import { i18n } from '../i18n/index.js';

/** `1.035,5` */
export function formatNumber(value) {
  return i18n.t('format.number', { value });
}

/** `7,5` for 450 minutes */
export function formatHourCount(minutes) {
  return formatNumber(minutes / 60);
}

/** `7,5 uur` for 450 minutes */
export function formatDuration(minutes) {
  return i18n.t('format.hours', { count: minutes / 60, hours: formatHourCount(minutes) });
}

/** `8 km` */
export function formatDistance(distanceKm) {
  return distanceKm < 1 ? '< 1 km' : `${Math.round(distanceKm)} km`;
}
