import { useIsFocused } from '@react-navigation/native';
import { selectionAsync } from 'expo-haptics';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/ui/index.js';
import { removeDuplicates, toggleItem } from '../../../functions/domain/arrays.js';
import { useAssignmentQueue } from '../../../hooks/useAssignmentQueue.js';
import { useBackButton } from '../../../hooks/useBackButton.js';
import { formatDate } from '../../../lib/format/dates.js';
import { formatError } from '../../../lib/format/errors.js';
import { getFirstName, joinDetails } from '../../../lib/format/text.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { EditEntrySheet } from './EditEntrySheet.js';

const BROWSING = { member: null, selectedIds: null };

/**
 * Holds what a tap on an entry does: assign it to `member`, toggle it in `selectedIds`, or, while both are
 * null, open it.
 */
export function useEditorMode() {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const [{ member, selectedIds }, setMode] = useState(BROWSING);
  const isSelecting = selectedIds !== null;

  function reportFailure(error, entry) {
    const title = t('rosterAssignment.failed', { description: joinDetails(formatDate(entry.date), entry.post) });
    showToast({ title, message: formatError(error), icon: 'alert-circle', tone: 'danger' });
  }
  const { enqueueEntry, applyQueue, isSaving } = useAssignmentQueue({ onError: reportFailure });

  const pressEntry = useCallback(
    (entry, control) => {
      if (isSelecting) {
        setMode((mode) => ({ ...mode, selectedIds: toggleItem(mode.selectedIds, entry.id) }));
      } else if (entry.invoiceId) {
        showToast({ title: t('rosterEntry.notices.invoiced'), icon: 'lock' });
      } else if (control === 'link' || control === 'checkedLink') {
        openSheet(EditEntrySheet, { entry });
      } else if (control === 'busy') {
        showToast({ title: t('rosterAssignment.busy', { name: getFirstName(member.name) }), tone: 'warning' });
      } else {
        const holder = control === 'checked' ? { id: null, name: null } : member;
        enqueueEntry({ ...entry, userId: holder.id, userName: holder.name, shiftId: null, isOffered: false });
        selectionAsync();
      }
    },
    [isSelecting, member, enqueueEntry, openSheet, t],
  );

  const selectEntry = useCallback((entry) => {
    setMode((mode) => ({ ...BROWSING, selectedIds: removeDuplicates([...(mode.selectedIds ?? []), entry.id]) }));
  }, []);

  const leaveMode = () => setMode(BROWSING);
  useBackButton(useIsFocused() && (isSelecting || member !== null), leaveMode);

  return {
    member,
    selectedIds,
    setMember: (nextMember) => setMode({ ...BROWSING, member: nextMember }),
    setSelectedIds: (ids) => setMode({ ...BROWSING, selectedIds: ids }),
    leaveMode,
    pressEntry,
    selectEntry,
    applyQueue,
    isSaving,
  };
}
