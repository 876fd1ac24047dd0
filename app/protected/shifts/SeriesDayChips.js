import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipGrid } from '../../../components/ChipGrid.js';
import { Button, Chip, Column, Row, Text } from '../../../components/ui/index.js';
import { groupByKey, toggleItem } from '../../../functions/domain/arrays.js';
import { getMonth } from '../../../functions/domain/dates.js';
import { SPACE } from '../../../lib/design/dimensions.js';
import { formatDate, formatDateTitle, formatWeekdayLetters } from '../../../lib/format/dates.js';
import { joinDetails } from '../../../lib/format/text.js';

const WORKDAYS_PER_WEEK = 5;

/** Ticks `shifts` of a series, by month. `value` lists shift ids. */
export function SeriesDayChips({ shifts, value, onChange }) {
  const { t } = useTranslation();
  const shiftsByMonth = groupByKey(shifts, (shift) => getMonth(shift.date));
  const hasSharedDates = new Set(shifts.map((shift) => shift.date)).size < shifts.length;
  const shiftIds = shifts.map((shift) => shift.id);
  const areAllSelected = shiftIds.every((shiftId) => value.includes(shiftId));

  function formatLabel(shift, dateText) {
    return joinDetails(dateText, hasSharedDates && joinDetails(shift.start, shift.post));
  }

  return (
    <Column gap="xs">
      <Row justify="space-between" style={styles.heading}>
        <Text variant="label">{t('respond.seriesDays')}</Text>
        <Button
          variant="link"
          label={areAllSelected ? t('common.clear') : t('respond.selectAll', { dayCount: shiftIds.length })}
          onPress={() => onChange(areAllSelected ? [] : shiftIds)}
        />
      </Row>
      {[...shiftsByMonth].map(([month, monthShifts]) => (
        <View key={month}>
          {shiftsByMonth.size > 1 && <Text variant="caption">{formatDateTitle(month, 'month')}</Text>}
          <ChipGrid columnCount={hasSharedDates ? 2 : WORKDAYS_PER_WEEK}>
            {monthShifts.map((shift) => (
              <Chip
                key={shift.id}
                role="checkbox"
                label={formatLabel(shift, `${formatWeekdayLetters(shift.date)} ${formatDate(shift.date, 'day')}`)}
                accessibilityLabel={formatLabel(shift, formatDate(shift.date, 'longDate'))}
                isSelected={value.includes(shift.id)}
                onPress={() => onChange(toggleItem(value, shift.id))}
                fills
              />
            ))}
          </ChipGrid>
        </View>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { marginVertical: -SPACE.sm },
});
