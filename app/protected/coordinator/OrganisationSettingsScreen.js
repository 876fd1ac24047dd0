import { useTranslation } from 'react-i18next';

import { CoordinatorScreen } from '../../../components/CoordinatorScreen.js';
import {
  ActionBar,
  Column,
  DiscardGuard,
  QueryView,
  Row,
  ScrollContent,
  SectionTitle,
  SkeletonFields,
  SubmitButton,
  Text,
  TextField,
} from '../../../components/ui/index.js';
import { splitIntoChunks } from '../../../functions/domain/arrays.js';
import { formatCentsInput } from '../../../functions/domain/money.js';
import { DEFAULT_VAT_NOTE, RATE_KEYS } from '../../../functions/domain/organisations.js';
import { updateOrganisationSchema } from '../../../functions/domain/schemas/organisations.js';
import { useOrganisationSettings, useUpdateOrganisation } from '../../../hooks/organisations.js';
import { useForm } from '../../../hooks/useForm.js';
import { SHIFT_TYPE_STYLES } from '../../../lib/design/shiftStyles.js';
import { OrganisationDetailFields } from './OrganisationDetailFields.js';
import { PostsField } from './PostsField.js';
import { useFinishScreen } from './useFinishScreen.js';

function getFieldValues({ organisation: { id, name, address, postcode, kvkNumber, posts }, billing }, language) {
  const rateTexts = RATE_KEYS.map((key) => [key, formatCentsInput(billing?.ratesCents[key] ?? null, language)]);
  const billingValues = { ratesCents: Object.fromEntries(rateTexts), vatNote: billing?.vatNote ?? DEFAULT_VAT_NOTE };
  return { orgId: id, name, address, postcode, kvkNumber, posts, ...billingValues };
}

function RateFields({ form }) {
  const { t } = useTranslation();
  return splitIntoChunks(RATE_KEYS, 2).map((keys) => (
    <Row key={keys[0]} gap="md" align="flex-start">
      {keys.map((key) => (
        <TextField
          key={key}
          {...form.bindField(`ratesCents.${key}`)}
          icon={SHIFT_TYPE_STYLES[key]?.icon ?? 'flag'}
          label={key === 'holiday' ? t('organisationSettings.holidayRate') : t(`shiftTypes.${key}`)}
          inputMode="decimal"
          returnKeyType="done"
          selectTextOnFocus
          fills
        />
      ))}
      {keys.length === 1 && <Column fills />}
    </Row>
  ));
}

function SettingsForm({ settings }) {
  const { t, i18n } = useTranslation();
  const finishScreen = useFinishScreen();
  const update = useUpdateOrganisation();

  const form = useForm({
    initialValues: getFieldValues(settings, i18n.language),
    schema: updateOrganisationSchema,
    onSubmit: (input) => update.mutate(input, { onSuccess: () => finishScreen(t('organisationSettings.saved')) }),
  });
  const hasVisibleErrors = form.submitCount > 0 && !form.isValid;

  return (
    <>
      <DiscardGuard hasChanges={form.dirty} mutation={update} />
      <ScrollContent>
        <SectionTitle title={t('organisationSettings.rates')} />
        <Text variant="detail">{t('organisationSettings.ratesHint')}</Text>
        <RateFields form={form} />
        <PostsField {...form.bindField('posts')} />
        <SectionTitle title={t('organisationFields.title')} />
        <OrganisationDetailFields form={form} />
        <TextField
          {...form.bindField('vatNote')}
          label={t('organisationSettings.vatNote')}
          hint={t('organisationSettings.vatNoteHint')}
          multiline
        />
      </ScrollContent>
      <ActionBar title={hasVisibleErrors && t('organisationSettings.checkFields')} error={update.error}>
        <SubmitButton label={t('common.save')} mutation={update} onPress={form.submitForm} />
      </ActionBar>
    </>
  );
}

export function OrganisationSettingsScreen({ route }) {
  const { t } = useTranslation();
  const { orgId } = route.params;
  const query = useOrganisationSettings(orgId);
  return (
    <CoordinatorScreen orgId={orgId} title={t('console.titles.OrganisationSettings')}>
      <QueryView query={query} skeleton={<SkeletonFields />}>
        {(settings) => <SettingsForm settings={settings} />}
      </QueryView>
    </CoordinatorScreen>
  );
}
