import { MATCHING_KINDS } from './matchingKinds.js';

/** Every notification `kind`, with its settings category and inbox icon. Its texts are in `locales/`. */
export const NOTIFICATION_KINDS = {
  ...MATCHING_KINDS,
};
