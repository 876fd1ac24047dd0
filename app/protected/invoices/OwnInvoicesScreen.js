import { useTranslation } from 'react-i18next';

import { OwnInvoiceList } from '../../../components/OwnInvoiceList.js';
import { RoundButton, Screen, StackHeader } from '../../../components/ui/index.js';
import { useOwnInvoicesByYear } from '../../../hooks/invoices.js';

export function OwnInvoicesScreen({ navigation }) {
  const { t } = useTranslation();
  const invoicesByYear = useOwnInvoicesByYear();
  const header = (
    <StackHeader title={t('invoices.title')}>
      <RoundButton icon="credit-card" label={t('billing.title')} onPress={() => navigation.navigate('Billing')} />
    </StackHeader>
  );
  return (
    <Screen header={header} query={invoicesByYear.query}>
      <OwnInvoiceList {...invoicesByYear} />
    </Screen>
  );
}
