import { getTitleError, MAX_TITLE_LENGTH, renameCheckpoint, type Checkpoint } from '@starwend/core';
import { useState } from 'react';

import { useGoalMutation } from '../../hooks/useGoals';
import { useScreenExit } from '../../hooks/useScreenExit';
import { joinLines } from '../goal-form/join-lines';
import { Button } from '../ui/Button';
import { DiscardGuard } from '../ui/DiscardGuard';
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
  const { isExiting, exitScreen } = useScreenExit();
  const isBusy = renameMutation.isPending || isExiting;
  const error = getTitleError(title);
  // A field that was only just cleared is not a mistake yet.
  const isErrorVisible = hasSubmitted || title.trim() !== '';

  function saveTitle() {
    setHasSubmitted(true);
    if (error !== undefined || isBusy) return;
    renameMutation.mutate({ ...checkpoint, title }, { onSuccess: exitScreen });
  }

  return (
    <Screen footer={<Button label="Save" isBusy={isBusy} onPress={saveTitle} />}>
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
          onChangeText={(text) => setTitle(joinLines(text))}
          onSubmitEditing={saveTitle}
        />
      </ScreenScrollView>
      <DiscardGuard
        hasChanges={!isExiting && title.trim() !== checkpoint.title}
        title="Discard the new title?"
        message={`The checkpoint will stay “${checkpoint.title}”.`}
      />
    </Screen>
  );
}
