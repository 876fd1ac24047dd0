import { useTranslation } from 'react-i18next';

import { PersonHeading } from '../../../components/PersonHeading.js';
import { Card, ConfirmSheet, showSuccessToast } from '../../../components/ui/index.js';
import { useAppointCoordinator } from '../../../hooks/coordinators.js';
import { formatRoleAndPlace } from '../../../lib/format/people.js';

export function AppointCoordinatorSheet({ organisation, account, onClose }) {
  const { t } = useTranslation();
  const appointment = useAppointCoordinator();
  const { id: userId, name } = account;

  function handleSuccess() {
    onClose();
    showSuccessToast(t('memberRoles.coordinator.done', { name }));
  }

  return (
    <ConfirmSheet
      overline={organisation.name}
      title={t('memberRoles.coordinator.title')}
      message={t('memberRoles.coordinator.message', { name })}
      confirmLabel={t('memberRoles.coordinator.confirm')}
      mutation={appointment}
      onConfirm={() => appointment.mutate({ orgId: organisation.id, userId }, { onSuccess: handleSuccess })}
      onClose={onClose}
    >
      <Card>
        <PersonHeading name={name} detail={formatRoleAndPlace(account)} />
      </Card>
    </ConfirmSheet>
  );
}
