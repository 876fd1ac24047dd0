import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonPickerSheet } from '../../../components/PersonPickerSheet.js';
import { useAccountSearch } from '../../../hooks/accountReviews.js';
import { joinDetails } from '../../../lib/format/text.js';

/** Searches every verified account, which only a verifier may do. */
export function CoordinatorPickerSheet({ onPick, onClose }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useAccountSearch({ searchText, status: 'verified' });

  return (
    <PersonPickerSheet
      title={t('newOrganisation.pickCoordinator')}
      searchProps={{ placeholder: t('newOrganisation.searchPlaceholder'), value: searchText, onChange: setSearchText }}
      query={query}
      getDetail={(account) => joinDetails(t(`roles.${account.role}`), account.placeName)}
      onPick={onPick}
      onClose={onClose}
    />
  );
}
