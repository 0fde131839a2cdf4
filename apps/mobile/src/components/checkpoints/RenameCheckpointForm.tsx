import { getTitleError, MAX_TITLE_LENGTH, renameCheckpoint, type Checkpoint } from '@starwend/core';
import { useState } from 'react';

import { useGoalMutation } from '../../hooks/useGoals';
import { navigateBack } from '../../lib/navigation';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { TextField } from '../ui/TextField';

export interface RenameCheckpointFormProps {
  checkpoint: Checkpoint;
}

export function RenameCheckpointForm({ checkpoint }: RenameCheckpointFormProps) {
  const [title, setTitle] = useState(checkpoint.title);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const renameMutation = useGoalMutation(renameCheckpoint);
  const isSaving = renameMutation.isPending || renameMutation.isSuccess;
  const error = getTitleError(title);
  // A field that was only just cleared is not a mistake yet.
  const isErrorVisible = hasSubmitted || title.trim() !== '';

  function saveTitle() {
    setHasSubmitted(true);
    if (error !== undefined || isSaving) return;
    renameMutation.mutate({ ...checkpoint, title }, { onSuccess: navigateBack });
  }

  return (
    <Screen footer={<Button label="Save" isBusy={isSaving} onPress={saveTitle} />}>
      <ScreenHeader title="Rename checkpoint" exit="close" />
      <ScreenScrollView>
        <TextField
          label="Title"
          value={title}
          characterLimit={MAX_TITLE_LENGTH}
          error={isErrorVisible ? error : undefined}
          autoFocus
          selectTextOnFocus
          multiline
          enterKeyHint="done"
          submitBehavior="submit"
          onChangeText={setTitle}
          onSubmitEditing={saveTitle}
        />
      </ScreenScrollView>
    </Screen>
  );
}
