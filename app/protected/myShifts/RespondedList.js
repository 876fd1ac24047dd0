import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge, Button, EmptyView, SectionTitle } from '../../../components/ui/index.js';
import { hasEnded } from '../../../functions/domain/periods.js';
import { getCoverage } from '../../../functions/domain/responses.js';
import { useMatchedShifts, useRespondedHistory } from '../../../hooks/ownResponses.js';
import { useNow } from '../../../hooks/useNow.js';
import { buildSectionItems, mergeWithHistory } from './buildSectionItems.js';
import { HistoryList } from './HistoryList.js';
import { RespondedSeriesCard, RespondedShiftCard } from './RespondedCards.js';

const SECTIONS = ['matched', 'sent', 'closed', 'past'];
const TONES_BY_ACTIVE_STATUS = { matched: 'success', sent: 'info' };

/**
 * Returns the shift of `response` with `responseStatus`, and `partialPeriod` if the response covers only part of
 * it. A matched one also has the address for its calendar event.
 */
function getRespondedShift(response, matchedShifts) {
  const { shift, shiftId, posterId, seriesId, status } = response;
  const matchedShift = matchedShifts.find(({ id }) => id === shiftId);
  const { coveredPeriod, hasFullCoverage } = getCoverage(response, shift);
  const partialPeriod = hasFullCoverage ? null : coveredPeriod;
  return { ...matchedShift, ...shift, id: shiftId, posterId, seriesId, responseStatus: status, partialPeriod };
}

export function RespondedList({ responses, expansion }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const historyQuery = useRespondedHistory();
  const matchedShifts = useMatchedShifts();
  const shifts = mergeWithHistory(responses, historyQuery.data).map((response) =>
    getRespondedShift(response, matchedShifts),
  );

  function getSection(shift) {
    if (hasEnded(shift, now)) {
      return 'past';
    }
    return shift.responseStatus in TONES_BY_ACTIVE_STATUS ? shift.responseStatus : 'closed';
  }

  function renderItem(item) {
    if (item.itemType === 'heading') {
      const tone = TONES_BY_ACTIVE_STATUS[item.section];
      return (
        <SectionTitle title={t(`myShifts.responseSections.${item.section}`)}>
          {tone && <Badge label={item.count} tone={tone} />}
        </SectionTitle>
      );
    }
    return item.itemType === 'series' ? (
      <RespondedSeriesCard {...expansion.getExpansion(item)} shifts={item.shifts} section={item.section} />
    ) : (
      <RespondedShiftCard shift={item.shift} section={item.section} />
    );
  }

  const empty = (
    <EmptyView icon="send" title={t('myShifts.noRespondedTitle')} message={t('myShifts.noRespondedMessage')}>
      <Button label={t('common.browseOffer')} onPress={() => navigation.navigate('Search')} />
    </EmptyView>
  );
  return (
    <HistoryList
      items={buildSectionItems(shifts, { sections: SECTIONS, getSection })}
      renderItem={renderItem}
      isLatestItem={expansion.isLatestItem}
      historyQuery={historyQuery}
      empty={empty}
    />
  );
}
