import { useTranslation } from 'react-i18next';

import { MembershipBadge } from '../../../components/MembershipBadge.js';
import { Button, Card, ListCard, ListRow, Row, showErrorToast, Text } from '../../../components/ui/index.js';
import { getToday } from '../../../functions/domain/amsterdamTime.js';
import { getDistanceKm } from '../../../functions/domain/geo.js';
import { getHomePlace } from '../../../functions/domain/users.js';
import { useAccount } from '../../../hooks/account.js';
import { formatDistance } from '../../../lib/format/numbers.js';
import { formatList, joinDetails } from '../../../lib/format/text.js';
import { openMapsApp } from '../../../lib/services/externalApps.js';

/** The organisation's name and the user's relation to it. `membership` is null without one. */
export function OrganisationCard({ organisation, membership }) {
  const { t } = useTranslation();
  const distance = formatDistance(getDistanceKm(getHomePlace(useAccount()), organisation));
  const hasStatus = membership !== null && membership.status !== 'left';
  const explanation = hasStatus
    ? t(`membership.explanations.${membership.status}`, {
        date: getToday(membership.decidedAt ?? membership.createdAt),
      })
    : t('membership.explanations.none');

  return (
    <Card isLarge gap="xs">
      <Row justify="space-between" wraps>
        <Text variant="overline">{joinDetails(organisation.place, distance)}</Text>
        {hasStatus && <MembershipBadge membership={membership} />}
      </Row>
      <Text variant="title" role="heading">
        {organisation.name}
      </Text>
      <Text color="secondaryText">{explanation}</Text>
    </Card>
  );
}

export function OrganisationFacts({ organisation: { address, postcode, place, posts, kvkNumber } }) {
  const { t } = useTranslation();
  const openRoute = () => openMapsApp({ address, placeName: place }).catch(showErrorToast);
  return (
    <ListCard>
      <ListRow
        icon="map-pin"
        overline={t('organisationFields.address')}
        title={address}
        detail={`${postcode} ${place}`}
        action={<Button variant="link" label={t('directory.route')} onPress={openRoute} />}
      />
      <ListRow icon="clipboard" overline={t('organisationFields.posts')} title={formatList(posts)} />
      <ListRow icon="hash" overline={t('organisationFields.kvkNumber')} title={kvkNumber} />
    </ListCard>
  );
}
