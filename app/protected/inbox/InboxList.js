import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PushHint } from '../../../components/PushHint.js';
import {
  Button,
  ListCardItem,
  SectionTitle,
  showErrorToast,
  showSuccessToast,
  VirtualList,
} from '../../../components/ui/index.js';
import { useMarkInboxRead, useUnreadNotifications } from '../../../hooks/inbox.js';
import { useNeedsPushHint } from '../../../hooks/push.js';
import { useNow } from '../../../hooks/useNow.js';
import { SPACE } from '../../../lib/design/dimensions.js';
import { buildInboxItems } from './buildInboxItems.js';
import { InboxEmptyView } from './InboxEmptyView.js';
import { NotificationRow } from './NotificationRow.js';

export function InboxList({ notifications, query }) {
  const { t } = useTranslation();
  const now = useNow();
  const unreadIds = useUnreadNotifications().map((notification) => notification.id);
  const needsPushHint = useNeedsPushHint();
  const markInboxRead = useMarkInboxRead();

  function markAllRead() {
    markInboxRead.mutate({}, { onSuccess: () => showSuccessToast(t('inbox.allRead')), onError: showErrorToast });
  }

  function renderItem({ itemType, period, notification, isFirst, isLast }, index) {
    if (itemType === 'heading') {
      return (
        <View style={[styles.heading, index > 0 && styles.laterHeading]}>
          <SectionTitle title={t(`inbox.periods.${period}`)}>
            {index === 0 && unreadIds.length > 0 && (
              <Button
                variant="link"
                icon="check"
                label={t('inbox.markAllRead')}
                onPress={markAllRead}
                requiresNetwork
              />
            )}
          </SectionTitle>
        </View>
      );
    }
    return (
      <ListCardItem isFirst={isFirst} isLast={isLast}>
        <NotificationRow
          notification={notification}
          period={period}
          now={now}
          isUnread={unreadIds.includes(notification.id)}
        />
      </ListCardItem>
    );
  }

  const items = buildInboxItems(notifications, now);
  return (
    <VirtualList
      items={items}
      renderItem={renderItem}
      query={query}
      header={needsPushHint && <PushHint />}
      empty={<InboxEmptyView />}
      isJoined
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: SPACE.md },
  laterHeading: { paddingTop: SPACE.md },
});
