import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  ActionBar,
  Button,
  Column,
  DiscardGuard,
  InlineAlert,
  Screen,
  ScrollContent,
  StackHeader,
  SubmitButton,
  Text,
} from '../../components/ui/index.js';
import { redeemInviteSchema } from '../../functions/domain/schemas/registration.js';
import { useRegisterAccount } from '../../hooks/registration.js';
import { useBackButton } from '../../hooks/useBackButton.js';
import { useForm } from '../../hooks/useForm.js';
import { SPACE } from '../../lib/design/dimensions.js';
import { CredentialsStep } from './CredentialsStep.js';
import { PracticeStep } from './PracticeStep.js';
import { ProofStep } from './ProofStep.js';
import { StepProgress } from './StepProgress.js';

const STEPS = [
  { name: 'credentials', Fields: CredentialsStep, fieldNames: ['name', 'email', 'password'] },
  { name: 'practice', Fields: PracticeStep, fieldNames: ['role', 'postcode', 'houseNumber'] },
  { name: 'proof', Fields: ProofStep, fieldNames: ['registerNumber', 'proof'] },
];

const EMPTY_VALUES = {
  name: '',
  email: '',
  password: '',
  role: null,
  postcode: '',
  houseNumber: '',
  registerNumber: '',
  proof: null,
};

function findStepIndex(error) {
  return STEPS.findIndex((step) => step.fieldNames.includes(error?.details?.field));
}

export function RegisterForm({ code }) {
  const { t, i18n } = useTranslation();
  const [stepIndex, setStepIndex] = useState(0);
  const register = useRegisterAccount();
  const form = useForm({
    initialValues: { ...EMPTY_VALUES, code, locale: i18n.language },
    schema: redeemInviteSchema,
    onSubmit: (values) => register.mutate(values, { onError: showErrorAtField }),
  });
  const step = STEPS[stepIndex];
  const isLastStep = stepIndex === STEPS.length - 1;

  function showErrorAtField(error) {
    if (findStepIndex(error) !== -1) {
      setStepIndex(findStepIndex(error));
      form.showServerError(error);
    }
  }

  async function openNextStep() {
    const errors = await form.validateForm();
    step.fieldNames.forEach((fieldName) => form.setFieldTouched(fieldName));
    if (!step.fieldNames.some((fieldName) => errors[fieldName])) {
      setStepIndex(stepIndex + 1);
    }
  }

  function openPreviousStep() {
    if (!register.isPending) {
      setStepIndex(stepIndex - 1);
    }
  }

  useBackButton(stepIndex > 0, openPreviousStep);

  const header = (
    <>
      <StackHeader
        overline={t('register.stepNumber', { number: stepIndex + 1, total: STEPS.length })}
        title={t('register.createAccount')}
        onBack={stepIndex > 0 ? openPreviousStep : undefined}
      />
      <StepProgress stepIndex={stepIndex} stepCount={STEPS.length} />
    </>
  );

  return (
    <Screen header={header}>
      <DiscardGuard hasChanges={form.dirty} mutation={register} />
      <ScrollContent key={step.name}>
        <Column gap="xs" style={styles.heading}>
          <Text variant="title" role="heading">
            {t(`register.steps.${step.name}.title`)}
          </Text>
          <Text variant="lead" color="secondaryText">
            {t(`register.steps.${step.name}.message`)}
          </Text>
        </Column>
        <Column gap="lg">
          <step.Fields form={form} onDone={openNextStep} />
        </Column>
        {register.isPending && <InlineAlert tone="info" icon="upload-cloud" message={t('register.sending')} />}
      </ScrollContent>
      <ActionBar error={findStepIndex(register.error) === -1 ? register.error : null}>
        {isLastStep ? (
          <SubmitButton label={t('register.submit')} mutation={register} onPress={form.submitForm} />
        ) : (
          <Button label={t('register.next')} onPress={openNextStep} fills />
        )}
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: SPACE.sm },
});
