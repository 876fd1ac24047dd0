import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { findSavedFilter, getSavedCriteria } from '../../../functions/domain/savedFilters.js';
import { useSavedFilters } from '../../../hooks/savedFilters.js';
import { DEFAULT_CRITERIA } from './criteria.js';

/**
 * Returns Search's `criteria`, `setCriteria`, and the `savedFilter` that equals them, if any. The route parameter
 * `filterId` selects a saved filter until the user changes a criterion.
 */
export function useSearchCriteria() {
  const navigation = useNavigation();
  const filterId = useRoute().params?.filterId;
  const { data: savedFilters } = useSavedFilters();
  const [editedCriteria, setEditedCriteria] = useState(DEFAULT_CRITERIA);
  const criteria = useMemo(() => {
    const selectedFilter = savedFilters?.find((savedFilter) => savedFilter.id === filterId);
    return selectedFilter ? getSavedCriteria(selectedFilter) : editedCriteria;
  }, [savedFilters, filterId, editedCriteria]);

  function setCriteria(nextCriteria) {
    setEditedCriteria(nextCriteria);
    if (filterId) {
      navigation.setParams({ filterId: undefined });
    }
  }

  return { criteria, setCriteria, savedFilter: findSavedFilter(savedFilters ?? [], criteria) };
}
