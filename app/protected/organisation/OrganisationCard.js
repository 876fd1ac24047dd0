import { useTranslation } from 'react-i18next';

import { MembershipBadge } from '../../../components/MembershipBadge.js';
import { Card, Row, Text } from '../../../components/ui/index.js';
import { getToday } from '../../../functions/domain/amsterdamTime.js';
import { getDistanceKm } from '../../../functions/domain/geo.js';
import { getHomePlace } from '../../../functions/domain/users.js';
import { useAccount } from '../../../hooks/account.js';
import { formatDistance } from '../../../lib/format/numbers.js';
import { joinDetails } from '../../../lib/format/text.js';

/** The organisation's name and the user's relation to it. `membership` is null without one. */
export function OrganisationCard({ organisation, membership }) {
  const { t } = useTranslation();
  const distance = formatDistance(getDistanceKm(getHomePlace(useAccount()), organisation));
  const explanation = membership
    ? t(`membership.explanations.${membership.status}`, {
        date: getToday(membership.decidedAt ?? membership.createdAt),
      })
    : t('membership.explanations.none');

  return (
    <Card isLarge gap="xs">
      <Row justify="space-between" wraps>
        <Text variant="overline">{joinDetails(organisation.place, distance)}</Text>
        {membership && <MembershipBadge membership={membership} />}
      </Row>
      <Text variant="title" role="heading">
        {organisation.name}
      </Text>
      <Text color="secondaryText">{explanation}</Text>
    </Card>
  );
}
