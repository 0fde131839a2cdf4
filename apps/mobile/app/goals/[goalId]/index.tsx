import { useLocalSearchParams, useNavigation } from 'expo-router';
import type { NavigationProp, ParamListBase } from 'expo-router/react-navigation';
import { useCallback } from 'react';

import { GoalDetail } from '../../../src/components/goal-detail/GoalDetail';
import { QueryFallbackScreen } from '../../../src/components/ui/QueryFallbackScreen';
import { useGoal } from '../../../src/hooks/useGoals';

export default function GoalDetailScreen() {
  // The param is the only record of the open sheet, so a tap, a reminder and a link all act alike.
  const params = useLocalSearchParams<{ goalId: string; checkpointId?: string }>();
  const query = useGoal(params.goalId);
  // `router.setParams` would change the topmost screen, which may already be another one.
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const selectCheckpoint = useCallback(
    (checkpointId: string | undefined) => navigation.setParams({ checkpointId }),
    [navigation],
  );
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
