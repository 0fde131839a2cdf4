import {
  countGoalEntries,
  deleteEntry,
  listCheckpointEntries,
  listEntryDrafts,
  listJournalPage,
  setEntryCollapsed,
  type EntryWithPhotos,
  type JournalCursor,
  type JournalPage,
  type Services,
} from '@starwend/core';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';

import { useServices } from '../providers/services';

export const journalKeys = {
  all: ['journal'] as const,
  drafts: ['journal', 'drafts'] as const,
  counts: (goalId: string) => ['journal', 'counts', goalId] as const,
  entries: (checkpointId: string) => ['journal', 'entries', checkpointId] as const,
  pages: (searchQuery: string) => ['journal', 'pages', searchQuery] as const,
};

/** Outside `journalKeys`, so that invalidating the journal reloads no editor that is in use. */
export const ENTRY_EDITOR_KEY = 'entry-editor';

/** The entries and photos of a goal, in total and per checkpoint. */
export function useEntryCounts(goalId: string) {
  const services = useServices();
  return useQuery({
    queryKey: journalKeys.counts(goalId),
    queryFn: () => countGoalEntries(services, goalId),
  });
}

export function useCheckpointEntries(checkpointId: string) {
  const services = useServices();
  return useQuery({
    queryKey: journalKeys.entries(checkpointId),
    queryFn: () => listCheckpointEntries(services, checkpointId),
  });
}

export function useEntryDrafts() {
  const services = useServices();
  return useQuery({ queryKey: journalKeys.drafts, queryFn: () => listEntryDrafts(services) });
}

function flattenPages({ pages }: InfiniteData<JournalPage>) {
  return pages.flatMap(({ entries }) => entries);
}

/** `data` is every loaded entry. It keeps the previous results while a new search runs. */
export function useJournalPages(searchQuery: string) {
  const services = useServices();
  return useInfiniteQuery({
    queryKey: journalKeys.pages(searchQuery),
    queryFn: ({ pageParam }) => listJournalPage(services, searchQuery, pageParam),
    initialPageParam: null as JournalCursor | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: flattenPages,
    placeholderData: keepPreviousData,
    // Each keystroke has its own key, so unused results are dropped at once.
    gcTime: 0,
  });
}

/** Runs a use case that changes entries or drafts, and then reloads the journal's queries. */
export function useJournalMutation<Input>(
  writeJournal: (services: Services, input: Input) => Promise<unknown>,
  errorMessage: string,
) {
  const services = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (input: Input) => writeJournal(services, input),
    onSuccess() {
      void queryClient.invalidateQueries({ queryKey: journalKeys.all });
      // A tapped reminder can cover an editor, whose entry or draft this write may have changed.
      void queryClient.resetQueries({ queryKey: [ENTRY_EDITOR_KEY], type: 'inactive' });
    },
    meta: { errorMessage },
  });
}

export function useDeleteEntry() {
  return useJournalMutation(deleteEntry, "Couldn't delete the entry. Please try again.");
}

/** The cache changes before the write, so that the card responds to the tap at once. */
export function useToggleEntryCollapsed() {
  const services = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: ({ id, collapsed }: EntryWithPhotos) => setEntryCollapsed(services, id, !collapsed),
    onMutate({ id, checkpointId, collapsed }) {
      queryClient.setQueryData<EntryWithPhotos[]>(journalKeys.entries(checkpointId), (entries) =>
        entries?.map((entry) => (entry.id === id ? { ...entry, collapsed: !collapsed } : entry)),
      );
    },
    onError: (_error, { checkpointId }) =>
      queryClient.invalidateQueries({ queryKey: journalKeys.entries(checkpointId) }),
  });
}
