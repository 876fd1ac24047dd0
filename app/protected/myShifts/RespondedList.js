import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ResponseStatusBadge } from '../../../components/ShiftBadges.js';
import { ShiftCard } from '../../../components/ShiftCard.js';
import { Badge, Button, EmptyView, SectionTitle, VirtualList } from '../../../components/ui/index.js';
import { comparePeriods, hasEnded } from '../../../functions/domain/periods.js';
import { useNow } from '../../../hooks/useNow.js';
import { formatDateTitle } from '../../../lib/format/dates.js';
import { joinDetails } from '../../../lib/format/text.js';
import { buildSectionItems } from './buildSectionItems.js';

const TONES_BY_SECTION = { matched: 'success', sent: 'info', closed: 'neutral' };

function getSection(response, now) {
  return response.status in TONES_BY_SECTION && !hasEnded(response.shift, now) ? response.status : 'closed';
}

export function RespondedList({ query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const responses = [...query.data].sort((left, right) => comparePeriods(left.shift, right.shift));

  function renderItem({ itemType, section, count, record: response }) {
    if (itemType === 'heading') {
      return (
        <SectionTitle title={t(`myShifts.responseSections.${section}`)}>
          <Badge label={count} tone={TONES_BY_SECTION[section]} />
        </SectionTitle>
      );
    }
    const { shift, shiftId, status } = response;
    return (
      <ShiftCard
        shift={shift}
        title={formatDateTitle(shift.date)}
        detail={joinDetails(shift.practiceName, shift.placeName)}
        badges={<ResponseStatusBadge status={status} />}
        onPress={() => navigation.navigate('ShiftDetail', { shiftId })}
      />
    );
  }

  const empty = (
    <EmptyView icon="send" title={t('myShifts.noRespondedTitle')} message={t('myShifts.noRespondedMessage')}>
      <Button label={t('common.browseOffer')} onPress={() => navigation.navigate('Search')} />
    </EmptyView>
  );
  return (
    <VirtualList
      items={buildSectionItems(responses, Object.keys(TONES_BY_SECTION), (response) => getSection(response, now))}
      renderItem={renderItem}
      query={query}
      empty={empty}
    />
  );
}
