// Each sheet takes `{ orgId, entries, week?, onDone? }`. See `useEntryScope` for `week`.
import { useTranslation } from 'react-i18next';

import { OfferEntriesSheet } from '../../../components/OfferEntriesSheet.js';
import { ConfirmSheet, StatPanel } from '../../../components/ui/index.js';
import { useEntryResultReport } from '../../../components/useEntryResultReport.js';
import { groupByKey } from '../../../functions/domain/arrays.js';
import { isDraftEntry, isVacantEntry } from '../../../functions/domain/rosterPlanning.js';
import { useDeleteEntries, usePublishEntries } from '../../../hooks/rosterEditor.js';
import { useEntryScope } from './useEntryScope.js';

/** A long list is sent in several calls, each of which notifies its members, so a member's entries are adjacent. */
function listIdsByMember(entries) {
  const assignedEntries = entries.filter((entry) => !isVacantEntry(entry));
  const memberGroups = [...groupByKey(assignedEntries, (entry) => entry.userId).values()];
  return [...memberGroups.flat(), ...entries.filter(isVacantEntry)].map((entry) => entry.id);
}

function BulkConfirmSheet({ orgId, scope, mutation, doneKey, onDone, onClose, children, ...sheetProps }) {
  const reportResult = useEntryResultReport(doneKey);
  const entryIds = listIdsByMember(scope.entries);

  function handleSuccess(result) {
    onClose();
    onDone?.();
    reportResult(result, scope.entries);
  }

  return (
    <ConfirmSheet
      overline={scope.periodText}
      mutation={mutation}
      onConfirm={() => mutation.mutate({ orgId, entryIds }, { onSuccess: handleSuccess })}
      onClose={onClose}
      {...sheetProps}
    >
      {scope.chips}
      {children}
    </ConfirmSheet>
  );
}

export function PublishEntriesSheet({ entries, week, ...sheetProps }) {
  const { t } = useTranslation();
  const scope = useEntryScope(entries, week);
  const userIds = scope.entries.filter((entry) => !isVacantEntry(entry)).map((entry) => entry.userId);
  const stats = [
    { label: t('rosterPublication.assigned'), value: userIds.length },
    { label: t('roster.vacant'), value: scope.entries.length - userIds.length },
    { label: t('rosterPublication.members'), value: new Set(userIds).size },
  ];

  return (
    <BulkConfirmSheet
      title={t('rosterEditor.publish')}
      message={t('rosterPublication.message')}
      confirmLabel={t('rosterPublication.submit', { count: scope.entries.length })}
      doneKey="rosterPublication.done"
      scope={scope}
      mutation={usePublishEntries()}
      {...sheetProps}
    >
      <StatPanel stats={stats} />
    </BulkConfirmSheet>
  );
}

export function DeleteEntriesSheet({ entries, week, ...sheetProps }) {
  const { t } = useTranslation();
  const scope = useEntryScope(entries, week);
  return (
    <BulkConfirmSheet
      title={t('rosterDeletion.title', { count: scope.entries.length })}
      message={t(scope.entries.every(isDraftEntry) ? 'rosterDeletion.draftMessage' : 'rosterDeletion.publishedMessage')}
      confirmLabel={t('common.delete')}
      doneKey="rosterDeletion.done"
      isDestructive
      scope={scope}
      mutation={useDeleteEntries()}
      {...sheetProps}
    />
  );
}

export function OfferVacanciesSheet({ entries, week, ...sheetProps }) {
  const { t } = useTranslation();
  const scope = useEntryScope(entries, week);
  return (
    <OfferEntriesSheet
      overline={scope.periodText}
      title={t('rosterEditor.offerTitle')}
      message={t('rosterEditor.offerMessage')}
      entries={scope.entries}
      {...sheetProps}
    >
      {scope.chips}
    </OfferEntriesSheet>
  );
}
