import { friendlyFormatIBAN } from 'ibantools';
import { useTranslation } from 'react-i18next';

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
import { useNextField } from '../../../hooks/useNextField.js';
import { formatBillingDetails } from '../../../lib/format/invoices.js';

const CODE_PROPS = { autoCapitalize: 'characters', autoCorrect: false };

export function BillingScreen({ navigation }) {
  const { t } = useTranslation();
  const account = useAccount();
  const update = useUpdateBilling();
  const [addressRef, businessNameProps] = useNextField();
  const [postcodeRef, addressProps] = useNextField();
  const [placeRef, postcodeProps] = useNextField();
  const [kvkNumberRef, placeProps] = useNextField();
  const [ibanRef, kvkNumberProps] = useNextField();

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
        <TextField {...bindField('businessName')} {...businessNameProps} textContentType="organizationName" />
        <TextField {...bindField('address')} {...addressProps} ref={addressRef} autoComplete="street-address" />
        <Row gap="md" align="flex-start">
          <TextField
            {...bindField('postcode')}
            {...postcodeProps}
            ref={postcodeRef}
            {...CODE_PROPS}
            autoComplete="postal-code"
            fills
          />
          <TextField {...bindField('place')} {...placeProps} ref={placeRef} textContentType="addressCity" fills />
        </Row>
        <TextField {...bindField('kvkNumber')} {...kvkNumberProps} ref={kvkNumberRef} keyboardType="number-pad" />
        <TextField
          {...bindField('iban')}
          {...CODE_PROPS}
          ref={ibanRef}
          returnKeyType="done"
          onSubmitEditing={form.submitForm}
        />
      </ScrollContent>
      <ActionBar error={update.error}>
        <SubmitButton label={t('common.save')} mutation={update} onPress={form.submitForm} />
      </ActionBar>
    </Screen>
  );
}
