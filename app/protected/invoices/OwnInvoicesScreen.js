import { useTranslation } from 'react-i18next';

import { OwnInvoiceList } from '../../../components/OwnInvoiceList.js';
import { RoundButton, Screen, StackHeader } from '../../../components/ui/index.js';

export function OwnInvoicesScreen({ navigation }) {
  const { t } = useTranslation();
  const header = (
    <StackHeader title={t('invoices.title')}>
      <RoundButton icon="credit-card" label={t('billing.title')} onPress={() => navigation.navigate('Billing')} />
    </StackHeader>
  );
  return (
    <Screen header={header}>
      <OwnInvoiceList />
    </Screen>
  );
}
