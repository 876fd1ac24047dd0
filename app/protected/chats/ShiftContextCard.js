import { useNavigation } from '@react-navigation/native';

import { ShiftStatusBadge } from '../../../components/ShiftBadges.js';
import { ListCard, ListRow } from '../../../components/ui/index.js';
import { getEffectiveStatus } from '../../../functions/domain/shifts.js';
import { useShift } from '../../../hooks/shifts.js';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout.js';
import { useNow } from '../../../hooks/useNow.js';
import { SHIFT_TYPE_STYLES } from '../../../lib/design/shiftStyles.js';
import { formatDateTitle, formatTimeRange } from '../../../lib/format/dates.js';
import { joinDetails } from '../../../lib/format/text.js';

/** The shift that a thread is about, if the user may still see it. */
export function ShiftContextCard({ shiftId }) {
  const navigation = useNavigation();
  const { data: shift, error } = useShift(shiftId);
  const now = useNow();
  const isCompact = useIsCompactLayout();
  if (!shift || error) {
    return null;
  }

  const date = formatDateTitle(shift.date, 'shortDate');
  const times = formatTimeRange(shift);
  return (
    <ListCard>
      <ListRow
        {...SHIFT_TYPE_STYLES[shift.type]}
        title={isCompact ? date : joinDetails(date, times)}
        detail={isCompact ? times : shift.practiceName}
        detailLineCount={1}
        trailing={<ShiftStatusBadge status={getEffectiveStatus(shift, now)} />}
        onPress={() => navigation.navigate('ShiftDetail', { shiftId })}
      />
    </ListCard>
  );
}
