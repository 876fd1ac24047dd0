import { useTranslation } from 'react-i18next';

import { AccountRow } from '../../../components/AccountRow.js';
import { CoordinatorPickerSheet } from '../../../components/CoordinatorPickerSheet.js';
import { InlineQueryState } from '../../../components/InlineQueryState.js';
import { Button, InlineAlert, ListCard, SectionTitle } from '../../../components/ui/index.js';
import { ACCESS } from '../../../functions/domain/access.js';
import { useCoordinators } from '../../../hooks/coordinators.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { AppointCoordinatorSheet } from './AppointCoordinatorSheet.js';

/** Shows a verifier who runs `organisation`, and lets them appoint someone when nobody does. */
export function OrganisationCoordinators({ organisation }) {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const query = useCoordinators(organisation.id);
  const coordinators = query.data;

  function pickCoordinator() {
    openSheet(CoordinatorPickerSheet, {
      onPick: (account) => openSheet(AppointCoordinatorSheet, { organisation, account }),
    });
  }

  if (!coordinators) {
    return <InlineQueryState query={query} rowCount={1} />;
  }
  return (
    <>
      <SectionTitle title={t('members.coordinators', { count: coordinators.length })} />
      <ListCard>
        {coordinators.map((account) => (
          <AccountRow key={account.id} account={account} />
        ))}
      </ListCard>
      {!coordinators.some(ACCESS.verified) && (
        <>
          <InlineAlert tone="warning" message={t('appointment.noCoordinator')} />
          <Button icon="user-plus" label={t('appointment.open')} onPress={pickCoordinator} requiresNetwork />
        </>
      )}
    </>
  );
}
