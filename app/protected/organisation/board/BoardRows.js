import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '../../../../components/ui/index.js';
import { BOARD_COLORS } from '../../../../lib/design/boardColors.js';
import { BOARD_PADDING, BoardRow } from './BoardRow.js';

// More rows with status `done` than this would push the running ones off the screen.
const MAX_DONE_ROW_COUNT = 2;

function DoneRowsToggle({ count, isExpanded, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable aria-expanded={isExpanded} onPress={onPress} style={styles.toggle}>
      <Text variant="label" color={BOARD_COLORS.secondaryText}>
        {t('board.doneCount', { count })}
      </Text>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={BOARD_COLORS.secondaryText} />
    </Touchable>
  );
}

/** Draws the result of `buildBoardRows`. */
export function BoardRows({ rows, now, getAction }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const activeRows = rows.filter((row) => row.status !== 'done');
  const doneCount = rows.length - activeRows.length;
  const isCollapsible = doneCount > MAX_DONE_ROW_COUNT && activeRows.length > 0;
  const visibleRows = isCollapsible && !isExpanded ? activeRows : rows;

  return (
    <>
      {isCollapsible && (
        <DoneRowsToggle count={doneCount} isExpanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} />
      )}
      {visibleRows.map(({ entry, status }) => (
        <BoardRow key={entry.id} entry={entry} status={status} now={now} action={getAction(entry)} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: BOARD_PADDING,
    borderTopWidth: 1,
    borderColor: BOARD_COLORS.divider,
  },
});
