import {
  applyTemplate,
  copyGoalToDraft,
  createBlankDraft,
  type DraftContext,
  type Goal,
  type GoalDraft,
  type GoalTemplate,
} from '@starwend/core';
import { router } from 'expo-router';
import { useState } from 'react';

import { GoalForm } from './GoalForm';
import { useDraftContext } from '../../hooks/useDraft';
import { createDraftStore } from '../../lib/draft-store';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

export interface NewGoalFormProps {
  goals: Goal[];
  template: GoalTemplate | undefined;
  /** The goal to duplicate. */
  sourceGoal: Goal | undefined;
}

function createInitialDraft(
  { goals, template, sourceGoal }: NewGoalFormProps,
  context: DraftContext,
): GoalDraft {
  const draft = createBlankDraft(goals, context);
  if (template) return applyTemplate(draft, template, context);
  return sourceGoal ? copyGoalToDraft(draft, sourceGoal, context) : draft;
}

export function NewGoalForm(props: NewGoalFormProps) {
  const context = useDraftContext();
  const [store] = useState(() => createDraftStore(createInitialDraft(props, context)));

  return (
    <GoalForm title="New goal" store={store}>
      {!props.template && !props.sourceGoal && (
        <ListGroup>
          <ListRow
            title="Start from a template"
            icon="compass"
            onPress={() => router.navigate('/templates')}
          />
        </ListGroup>
      )}
    </GoalForm>
  );
}
