import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { OfferedShiftCard, OfferedShiftLine } from '../../../components/OfferedShiftCard.js';
import { SectionTitle, Text, VirtualList } from '../../../components/ui/index.js';
import { getDistanceKm } from '../../../functions/domain/geo.js';
import { useShiftRelation } from '../../../hooks/useShiftRelation.js';
import { formatDateTitle } from '../../../lib/format/dates.js';
import { buildResultItems } from './buildResultItems.js';

/** The list returns to its first result when `criteria` change. */
export function SearchResults({ shifts, criteria, origin, query, empty }) {
  const { t } = useTranslation();
  const getRelation = useShiftRelation();
  const items = useMemo(() => buildResultItems(shifts), [shifts]);
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [criteria]);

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

  return <VirtualList ref={listRef} items={items} renderItem={renderItem} query={query} empty={empty} />;
}
