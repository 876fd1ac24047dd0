import { useTranslation } from 'react-i18next';

import { ShiftStatusBadge, ShiftTypeBadge } from '../../../components/ShiftBadges.js';
import { TimeRangeText } from '../../../components/TimeRangeText.js';
import { Badge, Card, Column, Row, Text } from '../../../components/ui/index.js';
import { findPublicHoliday } from '../../../functions/domain/holidays.js';
import { getDurationMinutes } from '../../../functions/domain/periods.js';
import { formatDateTitle } from '../../../lib/format/dates.js';
import { formatDuration } from '../../../lib/format/numbers.js';

export function ShiftHeadline({ shift, status }) {
  const { t } = useTranslation();
  const holiday = findPublicHoliday(shift.date);
  return (
    <Card isLarge gap="sm">
      <Row justify="space-between" wraps>
        <Row wraps>
          <ShiftTypeBadge type={shift.type} />
          <ShiftStatusBadge status={status} />
        </Row>
        {status === 'open' && shift.responseCount > 0 && (
          <Text variant="detail">{t('common.responseCount', { count: shift.responseCount })}</Text>
        )}
      </Row>
      <Column gap="xs">
        <Text variant="title">{formatDateTitle(shift.date)}</Text>
        <Row gap="xs" wraps>
          <TimeRangeText period={shift} variant="section" />
          <Text variant="section" color="secondaryText">{`· ${formatDuration(getDurationMinutes(shift))}`}</Text>
        </Row>
      </Column>
      {holiday && (
        <Row>
          <Badge icon="flag" tone="danger" label={t(`holidays.${holiday}`)} />
        </Row>
      )}
    </Card>
  );
}
