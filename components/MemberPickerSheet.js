import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { matchesSearchText } from '../functions/domain/text.js';
import { useMembers } from '../hooks/members.js';
import { PersonPickerSheet } from './PersonPickerSheet.js';

function canWorkShifts(member) {
  return member.userRole !== 'staff' && !member.isSuspended;
}

/** Picks one of the organisation's GPs. `getDetail(member)` replaces the role below each name. */
export function MemberPickerSheet({ orgId, onPick, getDetail, onClose }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useMembers(orgId);
  const members = query.data?.filter((member) => canWorkShifts(member) && matchesSearchText([member.name], searchText));

  return (
    <PersonPickerSheet
      title={t('members.pickTitle')}
      searchProps={{ placeholder: t('members.searchPlaceholder'), value: searchText, onChange: setSearchText }}
      query={{ ...query, data: members }}
      getDetail={getDetail ?? ((member) => t(`roles.${member.userRole}`))}
      onPick={onPick}
      onClose={onClose}
    />
  );
}
