import { createEditDraft, mergeStoredGoal, type EntryReference, type Goal } from '@starwend/core';
import { useEffect, useState } from 'react';

import { GoalForm } from './GoalForm';
import { createDraftStore } from '../../lib/draft-store';
import { useToday } from '../../providers/CalendarProvider';

export interface EditGoalFormProps {
  goal: Goal;
  entries: EntryReference[];
}

export function EditGoalForm({ goal, entries }: EditGoalFormProps) {
  const today = useToday();
  const [store] = useState(() => createDraftStore(createEditDraft(goal)));

  useEffect(() => {
    store.getState().updateDraft((draft) => mergeStoredGoal(draft, goal, entries, today));
  }, [store, goal, entries, today]);

  return <GoalForm title="Edit goal" store={store} />;
}
