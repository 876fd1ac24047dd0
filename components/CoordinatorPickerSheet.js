import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountSearch } from '../hooks/accountReviews.js';
import { formatRoleAndPlace } from '../lib/format/people.js';
import { PersonPickerSheet } from './PersonPickerSheet.js';

/** Searches every verified account, which only a verifier may do. */
export function CoordinatorPickerSheet({ onPick, onClose }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useAccountSearch({ searchText, status: 'verified' });

  return (
    <PersonPickerSheet
      title={t('newOrganisation.pickCoordinator')}
      searchProps={{ placeholder: t('verifier.searchPlaceholder'), value: searchText, onChange: setSearchText }}
      query={query}
      getDetail={formatRoleAndPlace}
      onPick={onPick}
      onClose={onClose}
    />
  );
}
