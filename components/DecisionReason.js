import { useTranslation } from 'react-i18next';

import { Card, Column, IconTile, Row, Text } from './ui/index.js';

/** What the verifier wrote with a rejection or suspension, or nothing if `reason` is null. */
export function DecisionReason({ reason }) {
  const { t } = useTranslation();
  if (!reason) {
    return null;
  }
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile icon="message-square" tone="danger" />
        <Column gap="xs" fills>
          <Text variant="overline">{t('verification.reason')}</Text>
          <Text variant="lead">{reason}</Text>
        </Column>
      </Row>
    </Card>
  );
}
