import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowList } from '../../../components/RowList.js';
import { ActionBar, Button, RoundButton } from '../../../components/ui/index.js';
import { toggleItem } from '../../../functions/domain/arrays.js';
import { applyProposalEdit, isIssuable } from '../../../functions/domain/invoiceProposals.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { IssueSheet } from './IssueSheet.js';
import { ProposalRow } from './ProposalRow.js';
import { ProposalSearchSheet } from './ProposalSearchSheet.js';
import { ProposalSheet } from './ProposalSheet.js';
import { ProposalSummary } from './ProposalSummary.js';
import { SelectAllTitle } from './SelectAllTitle.js';

const MIN_SEARCHABLE_COUNT = 10;

/** Proposals that cannot be issued come first. An edit does not move its row. */
function listEditedProposals(rosterProposals, editsById) {
  return [...rosterProposals]
    .sort((left, right) => Number(isIssuable(left)) - Number(isIssuable(right)))
    .map((proposal) => (editsById[proposal.id] ? applyProposalEdit(proposal, editsById[proposal.id]) : proposal));
}

/** Every issuable proposal starts selected. `edits` is the result of `useProposalEdits`. */
export function ProposalList({ orgId, rosterProposals, query, edits: { editsById, saveEdit, clearEdits } }) {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const [excludedIds, setExcludedIds] = useState([]);
  const proposals = useMemo(() => listEditedProposals(rosterProposals, editsById), [rosterProposals, editsById]);
  const issuableProposals = proposals.filter(isIssuable);
  const selectedProposals = issuableProposals.filter((proposal) => !excludedIds.includes(proposal.id));
  const count = selectedProposals.length;

  const toggleProposal = useCallback((id) => setExcludedIds((current) => toggleItem(current, id)), []);
  const openIssueSheet = useCallback(
    (issuedProposals) => openSheet(IssueSheet, { orgId, proposals: issuedProposals, onIssued: clearEdits }),
    [openSheet, orgId, clearEdits],
  );
  const openProposal = useCallback(
    (proposal) => {
      const rosterProposal = rosterProposals.find(({ id }) => id === proposal.id);
      openSheet(ProposalSheet, {
        proposal,
        onEdit: (lines) => saveEdit(rosterProposal, lines),
        onReset: () => clearEdits([proposal]),
        onIssue: (editedProposal) => openIssueSheet([editedProposal]),
      });
    },
    [openSheet, rosterProposals, saveEdit, clearEdits, openIssueSheet],
  );

  const header = (
    <>
      <ProposalSummary orgId={orgId} proposals={proposals} selectedProposals={selectedProposals} />
      {issuableProposals.length > 0 && (
        <SelectAllTitle
          title={t('invoicing.members')}
          isAllSelected={count === issuableProposals.length}
          onSelectAll={() => setExcludedIds([])}
          onSelectNone={() => setExcludedIds(proposals.map((proposal) => proposal.id))}
        />
      )}
    </>
  );

  return (
    <>
      <RowList
        items={proposals}
        query={query}
        header={header}
        renderRow={(proposal) => (
          <ProposalRow
            proposal={proposal}
            isChecked={!excludedIds.includes(proposal.id)}
            onToggle={toggleProposal}
            onOpen={openProposal}
          />
        )}
      />
      <ActionBar>
        {proposals.length >= MIN_SEARCHABLE_COUNT && (
          <RoundButton
            icon="search"
            label={t('invoicing.findMember')}
            onPress={() => openSheet(ProposalSearchSheet, { proposals, onPick: openProposal })}
          />
        )}
        <Button
          label={count > 0 ? t('invoiceRun.issue', { count }) : t('invoiceRun.issueNone')}
          isDisabled={count === 0}
          onPress={() => openIssueSheet(selectedProposals)}
          requiresNetwork
          fills
        />
      </ActionBar>
    </>
  );
}
