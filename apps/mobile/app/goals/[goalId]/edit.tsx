import { useLocalSearchParams } from 'expo-router';

import { ArchivedGoalScreen } from '../../../src/components/goal-form/ArchivedGoalScreen';
import { EditGoalForm } from '../../../src/components/goal-form/EditGoalForm';
import { QueryFallbackScreen } from '../../../src/components/ui/QueryFallbackScreen';
import { useEntryReferences } from '../../../src/hooks/useEntryReferences';
import { useGoal } from '../../../src/hooks/useGoals';

export default function EditGoalScreen() {
  const { goalId } = useLocalSearchParams<{ goalId: string }>();
  const goalQuery = useGoal(goalId);
  const entriesQuery = useEntryReferences(goalId);

  if (!goalQuery.data) return <QueryFallbackScreen query={goalQuery} subject="goal" />;
  if (!entriesQuery.data) return <QueryFallbackScreen query={entriesQuery} subject="goal" />;
  if (goalQuery.data.status === 'archived') return <ArchivedGoalScreen />;

  return <EditGoalForm key={goalId} goal={goalQuery.data} entries={entriesQuery.data} />;
}
