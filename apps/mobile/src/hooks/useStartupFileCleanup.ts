import { deleteOrphanedFiles } from '@starwend/core';
import { useEffect } from 'react';

import { useServices } from '../providers/services';

/** Deletes the unreferenced photos and the temporary copies that the previous run left behind. */
export function useStartupFileCleanup(): void {
  const services = useServices();

  useEffect(() => {
    void deleteOrphanedFiles(services);
  }, [services]);
}
