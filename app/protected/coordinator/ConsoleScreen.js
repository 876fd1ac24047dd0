import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  CountBubble,
  Icon,
  ListCard,
  ListRow,
  ScrollContent,
  SectionTitle,
  StatPanel,
} from '../../../components/ui/index.js';
import { useReviewCounts, useVacancyCount, VACANCY_DAY_COUNT } from '../../../hooks/consoleCounts.js';
import { useMembers } from '../../../hooks/members.js';
import { CoordinatorScreen } from './CoordinatorScreen.js';

const UNKNOWN_VALUE = '–';

function ConsoleRow({ orgId, routeName, count = 0, ...rowProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const trailing = (
    <>
      <CountBubble count={count} />
      <Icon name="chevron-right" color="secondaryText" />
    </>
  );
  return (
    <ListRow
      title={t(`console.titles.${routeName}`)}
      trailing={trailing}
      onPress={() => navigation.navigate(routeName, { orgId })}
      {...rowProps}
    />
  );
}

/** `count` is undefined while the queue has not loaded. */
function QueueRow({ count, ...rowProps }) {
  const { t } = useTranslation();
  if (count === undefined) {
    return <ConsoleRow detail={UNKNOWN_VALUE} {...rowProps} />;
  }
  if (count === 0) {
    return <ConsoleRow tone="success" detail={t('console.nothingAwaiting')} {...rowProps} />;
  }
  return <ConsoleRow count={count} tone="warning" detail={t('console.awaitingReview', { count })} {...rowProps} />;
}

function ConsoleMenu({ orgId }) {
  const { t } = useTranslation();
  const { data: members } = useMembers(orgId);
  const { applicationCount, formCount, totalCount } = useReviewCounts(orgId);
  const vacancyCount = useVacancyCount(orgId);
  const rosterDetail =
    vacancyCount > 0
      ? t('console.vacancies', { count: vacancyCount, dayCount: VACANCY_DAY_COUNT })
      : t('console.rosterHint');
  const stats = [
    { label: t('members.title'), value: members?.length ?? UNKNOWN_VALUE },
    { label: t('console.vacant'), value: vacancyCount ?? UNKNOWN_VALUE },
    { label: t('console.tasks'), value: totalCount ?? UNKNOWN_VALUE },
  ];

  return (
    <ScrollContent>
      <StatPanel stats={stats} />
      <SectionTitle title={t('console.reviewTitle')} />
      <ListCard>
        <QueueRow orgId={orgId} routeName="Applications" icon="user-plus" count={applicationCount} />
        <QueueRow orgId={orgId} routeName="FormQueue" icon="award" count={formCount} />
      </ListCard>
      <SectionTitle title={t('console.planningTitle')} />
      <ListCard>
        <ConsoleRow orgId={orgId} routeName="RosterEditor" icon="calendar" tone="brand" detail={rosterDetail} />
        <ConsoleRow
          orgId={orgId}
          routeName="Invoicing"
          icon="file-text"
          tone="weekend"
          detail={t('console.invoicingHint')}
        />
      </ListCard>
      <SectionTitle title={t('tabs.Organisation')} />
      <ListCard>
        <ConsoleRow orgId={orgId} routeName="MemberManagement" icon="users" detail={t('console.membersHint')} />
        <ConsoleRow orgId={orgId} routeName="OrganisationSettings" icon="settings" detail={t('console.settingsHint')} />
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
