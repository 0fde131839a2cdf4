import { GOAL_TEMPLATES } from '@starwend/core';
import { useLocalSearchParams } from 'expo-router';

import { NewGoalForm } from '../../src/components/goal-form/NewGoalForm';
import { QueryFallbackScreen } from '../../src/components/ui/QueryFallbackScreen';
import { useGoals } from '../../src/hooks/useGoals';

export default function NewGoalScreen() {
  const { templateId, sourceGoalId } = useLocalSearchParams<{
    templateId?: string;
    sourceGoalId?: string;
  }>();
  const goalsQuery = useGoals();
  const template = GOAL_TEMPLATES.find(({ id }) => id === templateId);
  const sourceGoal = goalsQuery.data?.find(({ id }) => id === sourceGoalId);

  if (!goalsQuery.data) return <QueryFallbackScreen query={goalsQuery} subject="form" />;
  if (templateId && !template) return <QueryFallbackScreen query={goalsQuery} subject="template" />;
  if (sourceGoalId && !sourceGoal) return <QueryFallbackScreen query={goalsQuery} subject="goal" />;

  return <NewGoalForm goals={goalsQuery.data} template={template} sourceGoal={sourceGoal} />;
}
