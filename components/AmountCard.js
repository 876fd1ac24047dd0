import { FIXED_CELL_FONT_SCALE } from '../lib/design/dimensions.js';
import { formatMoney } from '../lib/format/money.js';
import { Card, Row, Text } from './ui/index.js';

/** The leading card of a screen about money. */
export function AmountCard({ overline, cents, detail, badge }) {
  return (
    <Card isLarge gap="xs">
      <Row justify="space-between" wraps>
        <Text variant="overline">{overline}</Text>
        {badge}
      </Row>
      <Text variant="display" isTabular maxFontSizeMultiplier={FIXED_CELL_FONT_SCALE}>
        {formatMoney(cents)}
      </Text>
      <Text variant="detail">{detail}</Text>
    </Card>
  );
}
