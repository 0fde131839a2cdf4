import { deleteAllData } from '@starwend/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { reloadStoredData } from './useStoredData';
import { useServices } from '../providers/services';

export function useDeleteAllData() {
  const services = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () => deleteAllData(services),
    // A failed run may have deleted some of the data, so the caches are reset either way.
    onSettled() {
      queryClient.getMutationCache().clear();
      return reloadStoredData(queryClient);
    },
    meta: { errorMessage: "Couldn't erase everything. Please try again." },
  });
}
