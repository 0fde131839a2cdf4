import { revertCheckpointCompletion, type Checkpoint, type Goal } from '@starwend/core';
import { useState } from 'react';

import { CheckpointHeading } from './CheckpointHeading';
import { CheckpointMenu, type CheckpointMenuStep } from './CheckpointMenu';
import { useGoalMutation } from '../../hooks/useGoals';
import { announceMessage } from '../../lib/announce';
import { colors } from '../../theme';
import { CheckpointJournalSheet } from '../journal/CheckpointJournalSheet';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

export interface CheckpointSheetProps {
  goal: Goal;
  checkpoint: Checkpoint;
  onComplete: () => void;
  onClose: () => void;
}

export function CheckpointSheet({ goal, checkpoint, onComplete, onClose }: CheckpointSheetProps) {
  const [menuStep, setMenuStep] = useState<CheckpointMenuStep>('closed');
  const revertMutation = useGoalMutation(revertCheckpointCompletion);
  const isReadOnly = goal.status === 'archived';
  const canComplete = !isReadOnly && checkpoint.status === 'pending';
  const canRevert = !isReadOnly && checkpoint.status === 'done';

  function revertCompletion() {
    revertMutation.mutate(checkpoint, {
      onSuccess: () => announceMessage(`“${checkpoint.title}” is marked as not done`),
    });
  }

  const header = (
    <>
      <CheckpointHeading
        goal={goal}
        checkpoint={checkpoint}
        onEdit={isReadOnly ? undefined : () => setMenuStep('menu')}
      />
      {canComplete && <Button label="Illuminate" icon="sparkle" onPress={onComplete} />}
      {isReadOnly && (
        <AppText variant="small" color={colors.textMuted}>
          This goal is archived. Restore it to make changes.
        </AppText>
      )}
    </>
  );
  const footer = canRevert ? (
    <Button label="Mark as not done" icon="undo-2" variant="muted" onPress={revertCompletion} />
  ) : undefined;

  return (
    <>
      <CheckpointJournalSheet
        label={checkpoint.title}
        checkpointId={checkpoint.id}
        isReadOnly={isReadOnly}
        header={header}
        footer={footer}
        onClose={onClose}
      />
      <CheckpointMenu
        goal={goal}
        checkpoint={checkpoint}
        step={menuStep}
        onStepChange={setMenuStep}
      />
    </>
  );
}
