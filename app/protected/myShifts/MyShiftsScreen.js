import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';

import { QueryView, Screen } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/account.js';
import { useOwnResponses } from '../../../hooks/ownResponses.js';
import { useLastPostedShift, usePostedShifts } from '../../../hooks/postedShifts.js';
import { useBackButton } from '../../../hooks/useBackButton.js';
import { MyShiftsHeader, SEGMENTS } from './MyShiftsHeader.js';
import { PostedList } from './PostedList.js';
import { RespondedList } from './RespondedList.js';
import { ShiftSelection } from './ShiftSelection.js';
import { useSeriesExpansion } from './useSeriesExpansion.js';

function resolveSegment(role, requestedSegment) {
  const defaultSegment = role === 'locum' ? 'responded' : 'posted';
  return role !== 'staff' && SEGMENTS.includes(requestedSegment) ? requestedSegment : defaultSegment;
}

/** Takes the params `segment`, and `seriesId` for the series or single shift that was just posted. */
export function MyShiftsScreen({ navigation, route }) {
  const segment = resolveSegment(useAccount().role, route.params?.segment);
  const postedQuery = usePostedShifts();
  const respondedQuery = useOwnResponses();
  const query = segment === 'posted' ? postedQuery : respondedQuery;
  const expansion = useSeriesExpansion(route.params?.seriesId);
  // Keeps the template of New shift current, so that its form opens at once.
  useLastPostedShift();

  const [initialSelectedIds, setInitialSelectedIds] = useState(null);
  const isSelecting = initialSelectedIds !== null;
  const startSelection = (shifts) => setInitialSelectedIds(shifts.map((shift) => shift.id));
  const endSelection = () => setInitialSelectedIds(null);
  useBackButton(useIsFocused() && isSelecting, endSelection);
  useLayoutEffect(() => {
    navigation.setOptions({ isTabBarHidden: isSelecting });
  }, [navigation, isSelecting]);

  if (isSelecting) {
    return <ShiftSelection query={postedQuery} initialIds={initialSelectedIds} onClose={endSelection} />;
  }
  return (
    <Screen header={<MyShiftsHeader segment={segment} />} query={query}>
      <QueryView query={query}>
        {(records) =>
          segment === 'posted' ? (
            <PostedList shifts={records} expansion={expansion} onSelect={startSelection} />
          ) : (
            <RespondedList responses={records} expansion={expansion} />
          )
        }
      </QueryView>
    </Screen>
  );
}
