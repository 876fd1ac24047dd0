import { getTranslator } from '../../locales/index.js';

/** Returns the text of a notification, for its push and its inbox row alike. */
export function formatNotification({ kind, actorName, parameters }, language) {
  const t = getTranslator(language);
  const values = { actorName, ...parameters };
  return { title: t(`notifications.${kind}.title`, values), body: t(`notifications.${kind}.body`, values) };
}
