import { listEntryReferences } from '@starwend/core';
import { useQuery } from '@tanstack/react-query';

import { journalKeys } from './useJournal';
import { useServices } from '../providers/services';

/** The ID and the checkpoint of each of a goal's journal entries, saved or not. */
export function useEntryReferences(goalId: string) {
  const services = useServices();
  return useQuery({
    queryKey: [...journalKeys.all, 'references', goalId],
    queryFn: () => listEntryReferences(services, goalId),
    // Writing or discarding an unsaved entry does not invalidate this query.
    staleTime: 0,
  });
}
