import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyView,
  QueryView,
  Screen,
  SectionTitle,
  StackHeader,
  UnavailableView,
  VirtualList,
} from '../../../components/ui/index.js';
import { MAX_SERIES_SIZE } from '../../../functions/domain/limits.js';
import { useAvailableLocums } from '../../../hooks/availability.js';
import { useOpenSeriesShifts, useShift } from '../../../hooks/shifts.js';
import { formatShiftSpan } from '../../../lib/format/shifts.js';
import { AvailableLocumCard } from './AvailableLocumCard.js';

function AvailableLocumList({ shifts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useAvailableLocums(shifts.map((shift) => shift.id));

  // The key keeps a recycled row from showing the previous locum's request.
  function renderLocum(locum, index) {
    const startsSection = locum.hasWorkedBefore !== query.data[index - 1]?.hasWorkedBefore;
    return (
      <>
        {startsSection && (
          <SectionTitle
            title={t(locum.hasWorkedBefore ? 'availableLocums.formerLocums' : 'availableLocums.nearbyLocums')}
          />
        )}
        <AvailableLocumCard key={locum.id} locum={locum} shifts={shifts} />
      </>
    );
  }

  const empty = (
    <EmptyView icon="user-check" title={t('availableLocums.emptyTitle')} message={t('availableLocums.emptyMessage')}>
      <Button variant="secondary" label={t('states.goBack')} onPress={navigation.goBack} />
    </EmptyView>
  );
  return (
    <QueryView query={query}>
      {(locums) => <VirtualList items={locums} renderItem={renderLocum} query={query} empty={empty} />}
    </QueryView>
  );
}

/** An organisation's series can exceed the limit of one call. Then the shifts from `shiftId` onwards are used. */
function limitSeries(openShifts, shiftId) {
  const shiftIndex = openShifts.findIndex((shift) => shift.id === shiftId);
  const startIndex = Math.max(0, Math.min(shiftIndex, openShifts.length - MAX_SERIES_SIZE));
  return openShifts.slice(startIndex, startIndex + MAX_SERIES_SIZE);
}

export function AvailableLocumsScreen({ route }) {
  const { t } = useTranslation();
  const { shiftId } = route.params;
  const shiftQuery = useShift(shiftId);
  const seriesQuery = useOpenSeriesShifts(shiftQuery.data);
  const shifts = limitSeries(seriesQuery.data ?? [], shiftId);
  const closedView = (
    <UnavailableView title={t('availableLocums.closedTitle')} message={t('availableLocums.closedMessage')} />
  );

  return (
    <Screen
      header={
        <StackHeader overline={shifts.length > 0 && formatShiftSpan(shifts)} title={t('availableLocums.title')} />
      }
    >
      <QueryView query={shiftQuery.data ? seriesQuery : shiftQuery}>
        {() => (shifts.length > 0 ? <AvailableLocumList shifts={shifts} /> : closedView)}
      </QueryView>
    </Screen>
  );
}
