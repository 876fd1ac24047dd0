import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, IconTile, Row, Text, Touchable } from '../../../components/ui/index.js';
import { getWallClock } from '../../../functions/domain/amsterdamTime.js';
import { formatNotification } from '../../../functions/domain/notifications/formatNotification.js';
import { useOpenNotification } from '../../../hooks/inbox.js';
import { CORNER_RADIUS, SPACE } from '../../../lib/design/dimensions.js';
import { formatDate, formatTimeAgo } from '../../../lib/format/dates.js';
import { useAppearance } from '../../../providers/AppearanceProvider.js';
import { getNotificationStyle } from './getNotificationStyle.js';

const TIME_FORMATTERS = {
  today: formatTimeAgo,
  yesterday: (sentAt) => getWallClock(sentAt).time,
  earlier: (sentAt) => formatDate(getWallClock(sentAt).date),
};

export const NotificationRow = memo(function NotificationRow({ notification, period, now, isUnread }) {
  const { t, i18n } = useTranslation();
  const { colors } = useAppearance();
  const openNotification = useOpenNotification();
  const { title, body } = formatNotification(notification, i18n.language);
  const time = TIME_FORMATTERS[period](notification.sentAt, now);
  const label = [isUnread && t('inbox.unread'), title, body, time].filter(Boolean).join(', ');

  return (
    <Touchable aria-label={label} onPress={() => openNotification(notification)} style={styles.row}>
      <IconTile {...getNotificationStyle(notification)} />
      <Column fills style={styles.texts}>
        <Row justify="space-between" align="flex-start">
          <Text variant={isUnread ? 'rowTitle' : 'strong'}>{title}</Text>
          {isUnread && <View style={[styles.unreadDot, { backgroundColor: colors.brand }]} />}
        </Row>
        <Text variant="detail" color={isUnread ? 'text' : 'secondaryText'}>
          {body}
        </Text>
        <Text variant="caption">{time}</Text>
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.md, paddingVertical: SPACE.md },
  texts: { gap: 2 },
  unreadDot: { width: 10, height: 10, marginTop: 5, borderRadius: CORNER_RADIUS.pill },
});
