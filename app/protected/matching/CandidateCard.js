import { useTranslation } from 'react-i18next';

import { CoverageBar } from '../../../components/CoverageBar.js';
import { Avatar, Button, Card, Column, Row, Text } from '../../../components/ui/index.js';
import { formatTimeAgo, formatTimeRange } from '../../../lib/format/dates.js';
import { joinDetails } from '../../../lib/format/text.js';

/** One response with its coverage. Without `onMatch` it has no Match button. */
export function CandidateCard({ candidate, shift, now, onMatch }) {
  const { t } = useTranslation();
  const { userName, userPlaceName, coveredPeriod, hasFullCoverage, message } = candidate;
  const partialTimes = coveredPeriod && !hasFullCoverage && formatTimeRange(coveredPeriod);

  return (
    <Card>
      <Row gap="md">
        <Avatar name={userName} />
        <Column fills>
          <Text variant="rowTitle">{userName}</Text>
          <Text variant="detail">{joinDetails(userPlaceName, partialTimes)}</Text>
        </Column>
        <Text variant="detail">{formatTimeAgo(candidate.createdAt, now)}</Text>
      </Row>
      <CoverageBar shift={shift} coveredPeriod={coveredPeriod} />
      {Boolean(message) && <Text>{message}</Text>}
      {onMatch && (
        <Button
          variant={hasFullCoverage ? 'primary' : 'tinted'}
          label={t('responses.match')}
          accessibilityLabel={t('responses.matchTo', { name: userName })}
          onPress={onMatch}
          requiresNetwork
        />
      )}
    </Card>
  );
}
