import { deleteAllData } from '@starwend/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../providers/services';

export function useDeleteAllData() {
  const services = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () => deleteAllData(services),
    // A failed run may have deleted some of the data, so the caches are reset either way.
    onSettled() {
      queryClient.getMutationCache().clear();
      queryClient.removeQueries({ type: 'inactive' });
      return queryClient.invalidateQueries();
    },
    meta: { errorMessage: "Couldn't erase everything. Please try again." },
  });
}
