import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyView,
  QueryView,
  ScreenSection,
  SectionTitle,
  SegmentedControl,
  VirtualList,
} from '../../../../components/ui/index.js';
import { groupByKey } from '../../../../functions/domain/arrays.js';
import { isCoordinatorMembership } from '../../../../functions/domain/organisations.js';
import { hasEnded } from '../../../../functions/domain/periods.js';
import { useOrganisationOffer } from '../../../../hooks/roster.js';
import { useNow } from '../../../../hooks/useNow.js';
import { useShiftRelation } from '../../../../hooks/useShiftRelation.js';
import { formatDateTitle } from '../../../../lib/format/dates.js';
import { OfferCard } from './OfferCard.js';

const FILTERS = ['all', 'responses'];

function buildOfferItems(shifts, now) {
  const activeShifts = shifts.filter((shift) => !hasEnded(shift, now));
  return [...groupByKey(activeShifts, (shift) => shift.date)].flatMap(([date, dayShifts]) => [
    { id: date, itemType: 'heading', date },
    ...dayShifts.map((shift) => ({ id: shift.id, itemType: 'shift', shift })),
  ]);
}

function OfferEmptyView({ hasResponses, onShowAll }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (hasResponses) {
    return (
      <EmptyView icon="users" title={t('common.noResponses')} message={t('organisationOffer.noResponsesMessage')}>
        <Button variant="secondary" label={t('organisationOffer.showAll')} onPress={onShowAll} />
      </EmptyView>
    );
  }
  return (
    <EmptyView icon="repeat" title={t('organisationOffer.emptyTitle')} message={t('organisationOffer.emptyMessage')}>
      <Button label={t('board.viewRoster')} onPress={() => navigation.setParams({ section: 'roster' })} />
    </EmptyView>
  );
}

/** For a coordinator, the route parameter `filter` is one of `FILTERS`. */
export function OfferSection({ organisation, membership }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCoordinator = isCoordinatorMembership(membership);
  const hasResponses = useRoute().params?.filter === 'responses' && isCoordinator;
  const query = useOrganisationOffer(organisation.id, { hasResponses });
  const getRelation = useShiftRelation();
  const items = buildOfferItems(query.data ?? [], useNow());
  const filterOptions = FILTERS.map((value) => ({ value, label: t(`organisationOffer.filters.${value}`) }));
  const setFilter = (filter) => navigation.setParams({ filter });

  // A page of shifts that have all ended leaves nothing to scroll.
  useEffect(() => {
    if (items.length === 0 && !query.error) {
      query.loadMore();
    }
  });

  function renderItem({ itemType, date, shift }) {
    if (itemType === 'heading') {
      return <SectionTitle title={formatDateTitle(date)} />;
    }
    return <OfferCard shift={shift} relation={getRelation(shift)} isCoordinator={isCoordinator} />;
  }

  const empty = <OfferEmptyView hasResponses={hasResponses} onShowAll={() => setFilter('all')} />;
  return (
    <>
      {isCoordinator && (
        <ScreenSection>
          <SegmentedControl options={filterOptions} value={hasResponses ? 'responses' : 'all'} onChange={setFilter} />
        </ScreenSection>
      )}
      <QueryView query={query}>
        {() => <VirtualList items={items} renderItem={renderItem} query={query} empty={empty} />}
      </QueryView>
    </>
  );
}
