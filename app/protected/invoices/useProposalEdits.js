import { useCallback, useState } from 'react';

import { createProposalEdit } from '../../../functions/domain/invoiceProposals.js';

/** Holds the coordinator's edits by proposal id, until those proposals are issued. */
export function useProposalEdits() {
  const [editsById, setEditsById] = useState({});

  const saveEdit = useCallback((proposal, lines) => {
    setEditsById((current) => ({ ...current, [proposal.id]: createProposalEdit(proposal, lines) }));
  }, []);

  const clearEdits = useCallback((proposals) => {
    const clearedIds = proposals.map((proposal) => proposal.id);
    setEditsById((current) => Object.fromEntries(Object.entries(current).filter(([id]) => !clearedIds.includes(id))));
  }, []);

  return { editsById, hasEdits: Object.keys(editsById).length > 0, saveEdit, clearEdits };
}
