import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, SectionTitle } from '../../../components/ui/index.js';
import { RouteRow } from './RouteRow.js';

const SECTIONS = [
  { key: 'administration', tone: 'night', routeNames: ['VerifierQueue', 'AccountSearch', 'CreateOrganisation'] },
  { key: 'work', tone: 'info', routeNames: ['Documents', 'Agenda', 'SavedFilters', 'Invites'] },
  { key: 'billing', tone: 'weekend', routeNames: ['OwnInvoices', 'Billing'] },
];

/** Links to other areas. The root navigator holds only the routes that the account may open, so those are shown. */
export function RouteSections() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const allowedNames = (navigation.getParent() ?? navigation).getState().routeNames;

  return SECTIONS.map(({ key, tone, routeNames }) => {
    const names = routeNames.filter((name) => allowedNames.includes(name));
    return (
      names.length > 0 && (
        <Fragment key={key}>
          <SectionTitle title={t(`profile.sections.${key}`)} />
          <ListCard>
            {names.map((name) => (
              <RouteRow key={name} name={name} tone={tone} />
            ))}
          </ListCard>
        </Fragment>
      )
    );
  });
}
