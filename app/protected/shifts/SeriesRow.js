import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow, MenuSheet } from '../../../components/ui/index.js';
import { limitSeries } from '../../../functions/domain/limitSeries.js';
import { useShiftRelation } from '../../../hooks/useShiftRelation.js';
import { formatDate, formatDateTitle, formatTimeRange } from '../../../lib/format/dates.js';
import { joinDetails } from '../../../lib/format/text.js';
import { useSheets } from '../../../providers/SheetProvider.js';

/** Lists `otherShifts`, the open shifts of the series around `date`, and switches the screen to the chosen one. */
export function SeriesRow({ date, otherShifts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSheet } = useSheets();
  const getRelation = useShiftRelation();

  function buildMenuItem(shift) {
    const relation = getRelation(shift);
    return {
      title: formatDateTitle(shift.date),
      detail: joinDetails(
        formatTimeRange(shift),
        shift.post,
        relation && relation !== 'own' && t(`shiftRelations.${relation}`),
      ),
      trailing: shift.responseCount > 0 && (
        <Badge icon="users" label={t('common.responseCount', { count: shift.responseCount })} />
      ),
      onPress: () => navigation.setParams({ shiftId: shift.id }),
    };
  }

  function openSeriesSheet() {
    const overline = otherShifts[0].practiceName;
    const nextShift = otherShifts.find((shift) => shift.date >= date) ?? otherShifts.at(-1);
    const items = limitSeries(otherShifts, nextShift.id).map(buildMenuItem);
    openSheet(MenuSheet, { overline, title: t('shiftDetail.seriesTitle'), items });
  }

  return (
    <ListRow
      icon="layers"
      tone="info"
      title={t('shiftDetail.series')}
      detail={t('shiftDetail.seriesRest', {
        count: otherShifts.length,
        date: formatDate(otherShifts.at(-1).date, 'dayMonth'),
      })}
      onPress={openSeriesSheet}
    />
  );
}
