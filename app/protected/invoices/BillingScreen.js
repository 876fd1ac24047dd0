import { friendlyFormatIBAN } from 'ibantools';
import { useTranslation } from 'react-i18next';
import { KeyboardController } from 'react-native-keyboard-controller';

import {
  ActionBar,
  DiscardGuard,
  Row,
  Screen,
  ScrollContent,
  showSuccessToast,
  StackHeader,
  SubmitButton,
  Text,
  TextField,
} from '../../../components/ui/index.js';
import { listMissingBillingDetails } from '../../../functions/domain/invoices.js';
import { billingSchema } from '../../../functions/domain/schemas/billing.js';
import { useAccount } from '../../../hooks/account.js';
import { useUpdateBilling } from '../../../hooks/invoices.js';
import { useForm } from '../../../hooks/useForm.js';
import { formatBillingDetails } from '../../../lib/format/invoices.js';

const NEXT_FIELD_PROPS = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};
const CODE_PROPS = { autoCapitalize: 'characters', autoCorrect: false };

export function BillingScreen({ navigation }) {
  const { t } = useTranslation();
  const account = useAccount();
  const update = useUpdateBilling();

  function handleSaved(billing) {
    const details = formatBillingDetails(listMissingBillingDetails(billing));
    showSuccessToast(t('billing.saved'), details ? t('billing.incomplete', { details }) : undefined);
    navigation.goBack();
  }

  const form = useForm({
    initialValues: { ...account.billing, iban: friendlyFormatIBAN(account.billing?.iban) },
    schema: billingSchema,
    onSubmit: (billing) => update.mutate({ billing }, { onSuccess: () => handleSaved(billing) }),
  });
  const bindField = (name) => ({ ...form.bindField(name), label: t(`billing.${name}`) });

  return (
    <Screen header={<StackHeader title={t('billing.title')} />}>
      <DiscardGuard hasChanges={form.dirty} mutation={update} />
      <ScrollContent>
        <Text color="secondaryText">{t('billing.introduction')}</Text>
        <TextField {...bindField('businessName')} {...NEXT_FIELD_PROPS} textContentType="organizationName" />
        <TextField {...bindField('address')} {...NEXT_FIELD_PROPS} autoComplete="street-address" />
        <Row gap="md" align="flex-start">
          <TextField
            {...bindField('postcode')}
            {...NEXT_FIELD_PROPS}
            {...CODE_PROPS}
            autoComplete="postal-code"
            fills
          />
          <TextField {...bindField('place')} {...NEXT_FIELD_PROPS} textContentType="addressCity" fills />
        </Row>
        <TextField {...bindField('kvkNumber')} {...NEXT_FIELD_PROPS} keyboardType="number-pad" />
        <TextField {...bindField('iban')} {...CODE_PROPS} returnKeyType="done" onSubmitEditing={form.submitForm} />
      </ScrollContent>
      <ActionBar error={update.error}>
        <SubmitButton label={t('common.save')} mutation={update} onPress={form.submitForm} />
      </ActionBar>
    </Screen>
  );
}
