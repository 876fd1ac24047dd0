import { useQuery } from '@tanstack/react-query';

import { useServices } from '../providers/ServicesProvider.js';

/** `useQuery` for a `lib/api` function: `fetchData(firebase)`. */
export function useFetchQuery({ fetchData, ...queryOptions }) {
  const { firebase } = useServices();
  return useQuery({ queryFn: () => fetchData(firebase), ...queryOptions });
}
