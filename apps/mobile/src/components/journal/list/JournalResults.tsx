import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { JournalList } from './JournalList';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useEntryDrafts, useJournalPages } from '../../../hooks/useJournal';
import { navigateHome } from '../../../lib/navigation';
import { colors } from '../../../theme';
import { Button } from '../../ui/Button';
import { ErrorState } from '../../ui/ErrorState';
import { MessageState } from '../../ui/MessageState';
import { Skeleton } from '../../ui/Skeleton';
import { RetryCard } from '../RetryCard';

export interface JournalResultsProps {
  /** Trimmed. An empty query shows every entry. */
  searchQuery: string;
}

const NO_MATCH_TITLE = 'No entries match';
const SKELETON_BLOCKS = [
  { height: 32, width: '45%' },
  { height: 150 },
  { height: 150 },
  { height: 150 },
] as const;

// Memoized, so that a keystroke in the search field does not wait for the list to render.
export const JournalResults = memo(function JournalResults({ searchQuery }: JournalResultsProps) {
  const pages = useJournalPages(searchQuery);
  const { data: drafts = [] } = useEntryDrafts();
  const isEmpty = pages.data?.length === 0;
  const hasNoMatch = isEmpty && searchQuery !== '';
  useAnnouncement(hasNoMatch ? NO_MATCH_TITLE : undefined);

  function loadNextPage() {
    if (pages.hasNextPage) void pages.fetchNextPage({ cancelRefetch: false });
  }

  const nextPageError = pages.isFetchNextPageError && (
    <RetryCard title="Couldn't load older entries" onRetry={loadNextPage} />
  );

  if (pages.isPending) return <Skeleton blocks={SKELETON_BLOCKS} />;
  if (!pages.data || pages.isRefetchError) {
    return <ErrorState title="Couldn't load your journal" onRetry={() => void pages.refetch()} />;
  }
  if (hasNoMatch) {
    return (
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <MessageState
          icon="search"
          title={NO_MATCH_TITLE}
          message="Try another word from a note, a checkpoint or a goal."
        />
      </KeyboardAvoidingView>
    );
  }
  if (isEmpty && drafts.length === 0) {
    return (
      <MessageState
        icon="book-open"
        iconColor={colors.accent}
        title="Your story starts here"
        message="Open a goal and tap any star to add a note or photos. Only you can see them."
      >
        <Button label="Back to your sky" onPress={navigateHome} />
      </MessageState>
    );
  }

  return (
    <JournalList
      entries={pages.data}
      searchQuery={searchQuery}
      footer={nextPageError}
      onEndReached={loadNextPage}
    />
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
