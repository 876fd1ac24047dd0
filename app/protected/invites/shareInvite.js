import { Share } from 'react-native';

import { getWallClock } from '../../../functions/domain/amsterdamTime.js';
import { formatInviteCode, getInviteLink } from '../../../functions/domain/invites.js';
import { i18n } from '../../../lib/i18n/index.js';

/** Opens the share sheet. The link opens nothing without the app, so the text also has the code and a download address. */
export function shareInvite({ code, expiresAt }, inviterName) {
  const downloadUrl = process.env.EXPO_PUBLIC_APP_DOWNLOAD_URL;
  const message = i18n.t('invites.shareMessage', {
    inviterName,
    installStep: i18n.t(downloadUrl ? 'invites.installFromUrl' : 'invites.installFromStore', { downloadUrl }),
    link: getInviteLink(code),
    code: formatInviteCode(code),
    ...getWallClock(expiresAt),
  });
  const title = i18n.t('invites.shareSubject');
  return Share.share({ title, message }, { subject: title });
}
