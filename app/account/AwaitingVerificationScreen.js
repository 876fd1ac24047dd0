import { useTranslation } from 'react-i18next';

import { DecisionReason } from '../../components/DecisionReason.js';
import { PushHint } from '../../components/PushHint.js';
import {
  ActionBar,
  Button,
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
  ScrollContent,
  SectionTitle,
  Text,
} from '../../components/ui/index.js';
import { useAccount } from '../../hooks/account.js';
import { getFirstName } from '../../lib/format/text.js';
import { VerificationSteps } from './VerificationSteps.js';

/** The first screen of a pending or rejected account. The navigation guard replaces it at approval. */
export function AwaitingVerificationScreen({ navigation }) {
  const { t } = useTranslation();
  const account = useAccount();
  const header = (
    <ScreenHeader
      overline={t(`verification.${account.status}.overline`, { name: getFirstName(account.name) })}
      title={t(`verification.${account.status}.title`)}
    />
  );

  return (
    <Screen header={header}>
      <ScrollContent>
        <Text variant="lead" color="secondaryText">
          {t(`verification.${account.status}.message`)}
        </Text>
        <DecisionReason reason={account.rejectReason} />
        <VerificationSteps account={account} />
        {account.status === 'pending' && <PushHint promptMessage={t('verification.pushPrompt')} />}
        <SectionTitle title={t('verification.meanwhile')} />
        <ListCard>
          <ListRow
            icon="file-text"
            tone="info"
            title={t('verification.documents')}
            detail={t('verification.documentsDetail')}
            onPress={() => navigation.navigate('Documents')}
          />
          <ListRow
            icon="user"
            tone="info"
            title={t('tabs.Profile')}
            detail={t('verification.profileDetail')}
            onPress={() => navigation.navigate('Profile')}
          />
        </ListCard>
      </ScrollContent>
      {account.status === 'rejected' && (
        <ActionBar>
          <Button label={t('resubmit.title')} onPress={() => navigation.navigate('Resubmit')} requiresNetwork fills />
        </ActionBar>
      )}
    </Screen>
  );
}
