import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Chip, ChipGroup, Column, Row, Text } from '../../../components/ui/index.js';
import { groupByKey, toggleItem } from '../../../functions/domain/arrays.js';
import { getMonth } from '../../../functions/domain/dates.js';
import { SPACE } from '../../../lib/design/dimensions.js';
import { formatDate, formatDateTitle } from '../../../lib/format/dates.js';
import { joinDetails } from '../../../lib/format/text.js';

/** Ticks `shifts` of a series, by month. `value` lists shift ids. */
export function SeriesDayChips({ shifts, value, onChange }) {
  const { t } = useTranslation();
  const shiftsByMonth = groupByKey(shifts, (shift) => getMonth(shift.date));
  const hasSharedDates = new Set(shifts.map((shift) => shift.date)).size < shifts.length;
  const shiftIds = shifts.map((shift) => shift.id);
  const areAllSelected = shiftIds.every((shiftId) => value.includes(shiftId));

  function formatLabel(shift, dateStyle) {
    return joinDetails(formatDate(shift.date, dateStyle), hasSharedDates && joinDetails(shift.start, shift.post));
  }

  return (
    <Column>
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
          <ChipGroup>
            {monthShifts.map((shift) => (
              <View key={shift.id} style={styles.cell}>
                <Chip
                  role="checkbox"
                  label={formatLabel(shift, 'weekdayDay')}
                  accessibilityLabel={formatLabel(shift, 'longDate')}
                  isSelected={value.includes(shift.id)}
                  onPress={() => onChange(toggleItem(value, shift.id))}
                />
              </View>
            ))}
          </ChipGroup>
        </View>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: -SPACE.sm, marginBottom: -SPACE.xs },
  // Five cells, a working week, fill one line on most phones.
  cell: { minWidth: '18.5%', maxWidth: '100%' },
});
