import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MINUTE_MS } from '../functions/domain/amsterdamTime.js';
import { getDurationMinutes, getStartInstant } from '../functions/domain/periods.js';
import { CORNER_RADIUS } from '../lib/design/dimensions.js';
import { formatDuration, formatHourCount } from '../lib/format/numbers.js';
import { useAppearance } from '../providers/AppearanceProvider.js';
import { Column, Row, Text } from './ui/index.js';

/** Shows which part of `shift` a response covers. `coveredPeriod` is null when it covers none. */
export function CoverageBar({ shift, coveredPeriod, label }) {
  const { t } = useTranslation();
  const { colors, tones } = useAppearance();
  const shiftMinutes = getDurationMinutes(shift);
  const coveredMinutes = coveredPeriod ? getDurationMinutes(coveredPeriod) : 0;
  const minutesBefore = coveredPeriod ? (getStartInstant(coveredPeriod) - getStartInstant(shift)) / MINUTE_MS : 0;
  const tone = coveredMinutes === shiftMinutes ? 'success' : 'warning';

  return (
    <Column gap="xs">
      <View style={[styles.track, { backgroundColor: colors.secondaryBackground }]}>
        <View style={{ flexGrow: minutesBefore }} />
        <View style={[styles.fill, { flexGrow: coveredMinutes, backgroundColor: tones[tone].borderColor }]} />
        <View style={{ flexGrow: shiftMinutes - minutesBefore - coveredMinutes }} />
      </View>
      <Row justify="space-between">
        <Text variant="caption" isTabular>
          {shift.start}
        </Text>
        <Text variant="badge" color={tone}>
          {label ??
            t('format.coverage', { covered: formatHourCount(coveredMinutes), total: formatDuration(shiftMinutes) })}
        </Text>
        <Text variant="caption" isTabular>
          {shift.end}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { height: 10, flexDirection: 'row', borderRadius: CORNER_RADIUS.pill },
  fill: { borderRadius: CORNER_RADIUS.pill },
});
