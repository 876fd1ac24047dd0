import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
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
import { AccountDetails } from './AccountDetails.js';
import { CorrectAccountSheet } from './CorrectAccountSheet.js';
import { DecisionSheet } from './DecisionSheet.js';

// A rejected account has none: it returns to the queue when its owner resubmits.
const BUTTONS_BY_STATUS = {
  pending: [
    { decision: 'reject', variant: 'danger' },
    { decision: 'approve', fills: true },
  ],
  verified: [{ decision: 'suspend', variant: 'danger', fills: true }],
  suspended: [{ decision: 'reinstate', fills: true }],
};

function DecisionBar({ account, onDecided }) {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  return (
    <ActionBar>
      {BUTTONS_BY_STATUS[account.status].map(({ decision, ...buttonProps }) => (
        <Button
          key={decision}
          label={t(`verifier.decisions.${decision}.label`)}
          onPress={() => openSheet(DecisionSheet, { account, decision, onDecided })}
          requiresNetwork
          {...buttonProps}
        />
      ))}
    </ActionBar>
  );
}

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
            {!isOwnAccount && account.status in BUTTONS_BY_STATUS && (
              <DecisionBar account={account} onDecided={continueQueue} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
