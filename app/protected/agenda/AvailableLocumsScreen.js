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
import { canInvite } from '../../../functions/domain/invites.js';
import { limitSeries } from '../../../functions/domain/limitSeries.js';
import { useAccount } from '../../../hooks/account.js';
import { useAvailableLocums } from '../../../hooks/availability.js';
import { useSeriesResponses } from '../../../hooks/matching.js';
import { useOpenSeriesShifts, useShift } from '../../../hooks/shifts.js';
import { formatShiftSpan } from '../../../lib/format/shifts.js';
import { AvailableLocumCard } from './AvailableLocumCard.js';

function AvailableLocumList({ shifts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const query = useAvailableLocums(shifts.map((shift) => shift.id));
  const { data: responses = [] } = useSeriesResponses(shifts[0]);

  function renderLocum(locum, index) {
    const startsSection = locum.hasWorkedBefore !== query.data[index - 1]?.hasWorkedBefore;
    return (
      <>
        {startsSection && (
          <SectionTitle
            title={t(locum.hasWorkedBefore ? 'availableLocums.formerLocums' : 'availableLocums.nearbyLocums')}
          />
        )}
        <AvailableLocumCard locum={locum} shifts={shifts} responses={responses} />
      </>
    );
  }

  const empty = (
    <EmptyView icon="user-check" title={t('availableLocums.emptyTitle')} message={t('availableLocums.emptyMessage')}>
      {canInvite(account) && <Button label={t('invites.invite')} onPress={() => navigation.navigate('Invites')} />}
      <Button variant="secondary" label={t('states.goBack')} onPress={navigation.goBack} />
    </EmptyView>
  );
  return (
    <QueryView query={query}>
      {(locums) => <VirtualList items={locums} renderItem={renderLocum} query={query} empty={empty} />}
    </QueryView>
  );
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
