import { router, useLocalSearchParams } from 'expo-router';

import { GoalDetail } from '../../../src/components/goal-detail/GoalDetail';
import { QueryFallbackScreen } from '../../../src/components/ui/QueryFallbackScreen';
import { useGoal } from '../../../src/hooks/useGoals';

// The param is the only record of the open sheet, so a tap, a reminder and a link all act alike.
function selectCheckpoint(checkpointId: string | undefined) {
  router.setParams({ checkpointId });
}

export default function GoalDetailScreen() {
  const params = useLocalSearchParams<{ goalId: string; checkpointId?: string }>();
  const query = useGoal(params.goalId);
  if (!query.data) return <QueryFallbackScreen query={query} subject="goal" />;

  return (
    <GoalDetail
      key={params.goalId}
      goal={query.data}
      selectedCheckpointId={params.checkpointId}
      onSelectCheckpoint={selectCheckpoint}
    />
  );
}
