import { useState } from 'react';

import {
  creditInvoice,
  fetchInvoice,
  fetchInvoicePage,
  fetchInvoicePdf,
  fetchInvoiceProposals,
  fetchOutstandingInvoicePage,
  fetchOwnInvoices,
  issueInvoices,
  markInvoicesPaid,
} from '../lib/api/invoices.js';
import { updateAccount } from '../lib/api/users.js';
import { useUserId } from '../providers/SessionProvider.js';
import { queryKeys } from './queryKeys.js';
import { useFetchQuery } from './useFetchQuery.js';
import { useListedRecord } from './useListedRecord.js';
import { useToday } from './useNow.js';
import { usePagedQuery } from './usePagedQuery.js';
import { useShareFile } from './useShareFile.js';
import { useWriteMutation } from './useWriteMutation.js';

const INVOICE_LIST_KEYS = [queryKeys.ownInvoices(), queryKeys.invoicing()];
const INVOICE_KEYS = [...INVOICE_LIST_KEYS, queryKeys.invoice()];
// Issuing locks roster entries and crediting frees them.
const INVOICE_AND_ROSTER_KEYS = [...INVOICE_KEYS, queryKeys.rosterEditor()];

/** Pages the user's invoices by year, from the current one. `showNextYear` is null in the current year. */
export function useOwnInvoicesByYear() {
  const userId = useUserId();
  const currentYear = Number(useToday().slice(0, 4));
  const [year, setYear] = useState(currentYear);
  const query = useFetchQuery({
    queryKey: queryKeys.ownInvoices(year),
    fetchData: (firebase) => fetchOwnInvoices(firebase, { userId, year }),
  });
  return {
    year,
    query,
    showPreviousYear: () => setYear(year - 1),
    showNextYear: year < currentYear ? () => setYear(year + 1) : null,
  };
}

export function useInvoice(invoiceId) {
  const query = useFetchQuery({
    queryKey: queryKeys.invoice(invoiceId),
    fetchData: (firebase) => fetchInvoice(firebase, invoiceId),
    // A notification opens an invoice because it has just changed.
    staleTime: 0,
  });
  return useListedRecord(query, INVOICE_LIST_KEYS, invoiceId);
}

export function useShareInvoicePdf() {
  return useShareFile(fetchInvoicePdf);
}

/** `mutate({ billing })`. A coordinator's own proposal depends on it too. */
export function useUpdateBilling() {
  const userId = useUserId();
  return useWriteMutation({
    write: (firebase, { billing }) => updateAccount(firebase, userId, { billing }),
    invalidates: [queryKeys.invoicing()],
  });
}

export function useInvoiceProposals(orgId, month) {
  return useFetchQuery({
    queryKey: queryKeys.invoicing(orgId, 'proposals', month),
    fetchData: (firebase) => fetchInvoiceProposals(firebase, { orgId, month }),
    // Proposals follow the roster, the rates and members' details, so an earlier copy must never be issued.
    gcTime: 0,
  });
}

export function useOutstandingInvoices(orgId) {
  return usePagedQuery({
    queryKey: queryKeys.invoicing(orgId, 'outstanding'),
    fetchPage: (firebase, cursor) => fetchOutstandingInvoicePage(firebase, { orgId, cursor }),
  });
}

export function useOrganisationInvoices(orgId, userId) {
  return usePagedQuery({
    queryKey: queryKeys.invoicing(orgId, 'all', userId),
    fetchPage: (firebase, cursor) => fetchInvoicePage(firebase, { orgId, userId, cursor }),
  });
}

export function useIssueInvoices() {
  return useWriteMutation({ write: issueInvoices, invalidates: INVOICE_AND_ROSTER_KEYS });
}

export function useMarkInvoicesPaid() {
  return useWriteMutation({ write: markInvoicesPaid, invalidates: INVOICE_KEYS });
}

export function useCreditInvoice() {
  return useWriteMutation({ write: creditInvoice, invalidates: INVOICE_AND_ROSTER_KEYS });
}
