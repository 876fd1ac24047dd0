import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CoordinatorPickerSheet } from '../../../components/CoordinatorPickerSheet.js';
import {
  ActionBar,
  Avatar,
  DiscardGuard,
  FieldFrame,
  IconTile,
  ListCard,
  ListRow,
  Screen,
  ScrollContent,
  SectionTitle,
  StackHeader,
  SubmitButton,
} from '../../../components/ui/index.js';
import { createOrganisationSchema } from '../../../functions/domain/schemas/organisations.js';
import { useCreateOrganisation } from '../../../hooks/organisations.js';
import { useForm } from '../../../hooks/useForm.js';
import { formatRoleAndPlace } from '../../../lib/format/people.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { OrganisationDetailFields } from './OrganisationDetailFields.js';
import { useFinishScreen } from './useFinishScreen.js';

const INITIAL_VALUES = { name: '', address: '', postcode: '', kvkNumber: '', coordinatorId: null };

function CoordinatorField({ onChange, error }) {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const [coordinator, setCoordinator] = useState(null);

  function handlePick(account) {
    setCoordinator(account);
    onChange(account.id);
  }

  return (
    <FieldFrame error={error} hint={t('newOrganisation.coordinatorHint')}>
      <ListCard>
        <ListRow
          leading={coordinator ? <Avatar name={coordinator.name} /> : <IconTile icon="user-plus" tone="brand" />}
          title={coordinator?.name ?? t('newOrganisation.pickCoordinator')}
          detail={coordinator && formatRoleAndPlace(coordinator)}
          onPress={() => openSheet(CoordinatorPickerSheet, { onPick: handlePick })}
        />
      </ListCard>
    </FieldFrame>
  );
}

export function CreateOrganisationScreen() {
  const { t } = useTranslation();
  const creation = useCreateOrganisation();
  const finishScreen = useFinishScreen();
  const form = useForm({
    initialValues: INITIAL_VALUES,
    schema: createOrganisationSchema,
    onSubmit: (input) =>
      creation.mutate(input, { onSuccess: () => finishScreen(t('newOrganisation.created', { name: input.name })) }),
  });

  return (
    <Screen header={<StackHeader title={t('newOrganisation.title')} isModal />}>
      <DiscardGuard hasChanges={form.dirty} mutation={creation} />
      <ScrollContent>
        <OrganisationDetailFields form={form} />
        <SectionTitle title={t('newOrganisation.coordinator')} />
        <CoordinatorField {...form.bindField('coordinatorId')} />
      </ScrollContent>
      <ActionBar error={creation.error}>
        <SubmitButton label={t('newOrganisation.submit')} mutation={creation} onPress={form.submitForm} />
      </ActionBar>
    </Screen>
  );
}
