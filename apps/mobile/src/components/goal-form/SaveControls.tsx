import { findInvalidField, hasDraftChanges, type DraftField } from '@starwend/core';

import { useDraft, useDraftStore } from '../../hooks/useDraft';
import { useSaveDraft } from '../../hooks/useSaveDraft';
import { useToday } from '../../providers/CalendarProvider';
import { Button } from '../ui/Button';
import { DiscardGuard } from '../ui/DiscardGuard';

export interface SaveControlsProps {
  onInvalidField: (field: DraftField) => void;
}

const NEW_GOAL_DISCARD_TEXT = {
  title: 'Discard this goal?',
  message: "It hasn't been saved, so what you entered will be lost.",
};
const EDITED_GOAL_DISCARD_TEXT = {
  title: 'Discard your changes?',
  message: 'The goal will stay as it was when you last saved it.',
};

/** The Save button, and the confirmation for leaving without it. */
export function SaveControls({ onInvalidField }: SaveControlsProps) {
  const store = useDraftStore();
  const initialDraft = store.getInitialState().draft;
  const hasChanges = useDraft((draft) => hasDraftChanges(draft, initialDraft));
  const today = useToday();
  const { mutate: saveDraft, isPending, isSuccess } = useSaveDraft();

  function submitDraft() {
    store.setState({ isSubmitted: true });
    const { draft } = store.getState();
    const invalidField = findInvalidField(draft, today);
    if (invalidField) onInvalidField(invalidField);
    else saveDraft(draft);
  }

  return (
    <>
      <Button label="Save goal" isBusy={isPending || isSuccess} onPress={submitDraft} />
      <DiscardGuard
        {...(initialDraft.savedGoal ? EDITED_GOAL_DISCARD_TEXT : NEW_GOAL_DISCARD_TEXT)}
        hasChanges={hasChanges && !isSuccess}
      />
    </>
  );
}
