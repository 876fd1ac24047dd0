import { useEffect } from 'react';

import { matchesSearchText } from '../functions/domain/text.js';
import {
  createOrganisation,
  fetchOrganisation,
  fetchOrganisationBilling,
  fetchOrganisationsPage,
  updateOrganisation,
} from '../lib/api/organisations.js';
import { queryKeys } from './queryKeys.js';
import { useFetchQuery } from './useFetchQuery.js';
import { useListedRecord } from './useListedRecord.js';
import { usePagedQuery } from './usePagedQuery.js';
import { useWriteMutation } from './useWriteMutation.js';

const RESULTS_PER_SCREEN = 15;
const ORGANISATION_LIST_KEYS = [queryKeys.organisations()];

export function useOrganisation(orgId) {
  const query = useFetchQuery({
    queryKey: queryKeys.organisation(orgId),
    fetchData: (firebase) => fetchOrganisation(firebase, orgId),
  });
  return useListedRecord(query, ORGANISATION_LIST_KEYS, orgId);
}

/** `data` is `{ organisation, billing }`. It is never cached: saving a stale form would undo a colleague's changes. */
export function useOrganisationSettings(orgId) {
  return useFetchQuery({
    queryKey: queryKeys.organisationBilling(orgId),
    fetchData: async (firebase) => {
      const [organisation, billing] = await Promise.all([
        fetchOrganisation(firebase, orgId),
        fetchOrganisationBilling(firebase, orgId),
      ]);
      return { organisation, billing };
    },
    gcTime: 0,
  });
}

/** Matches name and place on the device. Paging continues until a screenful is found or the list ends. */
export function useOrganisationSearch(searchText) {
  const query = usePagedQuery({ queryKey: queryKeys.organisations(), fetchPage: fetchOrganisationsPage });
  const organisations = query.data?.filter(({ name, place }) => matchesSearchText([name, place], searchText));

  useEffect(() => {
    if (organisations?.length < RESULTS_PER_SCREEN && !query.error) {
      query.loadMore();
    }
  });

  return { ...query, data: organisations };
}

export function useCreateOrganisation() {
  return useWriteMutation({ write: createOrganisation, invalidates: [queryKeys.organisations()] });
}

export function useUpdateOrganisation() {
  return useWriteMutation({
    write: updateOrganisation,
    invalidates: [
      queryKeys.organisation(),
      queryKeys.organisationBilling(),
      queryKeys.organisations(),
      queryKeys.invoicing(),
    ],
  });
}
