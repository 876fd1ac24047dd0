import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Row, Text, Touchable } from '../../../../components/ui/index.js';
import { getToday } from '../../../../functions/domain/amsterdamTime.js';
import { getElapsedFraction } from '../../../../functions/domain/board.js';
import { useIsCompactLayout } from '../../../../hooks/useIsCompactLayout.js';
import { BOARD_COLORS, BOARD_STATUS_COLORS } from '../../../../lib/design/boardColors.js';
import { CORNER_RADIUS, FIXED_CELL_FONT_SCALE, SPACE } from '../../../../lib/design/dimensions.js';
import { joinDetails } from '../../../../lib/format/text.js';
import { useUserId } from '../../../../providers/SessionProvider.js';
import { TimeTiles } from './TimeTiles.js';

export const BOARD_PADDING = 14;

function ElapsedBar({ fraction }) {
  return (
    <View style={styles.track}>
      <View style={[styles.elapsed, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

/** `action` comes from `useEntryAction`. Without one, the row is not a button. */
export function BoardRow({ entry, status, now, action }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const isOwn = entry.userId === useUserId();
  const isDone = status === 'done';
  const name = isOwn ? t('roster.you') : (entry.userName ?? t(isDone ? 'roster.unfilled' : 'roster.nobody'));
  const detail = joinDetails(
    entry.post,
    t(entry.date < getToday(now) ? 'board.sinceYesterday' : 'board.until', { end: entry.end }),
  );
  const statusLabel = t(`board.statuses.${status}`);
  const statusText = (
    <Text variant="overline" color={BOARD_STATUS_COLORS[status]} maxFontSizeMultiplier={FIXED_CELL_FONT_SCALE}>
      {statusLabel}
    </Text>
  );
  const Container = action ? Touchable : View;

  return (
    <Container
      accessible
      aria-label={[entry.start, name, detail, statusLabel].join(', ')}
      accessibilityHint={action?.label}
      onPress={action?.onPress}
      style={[styles.row, isOwn && styles.ownRow]}
    >
      {isOwn && <View style={styles.ownStripe} />}
      <Row gap="md" style={styles.content}>
        <Column gap="sm">
          <View>
            <TimeTiles time={entry.start} color={isDone ? BOARD_COLORS.secondaryText : BOARD_COLORS.digit} />
            {status === 'running' && <ElapsedBar fraction={getElapsedFraction(entry, now)} />}
          </View>
          {isCompact && statusText}
        </Column>
        <Column fills style={styles.texts}>
          <Text variant="rowTitle" color={isDone ? BOARD_COLORS.secondaryText : BOARD_COLORS.text}>
            {name}
          </Text>
          <Text variant="detail" color={BOARD_COLORS.secondaryText}>
            {detail}
          </Text>
        </Column>
        {!isCompact && statusText}
      </Row>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: BOARD_PADDING },
  ownRow: { backgroundColor: BOARD_COLORS.ownRow },
  ownStripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 3, backgroundColor: BOARD_COLORS.digit },
  content: { minHeight: 58, paddingVertical: SPACE.sm, borderTopWidth: 1, borderColor: BOARD_COLORS.divider },
  texts: { gap: 2 },
  track: { position: 'absolute', left: 0, right: 0, bottom: -4, backgroundColor: BOARD_COLORS.tile },
  elapsed: { height: 2, borderRadius: CORNER_RADIUS.pill, backgroundColor: BOARD_STATUS_COLORS.running },
});
