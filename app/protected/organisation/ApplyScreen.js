import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  DiscardGuard,
  QueryView,
  Screen,
  ScrollContent,
  SectionTitle,
  showSuccessToast,
  SkeletonFields,
  StackHeader,
  SubmitButton,
  TextField,
} from '../../../components/ui/index.js';
import { applyToOrganisationSchema } from '../../../functions/domain/schemas/organisations.js';
import { useOwnDocuments } from '../../../hooks/documents.js';
import { useOrganisation } from '../../../hooks/organisations.js';
import { useApplyToOrganisation } from '../../../hooks/ownMemberships.js';
import { useRequestPush } from '../../../hooks/push.js';
import { useForm } from '../../../hooks/useForm.js';
import { DocumentChoice } from './DocumentChoice.js';

function ApplyForm({ organisation, documents }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const apply = useApplyToOrganisation();
  const requestPush = useRequestPush();

  function handleSuccess() {
    showSuccessToast(t('apply.done', { orgName: organisation.name }));
    navigation.popTo('OrganisationDetail', { orgId: organisation.id });
    requestPush();
  }

  const form = useForm({
    initialValues: { orgId: organisation.id, motivation: '', documentIds: [] },
    schema: applyToOrganisationSchema,
    onSubmit: (input) => {
      // A ticked document may have been deleted while this form stayed open.
      const documentIds = input.documentIds.filter((id) => documents.some((document) => document.id === id));
      apply.mutate({ ...input, documentIds }, { onSuccess: handleSuccess });
    },
  });

  return (
    <>
      <DiscardGuard hasChanges={form.dirty} mutation={apply} />
      <ScrollContent>
        <TextField
          {...form.bindField('motivation')}
          label={t('membership.motivation')}
          placeholder={t('apply.motivationPlaceholder')}
          numberOfLines={4}
          multiline
        />
        <SectionTitle title={t('membership.shareDocuments')}>
          <Button variant="link" label={t('membership.addDocument')} onPress={() => navigation.navigate('Documents')} />
        </SectionTitle>
        <DocumentChoice documents={documents} form={form} />
      </ScrollContent>
      <ActionBar error={apply.error}>
        <SubmitButton label={t('apply.submit')} mutation={apply} onPress={form.submitForm} />
      </ActionBar>
    </>
  );
}

export function ApplyScreen({ route }) {
  const { t } = useTranslation();
  const organisationQuery = useOrganisation(route.params.orgId);
  const documentsQuery = useOwnDocuments();
  const header = <StackHeader overline={organisationQuery.data?.name} title={t('apply.title')} isModal />;

  return (
    <Screen header={header}>
      <QueryView query={organisationQuery} skeleton={<SkeletonFields />}>
        {(organisation) => (
          <QueryView query={documentsQuery} skeleton={<SkeletonFields />}>
            {(documents) => <ApplyForm organisation={organisation} documents={documents} />}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
