import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CoordinatorScreen } from '../../../components/CoordinatorScreen.js';
import { InlineQueryState } from '../../../components/InlineQueryState.js';
import { QueueRow } from '../../../components/QueueRow.js';
import { Column, ListCard, ListRow, ScrollContent, SectionTitle, Skeleton } from '../../../components/ui/index.js';
import { hasEnded } from '../../../functions/domain/periods.js';
import { useReviewCounts } from '../../../hooks/consoleCounts.js';
import { useOrganisationOffer } from '../../../hooks/roster.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { useNow } from '../../../hooks/useNow.js';
import { useWeekCoverage } from '../../../hooks/weekCoverage.js';
import { CoverageCard } from './CoverageCard.js';

function WeekCoverage({ orgId }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useWeekCoverage(orgId);

  if (query.data) {
    return <CoverageCard orgId={orgId} days={query.data} />;
  }
  if (query.error || !isOnline) {
    return <InlineQueryState query={query} />;
  }
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      <Skeleton height={184} />
    </Column>
  );
}

function ConsoleMenu({ orgId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const offerQuery = useOrganisationOffer(orgId, { hasResponses: true });
  const { applicationCount, formCount } = useReviewCounts(orgId);
  const respondedShiftCount = offerQuery.data?.filter((shift) => !hasEnded(shift, now)).length;

  function getRouteProps(routeName) {
    return { title: t(`console.titles.${routeName}`), onPress: () => navigation.navigate(routeName, { orgId }) };
  }

  function openRespondedShifts() {
    navigation.popTo('Home', { screen: 'Organisation', params: { orgId, section: 'offer', filter: 'responses' } });
  }

  return (
    <ScrollContent query={offerQuery}>
      <WeekCoverage orgId={orgId} />
      <ListCard>
        <ListRow {...getRouteProps('RosterEditor')} icon="calendar" tone="brand" detail={t('console.rosterHint')} />
        <ListRow {...getRouteProps('Invoicing')} icon="file-text" tone="weekend" detail={t('console.invoicingHint')} />
      </ListCard>
      <SectionTitle title={t('console.tasks')} />
      <ListCard>
        <QueueRow
          icon="repeat"
          title={t('console.responses')}
          count={respondedShiftCount}
          hasNextPage={offerQuery.hasNextPage}
          onPress={openRespondedShifts}
        />
        <QueueRow {...getRouteProps('Applications')} icon="user-plus" count={applicationCount} />
        <QueueRow {...getRouteProps('FormQueue')} icon="award" count={formCount} />
      </ListCard>
      <SectionTitle title={t('tabs.Organisation')} />
      <ListCard>
        <ListRow {...getRouteProps('MemberManagement')} icon="users" detail={t('console.membersHint')} />
        <ListRow {...getRouteProps('OrganisationSettings')} icon="settings" detail={t('console.settingsHint')} />
      </ListCard>
    </ScrollContent>
  );
}

export function ConsoleScreen({ route }) {
  const { orgId } = route.params;
  return (
    <CoordinatorScreen orgId={orgId}>
      <ConsoleMenu orgId={orgId} />
    </CoordinatorScreen>
  );
}
