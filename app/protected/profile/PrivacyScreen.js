import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import {
  Button,
  ErrorAlert,
  ListCard,
  ListRow,
  Screen,
  ScrollContent,
  SectionTitle,
  StackHeader,
} from '../../../components/ui/index.js';
import { useExportAccountData } from '../../../hooks/privacy.js';
import { useAppearance } from '../../../providers/AppearanceProvider.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { ChangePasswordSheet } from './ChangePasswordSheet.js';
import { DeleteAccountSheet } from './DeleteAccountSheet.js';
import { FactList } from './FactList.js';

const AUDIENCE_ICONS = { colleagues: 'users', matches: 'phone', coordinators: 'briefcase', verifiers: 'user-check' };

export function PrivacyScreen() {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { openSheet } = useSheets();
  const dataExport = useExportAccountData();

  return (
    <Screen header={<StackHeader overline={t('privacy.overline')} title={t('profile.routes.Privacy.title')} />}>
      <ScrollContent>
        <SectionTitle title={t('privacy.audiencesTitle')} />
        <FactList keyPrefix="privacy.audiences" iconsByKey={AUDIENCE_ICONS} />
        <SectionTitle title={t('privacy.actionsTitle')} />
        <ErrorAlert
          error={dataExport.error}
          action={<Button variant="link" label={t('common.retry')} onPress={dataExport.mutate} />}
        />
        <ListCard>
          <ListRow
            icon="key"
            title={t('privacy.password.title')}
            requiresNetwork
            onPress={() => openSheet(ChangePasswordSheet)}
          />
          <ListRow
            icon="download"
            title={t('privacy.export.title')}
            detail={t('privacy.export.detail')}
            trailing={dataExport.isPending && <ActivityIndicator color={colors.brand} />}
            aria-busy={dataExport.isPending}
            requiresNetwork
            onPress={dataExport.mutate}
          />
          <ListRow
            icon="trash-2"
            tone="danger"
            title={t('privacy.deletion.title')}
            detail={t('privacy.deletion.detail')}
            requiresNetwork
            onPress={() => openSheet(DeleteAccountSheet)}
          />
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
