import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { QueueRow } from '../../../components/QueueRow.js';
import { ListRow } from '../../../components/ui/index.js';
import { needsRenewal } from '../../../functions/domain/documents.js';
import { useVerifierQueue } from '../../../hooks/accountReviews.js';
import { useOwnDocuments } from '../../../hooks/documents.js';
import { useToday } from '../../../hooks/useNow.js';

const ICONS_BY_ROUTE = {
  VerifierQueue: 'user-check',
  AccountSearch: 'search',
  CreateOrganisation: 'plus-square',
  Documents: 'file-text',
  Agenda: 'calendar',
  SavedFilters: 'bookmark',
  Invites: 'user-plus',
  OwnInvoices: 'file',
  Billing: 'credit-card',
  NotificationSettings: 'bell',
  Privacy: 'lock',
  Help: 'help-circle',
  About: 'info',
};

function DocumentsRow(rowProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { data: documents = [] } = useOwnDocuments();
  const count = documents.filter((document) => needsRenewal(document, today)).length;
  const warningProps = count > 0 && { tone: 'warning', detail: t('profile.renewalCount', { count }) };
  return <ListRow {...rowProps} {...warningProps} />;
}

function VerifierQueueRow(rowProps) {
  const { data: accounts, hasNextPage } = useVerifierQueue();
  return <QueueRow count={accounts?.length} hasNextPage={hasNextPage} {...rowProps} />;
}

const ROW_COMPONENTS_BY_ROUTE = { Documents: DocumentsRow, VerifierQueue: VerifierQueueRow };

/** A row that opens the route `name`. */
export function RouteRow({ name, tone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const RowComponent = ROW_COMPONENTS_BY_ROUTE[name] ?? ListRow;
  return (
    <RowComponent
      icon={ICONS_BY_ROUTE[name]}
      tone={tone}
      title={t(`profile.routes.${name}.title`)}
      detail={t(`profile.routes.${name}.detail`)}
      onPress={() => navigation.navigate(name)}
    />
  );
}
