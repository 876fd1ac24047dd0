import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { isValidDate } from '../../../functions/domain/dates.js';
import { findSavedFilter, getSavedCriteria } from '../../../functions/domain/savedFilters.js';
import { useSavedFilters } from '../../../hooks/savedFilters.js';
import { DEFAULT_CRITERIA } from './criteria.js';

/**
 * Returns Search's `criteria`, `setCriteria`, and the `savedFilter` that equals them, if any. Until the user
 * changes a criterion, the route param `filterId` selects a saved filter, or `date` limits the search to one day.
 */
export function useSearchCriteria() {
  const navigation = useNavigation();
  const { filterId, date } = useRoute().params ?? {};
  const { data: savedFilters } = useSavedFilters();
  const [editedCriteria, setEditedCriteria] = useState(DEFAULT_CRITERIA);
  const criteria = useMemo(() => {
    const selectedFilter = savedFilters?.find((savedFilter) => savedFilter.id === filterId);
    if (selectedFilter) {
      return getSavedCriteria(selectedFilter);
    }
    return date && isValidDate(date) ? { ...editedCriteria, dateFrom: date, dateTo: date } : editedCriteria;
  }, [savedFilters, filterId, date, editedCriteria]);

  function setCriteria(nextCriteria) {
    setEditedCriteria(nextCriteria);
    if (filterId || date) {
      navigation.setParams({ filterId: undefined, date: undefined });
    }
  }

  return { criteria, setCriteria, savedFilter: findSavedFilter(savedFilters ?? [], criteria) };
}
