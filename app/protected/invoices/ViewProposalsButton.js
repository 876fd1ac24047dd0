import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/index.js';

export function ViewProposalsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showProposals = () => navigation.setParams({ segment: 'proposals' });
  return <Button variant="tinted" label={t('invoicing.viewProposals')} onPress={showProposals} />;
}
