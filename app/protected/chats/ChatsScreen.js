import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyView,
  ListCardItem,
  QueryView,
  Screen,
  ScreenHeader,
  SkeletonRows,
  VirtualList,
} from '../../../components/ui/index.js';
import { useThreads } from '../../../hooks/chatThreads.js';
import { useNow } from '../../../hooks/useNow.js';
import { ThreadRow } from './ThreadRow.js';

export function ChatsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useThreads();
  const now = useNow();

  function renderThread(thread, index) {
    return (
      <ListCardItem isFirst={index === 0} isLast={index === query.data.length - 1}>
        <ThreadRow thread={thread} now={now} />
      </ListCardItem>
    );
  }

  const empty = (
    <EmptyView icon="message-circle" title={t('chats.emptyTitle')} message={t('chats.emptyMessage')}>
      <Button label={t('common.browseOffer')} onPress={() => navigation.navigate('Search')} />
    </EmptyView>
  );
  return (
    <Screen header={<ScreenHeader overline={t('chats.overline')} title={t('tabs.Chats')} />} query={query}>
      <QueryView query={query} skeleton={<SkeletonRows />}>
        {(threads) => <VirtualList items={threads} renderItem={renderThread} query={query} empty={empty} isJoined />}
      </QueryView>
    </Screen>
  );
}
