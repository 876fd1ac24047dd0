import { useTranslation } from 'react-i18next';

import { MemberPickerSheet } from '../../../components/MemberPickerSheet.js';
import { useEntriesAroundWeek } from '../../../hooks/rosterEditor.js';
import { formatMemberHours } from './formatMemberHours.js';

/** The member picker, with each member's hours in the months of `week`. */
export function AssigneeSheet({ orgId, week, onPick, onClose }) {
  const { t } = useTranslation();
  const { data: entries } = useEntriesAroundWeek(orgId, week);
  const getDetail = entries && ((member) => formatMemberHours(t, { member, entries, week }));
  return <MemberPickerSheet orgId={orgId} getDetail={getDetail} onPick={onPick} onClose={onClose} />;
}
