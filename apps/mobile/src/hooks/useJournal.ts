import { cleanUpPhotoFiles, countGoalEntries } from '@starwend/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../providers/services';

export const journalKeys = {
  all: ['journal'] as const,
  counts: (goalId: string) => [...journalKeys.all, 'counts', goalId] as const,
};

/** The entries and photos of a goal, in total and per checkpoint. */
export function useEntryCounts(goalId: string) {
  const services = useServices();
  return useQuery({
    queryKey: journalKeys.counts(goalId),
    queryFn: () => countGoalEntries(services, goalId),
  });
}

/** Deletes the photo files that an interrupted write left behind. */
export function useStartupPhotoCleanup(): void {
  const services = useServices();
  useEffect(() => {
    void cleanUpPhotoFiles(services);
  }, [services]);
}
