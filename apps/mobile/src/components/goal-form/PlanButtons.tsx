import { findInvalidGoalField, hasValidDates, type DraftField } from '@starwend/core';
import { router } from 'expo-router';

import { useCheckpointReplacement } from './useCheckpointReplacement';
import { useDraftStore } from '../../hooks/useDraft';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

export interface PlanButtonsProps {
  /** Brings the checkpoint list into view. */
  onShowList: () => void;
  onInvalidField: (field: DraftField) => void;
}

export function PlanButtons({ onShowList, onInvalidField }: PlanButtonsProps) {
  const store = useDraftStore();
  const { replaceCheckpoints, replacementDialog } = useCheckpointReplacement(onShowList);

  function generateCheckpoints() {
    if (hasValidDates(store.getState().draft)) replaceCheckpoints({ kind: 'generator' });
    else onInvalidField('dates');
  }

  function openPlanner() {
    store.setState({ isSubmitted: true });
    const invalidField = findInvalidGoalField(store.getState().draft);
    if (invalidField) {
      onInvalidField(invalidField);
      return;
    }
    // An accepted plan is then in view when the planner closes.
    onShowList();
    router.navigate('/draft/plan');
  }

  return (
    <>
      <ButtonRow>
        <Button
          label="Generate checkpoints"
          variant="secondary"
          size="compact"
          onPress={generateCheckpoints}
        />
        <Button
          label="Plan with AI"
          icon="sparkles"
          variant="secondary"
          size="compact"
          onPress={openPlanner}
        />
      </ButtonRow>
      {replacementDialog}
    </>
  );
}
