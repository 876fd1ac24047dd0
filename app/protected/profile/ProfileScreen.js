import { useTranslation } from 'react-i18next';

import { Button, ListCard, Screen, ScreenHeader, ScrollContent, StackHeader } from '../../../components/ui/index.js';
import { ACCESS } from '../../../functions/domain/access.js';
import { useAccount, useProfile } from '../../../hooks/account.js';
import { useSignOut } from '../../../hooks/session.js';
import { DetailsSection } from './DetailsSection.js';
import { ProfileCard } from './ProfileCard.js';
import { RouteRow } from './RouteRow.js';
import { RouteSections } from './RouteSections.js';
import { SettingsSection } from './SettingsSection.js';

export function ProfileScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  const { data: profile } = useProfile(account.id);
  const signOut = useSignOut();
  const Header = ACCESS.verified(account) ? ScreenHeader : StackHeader;

  return (
    <Screen header={<Header overline={t(`roles.${account.role}`)} title={t('tabs.Profile')} />}>
      <ScrollContent>
        <ProfileCard account={account} profile={profile} />
        <RouteSections />
        <DetailsSection account={account} profile={profile} />
        <SettingsSection />
        <ListCard>
          <RouteRow name="Help" />
          <RouteRow name="About" />
        </ListCard>
        <Button variant="secondary" icon="log-out" label={t('auth.signOut')} onPress={signOut} />
      </ScrollContent>
    </Screen>
  );
}
