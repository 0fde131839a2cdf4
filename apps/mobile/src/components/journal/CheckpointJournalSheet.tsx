import type { ReactNode } from 'react';

import { DraftCards } from './DraftCards';
import { RetryCard } from './RetryCard';
import { EmptyJournalCard } from './sheet/EmptyJournalCard';
import { EntryListSheet } from './sheet/EntryListSheet';
import { JournalSectionHeader } from './sheet/JournalSectionHeader';
import { useCheckpointEntries } from '../../hooks/useJournal';
import { navigateToEntryEditor } from '../../lib/navigation';
import { Sheet } from '../ui/Sheet';

export interface CheckpointJournalSheetProps {
  label: string;
  checkpointId: string;
  isReadOnly: boolean;
  /** Scrolls above the journal. It remounts when the journal gains or loses its only entry. */
  header: ReactNode;
  /** Stays in view below the journal. */
  footer?: ReactNode;
  onClose: () => void;
}

export function CheckpointJournalSheet({
  checkpointId,
  isReadOnly,
  header,
  ...sheetProps
}: CheckpointJournalSheetProps) {
  const { data: entries = [], isError, isFetched, refetch } = useCheckpointEntries(checkpointId);
  const addEntry = isReadOnly ? undefined : () => navigateToEntryEditor(checkpointId);

  // The entries decide the sheet's height, so it opens after their read instead of jumping.
  if (!isFetched) return null;

  if (entries.length > 0) {
    return (
      <EntryListSheet
        {...sheetProps}
        entries={entries}
        isReadOnly={isReadOnly}
        header={
          <>
            {header}
            <JournalSectionHeader entryCount={entries.length} onAddEntry={addEntry} />
            <DraftCards checkpointId={checkpointId} />
          </>
        }
      />
    );
  }

  return (
    <Sheet {...sheetProps}>
      {header}
      <JournalSectionHeader entryCount={0} />
      <DraftCards checkpointId={checkpointId} />
      {isError ? (
        <RetryCard title="Couldn't load the journal" onRetry={() => void refetch()} />
      ) : (
        <EmptyJournalCard onAddEntry={addEntry} />
      )}
    </Sheet>
  );
}
