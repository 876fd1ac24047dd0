import { useTranslation } from 'react-i18next';

import {
  Button,
  QueryView,
  Screen,
  Skeleton,
  SkeletonRows,
  StackHeader,
  UnavailableView,
} from '../../../components/ui/index.js';
import { getEffectiveStatus } from '../../../functions/domain/shifts.js';
import { useOwnResponses } from '../../../hooks/ownResponses.js';
import { useIsShiftManager, useOpenSeriesShifts, useShift } from '../../../hooks/shifts.js';
import { useClosedOfferRemoval } from '../../../hooks/useClosedOfferRemoval.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { useNow } from '../../../hooks/useNow.js';
import { useUserId } from '../../../providers/SessionProvider.js';
import { ManagedShiftDetail } from './ManagedShiftDetail.js';
import { MatchedShiftDetail } from './MatchedShiftDetail.js';
import { OfferedShiftDetail } from './OfferedShiftDetail.js';
import { OfflineShiftSummary } from './OfflineShiftSummary.js';

function ShiftDetail({ shift }) {
  const userId = useUserId();
  const isManager = useIsShiftManager(shift);
  const { data: seriesShifts = [] } = useOpenSeriesShifts(shift);
  const { data: ownResponses = [] } = useOwnResponses();
  const viewProps = {
    shift,
    status: getEffectiveStatus(shift, useNow()),
    otherShifts: seriesShifts.filter((other) => other.id !== shift.id),
    response: ownResponses.find((response) => response.shiftId === shift.id),
  };

  if (shift.matchedUserId === userId) {
    return <MatchedShiftDetail {...viewProps} />;
  }
  return isManager ? <ManagedShiftDetail {...viewProps} /> : <OfferedShiftDetail {...viewProps} />;
}

export function ShiftDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const shiftQuery = useShift(route.params.shiftId);
  useClosedOfferRemoval(route.params.shiftId, shiftQuery);
  const isMissingOffline = !useIsOnline() && shiftQuery.data === undefined;
  const skeleton = (
    <>
      <Skeleton height={126} />
      <SkeletonRows count={3} />
    </>
  );
  const unavailable = (
    <UnavailableView title={t('shiftDetail.unavailableTitle')} message={t('shiftDetail.unavailableMessage')}>
      <Button label={t('common.browseOffer')} onPress={() => navigation.popTo('Home', { screen: 'Search' })} />
    </UnavailableView>
  );
  const header = (
    <StackHeader
      overline={shiftQuery.data && t('shiftDetail.title')}
      title={shiftQuery.data?.practiceName ?? t('shiftDetail.title')}
    />
  );

  return (
    <Screen header={header} query={shiftQuery}>
      {isMissingOffline ? (
        <OfflineShiftSummary shiftId={route.params.shiftId} shiftQuery={shiftQuery} />
      ) : (
        <QueryView query={shiftQuery} skeleton={skeleton} unavailable={unavailable}>
          {(shift) => <ShiftDetail key={shift.id} shift={shift} />}
        </QueryView>
      )}
    </Screen>
  );
}
