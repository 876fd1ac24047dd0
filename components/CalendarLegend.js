import { StyleSheet, View } from 'react-native';

import { CORNER_RADIUS, SPACE } from '../lib/design/dimensions.js';
import { useAppearance } from '../providers/AppearanceProvider.js';
import { Row, Text } from './ui/index.js';

/** Explains the dots of a `MonthCalendar`. `marks` is a list of `{ tone, label }`, which may repeat. */
export function CalendarLegend({ marks }) {
  const { tones } = useAppearance();
  const tonesByLabel = new Map(marks.map(({ tone, label }) => [label, tone]));
  return (
    <Row gap={null} justify="center" wraps aria-hidden style={styles.legend}>
      {[...tonesByLabel].map(([label, tone]) => (
        <Row key={label} gap="xs">
          <View style={[styles.dot, { backgroundColor: tones[tone].borderColor }]} />
          <Text variant="caption">{label}</Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: SPACE.md },
  dot: { width: 7, height: 7, borderRadius: CORNER_RADIUS.pill },
});
