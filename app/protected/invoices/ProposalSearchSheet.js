import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonPickerSheet } from '../../../components/PersonPickerSheet.js';
import { getTotalHours } from '../../../functions/domain/invoiceTotals.js';
import { matchesSearchText } from '../../../functions/domain/text.js';
import { formatInvoiceHours } from '../../../lib/format/invoices.js';

/** Finds one of `proposals` by its member's name, and passes it to `onPick`. */
export function ProposalSearchSheet({ proposals, onPick, onClose }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const people = proposals
    .filter((proposal) => matchesSearchText([proposal.userName], searchText))
    .map((proposal) => ({ id: proposal.id, name: proposal.userName, proposal }));

  return (
    <PersonPickerSheet
      title={t('invoicing.findMember')}
      searchProps={{ placeholder: t('members.searchPlaceholder'), value: searchText, onChange: setSearchText }}
      query={{ data: people }}
      getDetail={({ proposal }) => formatInvoiceHours(getTotalHours(proposal.lines))}
      onPick={({ proposal }) => onPick(proposal)}
      onClose={onClose}
    />
  );
}
