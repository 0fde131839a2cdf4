import { useLocalSearchParams } from 'expo-router';

import { RenameCheckpointForm } from '../../../src/components/checkpoints/RenameCheckpointForm';
import { QueryFallbackScreen } from '../../../src/components/ui/QueryFallbackScreen';
import { useCheckpoint } from '../../../src/hooks/useGoals';

export default function RenameCheckpointScreen() {
  const { checkpointId } = useLocalSearchParams<{ checkpointId: string }>();
  const query = useCheckpoint(checkpointId);
  if (!query.data) return <QueryFallbackScreen query={query} subject="checkpoint" />;

  return <RenameCheckpointForm checkpoint={query.data.checkpoint} />;
}
