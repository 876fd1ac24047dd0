import { useTranslation } from 'react-i18next';

import { QueryView, Screen, Skeleton, SkeletonCards, StackHeader } from '../../../components/ui/index.js';
import { combineQueries } from '../../../hooks/combineQueries.js';
import { useSeriesResponses } from '../../../hooks/matching.js';
import { useOpenSeriesShifts, useShift } from '../../../hooks/shifts.js';
import { formatShiftSpan } from '../../../lib/format/shifts.js';
import { SeriesPlanForm } from './SeriesPlanForm.js';

/** Plans the series that the shift with param `shiftId` belongs to. */
export function SeriesPlanScreen({ route }) {
  const { t } = useTranslation();
  const shiftQuery = useShift(route.params.shiftId);
  const shift = shiftQuery.data;
  const query = combineQueries({ shifts: useOpenSeriesShifts(shift), responses: useSeriesResponses(shift) });
  const shifts = query.data?.shifts ?? [];
  const skeleton = (
    <>
      <Skeleton height={280} />
      <SkeletonCards count={2} />
    </>
  );

  return (
    <Screen
      header={<StackHeader overline={shifts.length > 0 && formatShiftSpan(shifts)} title={t('seriesPlan.title')} />}
      query={query}
    >
      <QueryView query={shift ? query : shiftQuery} skeleton={skeleton}>
        {(series) => <SeriesPlanForm series={series} />}
      </QueryView>
    </Screen>
  );
}
