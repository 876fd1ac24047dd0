import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Column, CountBubble, ListRow, Text } from '../../../components/ui/index.js';
import { formatTimeAgo } from '../../../lib/format/dates.js';
import { useUserId } from '../../../providers/SessionProvider.js';

export const ThreadRow = memo(function ThreadRow({ thread, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ownUserId = useUserId();
  const userId = thread.memberIds.find((memberId) => memberId !== ownUserId);
  const name = thread.memberNames[userId];
  const unreadCount = thread.unreadCounts[ownUserId];
  const preview =
    thread.lastSenderId === ownUserId ? `${t('chats.you')}: ${thread.lastMessageText}` : thread.lastMessageText;
  const spokenName = unreadCount > 0 ? t('common.labelWithCount', { label: name, count: unreadCount }) : name;

  const status = (
    <Column gap="xs" align="flex-end">
      <Text variant="caption">{formatTimeAgo(thread.lastMessageAt, now)}</Text>
      <CountBubble count={unreadCount} />
    </Column>
  );
  return (
    <ListRow
      aria-label={`${spokenName}, ${preview}`}
      leading={<Avatar name={name} />}
      title={name}
      detail={preview}
      detailLineCount={1}
      trailing={status}
      onPress={() => navigation.navigate('Thread', { userId })}
    />
  );
});
