import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Column, CountBubble, Row, Text, Touchable } from '../../../components/ui/index.js';
import { getWallClock } from '../../../functions/domain/amsterdamTime.js';
import { SPACE } from '../../../lib/design/dimensions.js';
import { formatRelativeDate } from '../../../lib/format/dates.js';
import { useUserId } from '../../../providers/SessionProvider.js';

export const ThreadRow = memo(function ThreadRow({ thread, today }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ownUserId = useUserId();
  const userId = thread.memberIds.find((memberId) => memberId !== ownUserId);
  const name = thread.memberNames[userId];
  const unreadCount = thread.unreadCounts[ownUserId];
  const isUnread = unreadCount > 0;
  const { date, time } = getWallClock(thread.lastMessageAt);
  const preview =
    thread.lastSenderId === ownUserId ? `${t('chats.you')}: ${thread.lastMessageText}` : thread.lastMessageText;
  const spokenName = isUnread ? t('common.labelWithCount', { label: name, count: unreadCount }) : name;

  return (
    <Touchable
      aria-label={`${spokenName}, ${preview}`}
      onPress={() => navigation.navigate('Thread', { userId })}
      style={styles.row}
    >
      <Avatar name={name} />
      <Column fills style={styles.texts}>
        <Row justify="space-between">
          <Text variant="rowTitle" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" style={styles.time}>
            {date === today ? time : formatRelativeDate(date, today)}
          </Text>
        </Row>
        <Row justify="space-between">
          <Text variant={isUnread ? 'label' : 'detail'} numberOfLines={1}>
            {preview}
          </Text>
          <CountBubble count={unreadCount} />
        </Row>
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.md },
  texts: { gap: 2 },
  time: { flexShrink: 0 },
});
