import { isOvernight } from '../functions/domain/periods.js';
import { Row, Text } from './ui/index.js';

/** `08:00–17:00`, with a raised `+1` when the period ends on the next day. */
export function TimeRangeText({ period, variant = 'rowTitle' }) {
  return (
    <Row gap={null} align="flex-start">
      <Text variant={variant} isTabular>{`${period.start}–${period.end}`}</Text>
      {isOvernight(period) && <Text variant="small"> +1</Text>}
    </Row>
  );
}
