import { useLocalSearchParams } from 'expo-router';

import { ArchivedJournalScreen } from '../../src/components/journal/editor/ArchivedJournalScreen';
import { EntryEditor } from '../../src/components/journal/editor/EntryEditor';
import { QueryFallbackScreen } from '../../src/components/ui/QueryFallbackScreen';
import { useEntryEditorState } from '../../src/hooks/useEntryEditor';
import { useCheckpoint } from '../../src/hooks/useGoals';

export default function EntryEditorScreen() {
  const { checkpointId, entryId = null } = useLocalSearchParams<{
    checkpointId: string;
    entryId?: string;
  }>();
  const target = { checkpointId, entryId };
  const checkpointQuery = useCheckpoint(checkpointId);
  const stateQuery = useEntryEditorState(target);

  if (!checkpointQuery.data) {
    return <QueryFallbackScreen query={checkpointQuery} subject="checkpoint" />;
  }
  if (checkpointQuery.data.goal.status === 'archived') return <ArchivedJournalScreen />;
  if (!stateQuery.data) return <QueryFallbackScreen query={stateQuery} subject="entry" />;

  return <EntryEditor {...checkpointQuery.data} target={target} initialState={stateQuery.data} />;
}
