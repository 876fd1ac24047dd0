import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompactLayout } from '../hooks/useIsCompactLayout.js';
import { CORNER_RADIUS, SPACE } from '../lib/design/dimensions.js';
import { SHIFT_TYPE_STYLES } from '../lib/design/shiftStyles.js';
import { useAppearance } from '../providers/AppearanceProvider.js';
import { ShiftTypeBadge } from './ShiftBadges.js';
import { TimeRangeText } from './TimeRangeText.js';
import { Card, Column, Row, Text } from './ui/index.js';

export function ShiftTypeStripe({ type }) {
  const { tones } = useAppearance();
  return <View style={[styles.stripe, { backgroundColor: tones[SHIFT_TYPE_STYLES[type].tone].borderColor }]} />;
}

/**
 * The striped card of a shift, series or roster entry. `shift` needs `type`, `start` and `end`. The last line
 * holds `badges`, then `trailing` text, an `indicator` icon or an `action` button. `timesLabel` replaces the times.
 * Other props go to the `Card`.
 */
export function ShiftCard({ shift, title, detail, timesLabel, badges, trailing, indicator, action, ...cardProps }) {
  const [actionWidth, setActionWidth] = useState(0);
  const isCompact = useIsCompactLayout();
  return (
    <View>
      <Card style={styles.card} {...cardProps}>
        <ShiftTypeStripe type={shift.type} />
        <Column gap="xs" fills>
          <Row gap={null} justify="space-between" align="flex-start" wraps={isCompact} style={styles.heading}>
            <Text variant="rowTitle">{title}</Text>
            {timesLabel ? (
              <Text variant="strong">{timesLabel}</Text>
            ) : (
              <TimeRangeText period={shift} variant="strong" />
            )}
          </Row>
          <Text variant="detail">{detail}</Text>
          <Row style={action && { paddingRight: actionWidth }}>
            <Row wraps fills style={styles.badges}>
              <ShiftTypeBadge type={shift.type} />
              {badges}
              {Boolean(trailing) && <View style={styles.trailing}>{trailing}</View>}
            </Row>
            {indicator}
          </Row>
        </Column>
      </Card>
      {/* A sibling of the card, because screen readers cannot reach a button inside a button. */}
      {action && (
        <View style={styles.action} onLayout={(event) => setActionWidth(event.nativeEvent.layout.width)}>
          {action}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: SPACE.md },
  stripe: { width: 4, alignSelf: 'stretch', borderRadius: CORNER_RADIUS.pill },
  heading: { columnGap: SPACE.sm },
  badges: { gap: 6 },
  trailing: { maxWidth: '100%', marginLeft: 'auto' },
  action: { position: 'absolute', right: SPACE.md, bottom: SPACE.xs },
});
