import { useTranslation } from 'react-i18next';

import { Avatar, Badge, Card, Column, Row, Text } from '../../../components/ui/index.js';
import { joinDetails } from '../../../lib/format/text.js';

const BADGES_BY_STATUS = {
  verified: { tone: 'success', icon: 'check-circle' },
  pending: { tone: 'warning', icon: 'clock' },
  rejected: { tone: 'danger', icon: 'alert-circle' },
};

export function ProfileCard({ account, profile }) {
  const { t } = useTranslation();
  const badgeProps = BADGES_BY_STATUS[account.status];
  return (
    <Card isLarge>
      <Row gap="lg">
        <Avatar name={account.name} isLarge />
        <Column gap="xs" align="flex-start" fills>
          <Text variant="section">{account.name}</Text>
          <Text variant="detail">{joinDetails(profile?.practiceName, account.homePlace)}</Text>
          {badgeProps && <Badge label={t(`profile.statuses.${account.status}`)} {...badgeProps} />}
        </Column>
      </Row>
    </Card>
  );
}
