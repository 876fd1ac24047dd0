import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { Logo } from '../../../components/Logo.js';
import { Card, Column, Screen, ScrollContent, SectionTitle, StackHeader, Text } from '../../../components/ui/index.js';
import { FactList } from './FactList.js';

const CREDIT_ICONS = { postcodes: 'map-pin', typeface: 'type', icons: 'feather' };

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader overline={t('tabs.Profile')} title={t('profile.routes.About.title')} />}>
      <ScrollContent>
        <Card isLarge>
          <Column gap="sm" align="center">
            <Logo />
            <Column align="center">
              <Text variant="title">{t('about.appName')}</Text>
              <Text variant="detail">{t('about.version', { version: Constants.expoConfig?.version })}</Text>
            </Column>
            <Text color="secondaryText" align="center">
              {t('about.description')}
            </Text>
          </Column>
        </Card>
        <SectionTitle title={t('about.creditsTitle')} />
        <FactList keyPrefix="about.credits" iconsByKey={CREDIT_ICONS} />
      </ScrollContent>
    </Screen>
  );
}
