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
import { useApplications, useMembers } from '../../../hooks/members.js';
import { useOrganisation } from '../../../hooks/organisations.js';
import { useReviewableFormCount } from '../../../hooks/reregistration.js';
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

function ConsoleMenu({ orgId }) {
  const { t } = useTranslation();
  const { data: organisation } = useOrganisation(orgId);
  const { data: members } = useMembers(orgId);
  const applicationCount = useApplications(orgId).data?.length ?? 0;
  const formCount = useReviewableFormCount(orgId);
  const getQueueProps = (count) => ({
    count,
    tone: count > 0 ? 'warning' : 'success',
    detail: count > 0 ? t('console.awaitingReview', { count }) : t('console.nothingAwaiting'),
  });
  const stats = [
    { label: t('members.title'), value: members?.length ?? UNKNOWN_VALUE },
    { label: t('organisationFields.posts'), value: organisation?.posts.length ?? UNKNOWN_VALUE },
    { label: t('console.tasks'), value: applicationCount + formCount },
  ];

  return (
    <ScrollContent>
      <StatPanel stats={stats} />
      <SectionTitle title={t('console.reviewTitle')} />
      <ListCard>
        <ConsoleRow orgId={orgId} routeName="Applications" icon="user-plus" {...getQueueProps(applicationCount)} />
        <ConsoleRow orgId={orgId} routeName="FormQueue" icon="award" {...getQueueProps(formCount)} />
      </ListCard>
      <SectionTitle title={t('console.planningTitle')} />
      <ListCard>
        <ConsoleRow
          orgId={orgId}
          routeName="RosterEditor"
          icon="calendar"
          tone="brand"
          detail={t('console.rosterHint')}
        />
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
