import { useTranslation } from 'react-i18next';

import { Screen, StackHeader } from '../../../components/ui/index.js';
import { OrganisationDirectory } from './OrganisationDirectory.js';

export function OrganisationSearchScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('directory.title')} />}>
      <OrganisationDirectory />
    </Screen>
  );
}
