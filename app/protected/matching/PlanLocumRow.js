import { useTranslation } from 'react-i18next';

import { PersonHeading } from '../../../components/PersonHeading.js';
import { ShiftDayTiles } from '../../../components/ShiftDayTiles.js';
import { CheckMark, Column, Touchable } from '../../../components/ui/index.js';
import { removeDuplicates } from '../../../functions/domain/arrays.js';
import { formatTimeRange } from '../../../lib/format/dates.js';

function getDayState(locum, shift) {
  const candidate = locum.candidates.find(({ shiftId }) => shiftId === shift.id);
  if (!candidate) {
    return 'unavailable';
  }
  if (locum.planned.includes(candidate)) {
    return candidate.hasFullCoverage ? 'chosen' : 'chosenPartial';
  }
  return candidate.hasFullCoverage ? 'available' : 'partial';
}

/** `7 dagen`, `4 dagen, 08:00–13:00` or `7 dagen, waarvan 2 gedeeltelijk` */
function describeCandidates(t, candidates) {
  const days = t('common.dayCount', { count: candidates.length });
  const partialTimes = candidates
    .filter((candidate) => !candidate.hasFullCoverage)
    .map((candidate) => formatTimeRange(candidate.coveredPeriod));
  if (partialTimes.length === 0) {
    return days;
  }
  const hasOneWindow = partialTimes.length === candidates.length && removeDuplicates(partialTimes).length === 1;
  return `${days}, ${hasOneWindow ? partialTimes[0] : t('seriesPlan.partialCount', { dayCount: partialTimes.length })}`;
}

/** A locum with their planned days, or with the days they offered if they are not in the plan. */
export function PlanLocumRow({ locum, shifts, onPress }) {
  const { t } = useTranslation();
  const isPlanned = locum.planned.length > 0;
  const detail = describeCandidates(t, isPlanned ? locum.planned : locum.candidates);

  return (
    <Touchable
      aria-label={`${locum.name}, ${detail}`}
      aria-selected={isPlanned}
      accessibilityHint={t('seriesPlan.datesHint')}
      onPress={() => onPress(locum)}
    >
      <Column gap="sm">
        <PersonHeading name={locum.name} detail={detail}>
          <CheckMark isChecked={isPlanned} />
        </PersonHeading>
        <ShiftDayTiles shifts={shifts} getState={(shift) => getDayState(locum, shift)} />
      </Column>
    </Touchable>
  );
}
