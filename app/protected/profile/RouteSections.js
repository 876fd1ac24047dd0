import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, SectionTitle } from '../../../components/ui/index.js';
import { needsRenewal } from '../../../functions/domain/documents.js';
import { useOwnDocuments } from '../../../hooks/documents.js';
import { useToday } from '../../../hooks/useNow.js';
import { RouteRow } from './RouteRow.js';

const SECTIONS = [
  { key: 'administration', tone: 'night', routeNames: ['VerifierQueue', 'AccountSearch', 'CreateOrganisation'] },
  { key: 'work', tone: 'info', routeNames: ['Documents', 'Agenda', 'SavedFilters', 'Invites'] },
  { key: 'billing', tone: 'weekend', routeNames: ['OwnInvoices', 'Billing'] },
];

function DocumentsRow(rowProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { data: documents = [] } = useOwnDocuments();
  const count = documents.filter((document) => needsRenewal(document, today)).length;
  const warningProps = count > 0 && { tone: 'warning', detail: t('profile.renewalCount', { count }) };
  return <RouteRow {...rowProps} {...warningProps} />;
}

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
            {names.map((name) => {
              const RowComponent = name === 'Documents' ? DocumentsRow : RouteRow;
              return <RowComponent key={name} name={name} tone={tone} />;
            })}
          </ListCard>
        </Fragment>
      )
    );
  });
}
