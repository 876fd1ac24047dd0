import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ui/index.js';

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

/** A row that opens the route `name`. */
export function RouteRow({ name, ...rowProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={ICONS_BY_ROUTE[name]}
      title={t(`profile.routes.${name}.title`)}
      detail={t(`profile.routes.${name}.detail`)}
      onPress={() => navigation.navigate(name)}
      {...rowProps}
    />
  );
}
