import { getTranslator } from '../../locales/index.js';

/** Returns the text of a notification, for its push and its inbox row alike. */
export function formatNotification({ kind, actorName, parameters }, language) {
  const t = getTranslator(language);
  const values = { actorName, ...parameters };
  // Each key in `parameters.remarks` adds a sentence about a side effect of the same action.
  const remarks = (parameters.remarks ?? []).map((key) => t(`notificationRemarks.${key}`, values));
  const body = [t(`notifications.${kind}.body`, values), ...remarks].join(' ');
  return { title: t(`notifications.${kind}.title`, values), body };
}
