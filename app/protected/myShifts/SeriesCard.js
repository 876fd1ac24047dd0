import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PagedListCard } from '../../../components/PagedListCard.js';
import { ShiftCard } from '../../../components/ShiftCard.js';
import { Column, Icon, ListRow, Row } from '../../../components/ui/index.js';
import { SPACE } from '../../../lib/design/dimensions.js';
import { formatDateTitle, formatTimeRange } from '../../../lib/format/dates.js';
import { formatSharedTimes, formatShiftSpan } from '../../../lib/format/shifts.js';
import { joinDetails } from '../../../lib/format/text.js';
import { useAppearance } from '../../../providers/AppearanceProvider.js';

/** One card for `shifts` that expands to `buttons` and a row per date. `getRowProps(shift)` completes each row. */
export function SeriesCard({ shifts, isExpanded, onToggle, buttons, getRowProps, ...cardProps }) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const hasMixedTimes = formatSharedTimes(shifts) === null;

  function renderRow(shift) {
    return (
      <ListRow
        key={shift.id}
        title={formatDateTitle(shift.date, 'shortDate')}
        detail={joinDetails(formatTimeRange(shift), shift.post)}
        {...getRowProps(shift)}
      />
    );
  }

  return (
    <Column gap="sm">
      <ShiftCard
        shift={shifts[0]}
        title={formatShiftSpan(shifts)}
        timesLabel={hasMixedTimes ? t('myShifts.mixedTimes') : null}
        indicator={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="secondaryText" />}
        aria-expanded={isExpanded}
        onPress={onToggle}
        {...cardProps}
      />
      {isExpanded && (
        <Column gap="sm" style={[styles.details, { borderColor: colors.border }]}>
          {buttons && <Row wraps>{buttons}</Row>}
          <PagedListCard key={shifts[0].id} items={shifts} renderRow={renderRow} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  details: { marginLeft: 14, paddingLeft: SPACE.md, borderLeftWidth: 2 },
});
