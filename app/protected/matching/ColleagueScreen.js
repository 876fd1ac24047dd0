import { useTranslation } from 'react-i18next';

import { ChatButton } from '../../../components/ChatButton.js';
import {
  ActionBar,
  QueryView,
  Screen,
  ScrollContent,
  Skeleton,
  SkeletonRows,
  StackHeader,
  UnavailableView,
} from '../../../components/ui/index.js';
import { useProfile } from '../../../hooks/account.js';
import { combineQueries } from '../../../hooks/combineQueries.js';
import { useSharedShifts } from '../../../hooks/matching.js';
import { useUserId } from '../../../providers/SessionProvider.js';
import { ColleagueProfile } from './ColleagueProfile.js';

export function ColleagueScreen({ route }) {
  const { t } = useTranslation();
  const colleagueId = route.params.userId;
  const isOwnProfile = colleagueId === useUserId();
  const profileQuery = useProfile(colleagueId);
  const sharedShiftsQuery = useSharedShifts(colleagueId);
  const skeleton = (
    <>
      <Skeleton height={106} />
      <Skeleton height={70} />
      <SkeletonRows count={3} />
    </>
  );
  const unavailable = (
    <UnavailableView title={t('colleague.unavailableTitle')} message={t('colleague.unavailableMessage')} />
  );

  return (
    <Screen header={<StackHeader title={t('colleague.title')} />} query={profileQuery}>
      <QueryView query={profileQuery} skeleton={skeleton} unavailable={unavailable}>
        {(profile) => (
          <>
            <ScrollContent query={combineQueries({ profileQuery, sharedShiftsQuery })}>
              <ColleagueProfile profile={profile} sharedShiftsQuery={sharedShiftsQuery} />
            </ScrollContent>
            {!isOwnProfile && (
              <ActionBar>
                <ChatButton userId={colleagueId} isPrimary />
              </ActionBar>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
