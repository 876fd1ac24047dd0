import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ChatButton } from '../../../components/ChatButton.js';
import { CoverageBar } from '../../../components/CoverageBar.js';
import { MatchContactRow } from '../../../components/MatchContactRow.js';
import { Avatar, Card, Column, Row, Text, Touchable } from '../../../components/ui/index.js';
import { useWorkedShiftCount } from '../../../hooks/matching.js';
import { formatTimeAgo, formatTimeRange } from '../../../lib/format/dates.js';
import { joinDetails } from '../../../lib/format/text.js';
import { useUserId } from '../../../providers/SessionProvider.js';

/** One response with its coverage. `children` is the button beside Chat. */
export function CandidateCard({ candidate, shift, now, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewerId = useUserId();
  const { userId, userName, userPlaceName, coveredPeriod, hasFullCoverage, message } = candidate;
  const isMatched = shift.matchedUserId === userId;
  const shiftCount = useWorkedShiftCount({ posterId: viewerId, locumId: userId });
  const detail = joinDetails(
    userPlaceName,
    coveredPeriod && !hasFullCoverage && formatTimeRange(coveredPeriod),
    shiftCount > 0 && t('responses.workedBefore', { shiftCount }),
  );

  return (
    <Card gap="sm">
      <Touchable onPress={() => navigation.navigate('Colleague', { userId })}>
        <Row gap="md">
          <Avatar name={userName} />
          <Column fills>
            <Row justify="space-between" align="flex-start">
              <Text variant="rowTitle">{userName}</Text>
              <Text variant="detail">{formatTimeAgo(candidate.createdAt, now)}</Text>
            </Row>
            <Text variant="detail">{detail}</Text>
          </Column>
        </Row>
      </Touchable>
      <CoverageBar shift={shift} coveredPeriod={coveredPeriod} />
      {Boolean(message) && <Text>{message}</Text>}
      {isMatched && userId !== viewerId && <MatchContactRow shift={shift} />}
      <Row wraps>
        {userId !== viewerId && (
          <ChatButton
            userId={userId}
            shiftId={shift.id}
            label={t('responses.chat')}
            accessibilityLabel={t('responses.chatWith', { name: userName })}
            isPrimary={isMatched}
            fills={isMatched || !children}
          />
        )}
        {children}
      </Row>
    </Card>
  );
}
