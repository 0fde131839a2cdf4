import type { EntryCounts, Goal } from '@starwend/core';

import { useDeleteGoal } from '../../hooks/useDeleteGoal';
import { useEntryCounts } from '../../hooks/useJournal';
import { formatCount } from '../../lib/formatters';
import { navigateHome } from '../../lib/navigation';
import { showToast } from '../../lib/toast-store';
import { ConfirmDialog } from '../ui/ConfirmDialog';

export interface DeleteGoalDialogProps {
  goal: Goal;
  onClose: () => void;
}

/** `counts` is `undefined` if the journal could not be read. */
function formatContents(goal: Goal, counts: EntryCounts | undefined): string {
  const checkpoints = formatCount(goal.checkpoints.length, 'checkpoint');
  if (!counts) return `${checkpoints} and any journal entries and photos`;
  if (counts.entryCount === 0) return checkpoints;

  const entries = formatCount(counts.entryCount, 'journal entry', 'journal entries');
  if (counts.photoCount === 0) return `${checkpoints} and ${entries}`;
  return `${checkpoints}, ${entries} and ${formatCount(counts.photoCount, 'photo')}`;
}

function handleDeleted() {
  navigateHome();
  showToast({ message: 'Goal deleted' });
}

export function DeleteGoalDialog({ goal, onClose }: DeleteGoalDialogProps) {
  const entryCounts = useEntryCounts(goal.id).data;
  const deleteMutation = useDeleteGoal(handleDeleted);

  return (
    <ConfirmDialog
      title={`Delete “${goal.title}”?`}
      message={`Its ${formatContents(goal, entryCounts)} will go with it. This can't be undone.`}
      confirmLabel="Delete"
      isBusy={deleteMutation.isPending}
      onConfirm={() => deleteMutation.mutate(goal.id)}
      onCancel={onClose}
    />
  );
}
