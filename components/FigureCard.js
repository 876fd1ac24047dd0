import { FIXED_CELL_FONT_SCALE } from '../lib/design/dimensions.js';
import { Card, Column, Row, Text } from './ui/index.js';

/** The leading card of a screen that is about one `figure`. */
export function FigureCard({ overline, figure, detail, badge, children }) {
  return (
    <Card isLarge>
      <Column gap="xs">
        <Row justify="space-between" wraps>
          <Text variant="overline">{overline}</Text>
          {badge}
        </Row>
        <Text variant="display" isTabular maxFontSizeMultiplier={FIXED_CELL_FONT_SCALE}>
          {figure}
        </Text>
        <Text variant="detail">{detail}</Text>
      </Column>
      {children}
    </Card>
  );
}
