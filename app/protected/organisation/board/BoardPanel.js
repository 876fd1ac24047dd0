import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Icon, Row, Text } from '../../../../components/ui/index.js';
import { getToday } from '../../../../functions/domain/amsterdamTime.js';
import { BOARD_COLORS } from '../../../../lib/design/boardColors.js';
import { CORNER_RADIUS, SPACE } from '../../../../lib/design/dimensions.js';
import { formatDate, formatInstant } from '../../../../lib/format/dates.js';
import { BOARD_PADDING } from './BoardRow.js';
import { TimeTiles } from './TimeTiles.js';

const BLANK_TIME = '--:--';
const SKELETON_ROW_COUNT = 7;

/** The dark panel with today's date. `updatedAt` is the instant of its data, if it has any. */
export function BoardPanel({ now, updatedAt, children }) {
  const { t } = useTranslation();
  const time = updatedAt && formatInstant(updatedAt, now);
  return (
    <View style={styles.panel}>
      <Row style={styles.header}>
        <Column fills>
          <Text variant="overline" color={BOARD_COLORS.secondaryText}>
            {formatDate(getToday(now), 'longDate')}
          </Text>
          <Text variant="section" role="heading" color={BOARD_COLORS.text}>
            {t('board.title')}
          </Text>
        </Column>
        {Boolean(time) && (
          <Row gap="xs" accessible aria-label={t('board.updatedAt', { time })}>
            <Icon name="refresh-cw" size={12} color={BOARD_COLORS.secondaryText} />
            <Text variant="detail" color={BOARD_COLORS.secondaryText} isTabular>
              {time}
            </Text>
          </Row>
        )}
      </Row>
      {children}
    </View>
  );
}

export function BoardSkeletonRows() {
  return Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
    <Row key={index} gap="md" style={styles.block}>
      <TimeTiles time={BLANK_TIME} color={BOARD_COLORS.secondaryText} />
      <View style={styles.skeletonText} />
    </Row>
  ));
}

export function BoardEmptyRow() {
  const { t } = useTranslation();
  return (
    <Column gap="md" align="center" style={[styles.block, styles.empty]}>
      <View aria-hidden>
        <TimeTiles time={BLANK_TIME} color={BOARD_COLORS.digit} />
      </View>
      <Text variant="rowTitle" color={BOARD_COLORS.text} align="center">
        {t('board.emptyTitle')}
      </Text>
      <Text color={BOARD_COLORS.secondaryText} align="center">
        {t('board.emptyMessage')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: BOARD_COLORS.divider,
    borderRadius: CORNER_RADIUS.largeCard,
    backgroundColor: BOARD_COLORS.panel,
  },
  header: { padding: BOARD_PADDING },
  block: { minHeight: 58, marginHorizontal: BOARD_PADDING, borderTopWidth: 1, borderColor: BOARD_COLORS.divider },
  skeletonText: { width: '45%', height: 14, borderRadius: CORNER_RADIUS.pill, backgroundColor: BOARD_COLORS.tile },
  empty: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xxxl },
});
