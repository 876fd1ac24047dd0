import { useTranslation } from 'react-i18next';

import {
  InlineAlert,
  QueryView,
  RoundButton,
  Screen,
  ScrollContent,
  StackHeader,
} from '../../../components/ui/index.js';
import { useAccountReview } from '../../../hooks/accountReviews.js';
import { formatReason } from '../../../lib/format/errors.js';
import { joinDetails } from '../../../lib/format/text.js';
import { useUserId } from '../../../providers/SessionProvider.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { AccountDecisionBar } from './AccountDecisionBar.js';
import { AccountDetails } from './AccountDetails.js';
import { CorrectAccountSheet } from './CorrectAccountSheet.js';

export function AccountReviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const isOwnAccount = useUserId() === route.params.userId;
  const query = useAccountReview(route.params.userId);
  const account = query.data;
  const queue = account?.queue;

  function continueQueue() {
    if (queue?.nextUserId) {
      navigation.replace('AccountReview', { userId: queue.nextUserId });
    } else if (queue) {
      navigation.goBack();
    }
  }

  const header = (
    <StackHeader
      overline={joinDetails(t('verifier.overline'), queue && t('verifier.queuePosition', queue))}
      title={t(queue ? 'verifier.reviewTitle' : 'verifier.accountTitle')}
    >
      {account && !isOwnAccount && (
        <RoundButton
          icon="edit-2"
          label={t('verifier.correct')}
          onPress={() => openSheet(CorrectAccountSheet, { account })}
          requiresNetwork
        />
      )}
    </StackHeader>
  );

  return (
    <Screen header={header} query={query}>
      <QueryView query={query}>
        {() => (
          <>
            <ScrollContent query={query}>
              {isOwnAccount && <InlineAlert message={formatReason('OWN_ACCOUNT')} />}
              {account.status === 'rejected' && <InlineAlert message={t('verifier.awaitingResubmission')} />}
              <AccountDetails account={account} />
            </ScrollContent>
            {!isOwnAccount && <AccountDecisionBar account={account} onDecided={continueQueue} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
