import { i18n } from '../i18n/index.js';
import { joinDetails } from './text.js';

/** `Waarnemer · Utrecht` */
export function formatRoleAndPlace({ role, placeName }) {
  return joinDetails(i18n.t(`roles.${role}`), placeName);
}
