import { useTranslation } from 'react-i18next';

import { Badge, Card, Row, Text } from '../../../components/ui/index.js';

export function DirectoryIntro() {
  const { t } = useTranslation();
  return (
    <Card isLarge gap="sm">
      <Text variant="figure" role="heading">
        {t('directory.introTitle')}
      </Text>
      <Text color="secondaryText">{t('directory.introMessage')}</Text>
      <Row wraps>
        <Badge tone="evening" icon="repeat" label={t('hub.sections.offer')} />
        <Badge tone="night" icon="calendar" label={t('hub.sections.roster')} />
        <Badge tone="weekend" icon="file-text" label={t('hub.sections.invoices')} />
      </Row>
    </Card>
  );
}
