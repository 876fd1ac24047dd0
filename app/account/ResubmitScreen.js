import { useTranslation } from 'react-i18next';

import { DecisionReason } from '../../components/DecisionReason.js';
import { FileField } from '../../components/FileField.js';
import { PersonNameField } from '../../components/PersonNameField.js';
import { RegisterNumberField } from '../../components/RegisterNumberField.js';
import {
  ActionBar,
  DiscardGuard,
  InlineAlert,
  Screen,
  ScrollContent,
  showSuccessToast,
  StackHeader,
  SubmitButton,
} from '../../components/ui/index.js';
import { resubmitAccountSchema } from '../../functions/domain/schemas/registration.js';
import { useAccount } from '../../hooks/account.js';
import { useResubmitAccount } from '../../hooks/registration.js';
import { useForm } from '../../hooks/useForm.js';

/** It does not navigate after saving: the guard returns to Awaiting verification when the status changes. */
export function ResubmitScreen() {
  const { t } = useTranslation();
  const { name, registerNumber, rejectReason } = useAccount();
  const resubmit = useResubmitAccount(() => showSuccessToast(t('resubmit.done')));
  const form = useForm({
    initialValues: { name, registerNumber, proof: null },
    schema: resubmitAccountSchema,
    onSubmit: (values) => resubmit.mutate(values, { onError: form.showServerError }),
  });

  return (
    <Screen header={<StackHeader overline={t('verifier.overline')} title={t('resubmit.title')} />}>
      <DiscardGuard hasChanges={form.dirty} mutation={resubmit} />
      <ScrollContent>
        <DecisionReason reason={rejectReason} />
        <PersonNameField {...form.bindField('name')} />
        <RegisterNumberField {...form.bindField('registerNumber')} />
        <FileField {...form.bindField('proof')} label={t('resubmit.proof')} hint={t('resubmit.proofHint')} />
        {resubmit.isPending && <InlineAlert tone="info" icon="upload-cloud" message={t('register.sending')} />}
      </ScrollContent>
      <ActionBar error={resubmit.error?.details?.field ? null : resubmit.error}>
        <SubmitButton label={t('resubmit.submit')} mutation={resubmit} onPress={form.submitForm} />
      </ActionBar>
    </Screen>
  );
}
