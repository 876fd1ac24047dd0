import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { OfferedShiftCard, OfferedShiftLine } from '../../../components/OfferedShiftCard.js';
import { SectionTitle, Text, VirtualList } from '../../../components/ui/index.js';
import { getDistanceKm } from '../../../functions/domain/geo.js';
import { useShiftRelation } from '../../../hooks/useShiftRelation.js';
import { formatDateTitle } from '../../../lib/format/dates.js';
import { buildResultItems } from './buildResultItems.js';

export function SearchResults({ shifts, origin, query, empty }) {
  const { t } = useTranslation();
  const getRelation = useShiftRelation();
  const items = useMemo(() => buildResultItems(shifts), [shifts]);

  function renderItem({ itemType, shift, date, shiftCount }) {
    if (itemType === 'heading') {
      return (
        <SectionTitle title={formatDateTitle(date)}>
          <Text variant="detail">{t('common.shiftCount', { count: shiftCount })}</Text>
        </SectionTitle>
      );
    }
    const Result = itemType === 'card' ? OfferedShiftCard : OfferedShiftLine;
    return <Result shift={shift} distanceKm={getDistanceKm(origin, shift)} relation={getRelation(shift)} />;
  }

  return <VirtualList items={items} renderItem={renderItem} query={query} empty={empty} />;
}
