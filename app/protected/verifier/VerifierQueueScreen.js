import { useTranslation } from 'react-i18next';

import { FigureCard } from '../../../components/FigureCard.js';
import {
  ActionBar,
  Button,
  EmptyView,
  RoundButton,
  Screen,
  SectionTitle,
  StackHeader,
} from '../../../components/ui/index.js';
import { useVerifierQueue } from '../../../hooks/accountReviews.js';
import { AccountList } from './AccountList.js';

export function VerifierQueueScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useVerifierQueue();
  const loadedCount = query.data?.length ?? 0;

  const header = (
    <StackHeader overline={t('verifier.overline')} title={t('verifier.queueTitle')}>
      <RoundButton
        icon="search"
        label={t('verifier.searchTitle')}
        onPress={() => navigation.navigate('AccountSearch')}
      />
    </StackHeader>
  );
  const listHeader = loadedCount > 0 && (
    <>
      <FigureCard
        overline={t('verifier.awaiting')}
        figure={t(query.hasNextPage ? 'verifier.minimumAccountCount' : 'verifier.accountCount', { count: loadedCount })}
        detail={t('verifier.instruction')}
      />
      <SectionTitle title={t('verifier.oldestFirst')} />
    </>
  );
  const empty = (
    <EmptyView icon="check-circle" tone="success" title={t('verifier.emptyTitle')} message={t('verifier.emptyMessage')}>
      <Button variant="secondary" label={t('invites.invite')} onPress={() => navigation.navigate('Invites')} />
    </EmptyView>
  );

  return (
    <Screen header={header} query={query}>
      <AccountList query={query} header={listHeader} empty={empty} />
      {loadedCount > 0 && (
        <ActionBar>
          <Button
            label={t('verifier.startReviewing')}
            onPress={() => navigation.navigate('AccountReview', { userId: query.data[0].id })}
            fills
          />
        </ActionBar>
      )}
    </Screen>
  );
}
