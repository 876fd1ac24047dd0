import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CoordinatorScreen } from '../../../components/CoordinatorScreen.js';
import { PersonHeading } from '../../../components/PersonHeading.js';
import {
  Badge,
  Button,
  Card,
  EmptyView,
  Icon,
  QueryView,
  Row,
  Text,
  VirtualList,
} from '../../../components/ui/index.js';
import { useApplications } from '../../../hooks/members.js';
import { useNow } from '../../../hooks/useNow.js';
import { formatTimeAgo } from '../../../lib/format/dates.js';
import { joinDetails } from '../../../lib/format/text.js';

function ApplicationCard({ application, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { orgId, userId, userName, userRole, motivation, documentIds, createdAt } = application;
  const count = documentIds.length;

  return (
    <Card onPress={() => navigation.navigate('MembershipDetail', { orgId, userId })}>
      <PersonHeading name={userName} detail={joinDetails(t(`roles.${userRole}`), formatTimeAgo(createdAt, now))}>
        <Icon name="chevron-right" color="secondaryText" />
      </PersonHeading>
      <Text numberOfLines={2}>{motivation}</Text>
      <Row>
        <Badge
          icon="paperclip"
          tone={count > 0 ? 'info' : 'warning'}
          label={count > 0 ? t('applications.documentCount', { count }) : t('applications.noDocuments')}
        />
      </Row>
    </Card>
  );
}

function ApplicationQueue({ orgId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const query = useApplications(orgId);
  const empty = (
    <EmptyView
      icon="user-check"
      tone="success"
      title={t('applications.emptyTitle')}
      message={t('applications.emptyMessage')}
    >
      <Button
        label={t('applications.viewMembers')}
        onPress={() => navigation.navigate('MemberManagement', { orgId })}
      />
    </EmptyView>
  );

  return (
    <QueryView query={query}>
      {(applications) => (
        <VirtualList
          items={applications}
          renderItem={(application) => <ApplicationCard application={application} now={now} />}
          query={query}
          empty={empty}
        />
      )}
    </QueryView>
  );
}

export function ApplicationsScreen({ route }) {
  const { t } = useTranslation();
  const { orgId } = route.params;
  return (
    <CoordinatorScreen orgId={orgId} title={t('console.titles.Applications')}>
      <ApplicationQueue orgId={orgId} />
    </CoordinatorScreen>
  );
}
