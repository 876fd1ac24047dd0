import { useTranslation } from 'react-i18next';

import { RowList } from '../../../components/RowList.js';
import { Button, EmptyView, QueryView, Screen, ScreenHeader, SkeletonRows } from '../../../components/ui/index.js';
import { useThreads } from '../../../hooks/chatThreads.js';
import { useToday } from '../../../hooks/useNow.js';
import { ThreadRow } from './ThreadRow.js';

export function ChatsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useThreads();
  const today = useToday();

  const renderThread = (thread) => <ThreadRow thread={thread} today={today} />;
  const empty = (
    <EmptyView icon="message-circle" title={t('chats.emptyTitle')} message={t('chats.emptyMessage')}>
      <Button label={t('common.browseOffer')} onPress={() => navigation.navigate('Search')} />
    </EmptyView>
  );
  return (
    <Screen header={<ScreenHeader overline={t('chats.overline')} title={t('tabs.Chats')} />} query={query}>
      <QueryView query={query} skeleton={<SkeletonRows />}>
        {(threads) => <RowList items={threads} renderRow={renderThread} query={query} empty={empty} />}
      </QueryView>
    </Screen>
  );
}
