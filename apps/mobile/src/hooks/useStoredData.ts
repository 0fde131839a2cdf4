import { countStoredData } from '@starwend/core';
import { useQuery, type QueryClient } from '@tanstack/react-query';

import { useServices } from '../providers/services';

/** The number of goals, checkpoints, entries and photos on the phone. */
export function useDataCounts() {
  const services = useServices();

  return useQuery({
    queryKey: ['dataCounts'],
    queryFn: () => countStoredData(services),
    // Any write can change a count, so each mount reads them again.
    staleTime: 0,
  });
}

/** For a write that replaces all data. No screen may open on a cached result from before it. */
export function reloadStoredData(queryClient: QueryClient): Promise<void> {
  queryClient.removeQueries({ type: 'inactive' });
  return queryClient.invalidateQueries();
}
